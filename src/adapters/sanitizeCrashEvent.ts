import type { ErrorEvent, Exception } from "@sentry/react-native";

const MAX_MESSAGE_LENGTH = 1000;
/** Marks a word as an email address, a URL, or a query string, which can hold a media signature. */
const PERSONAL_WORD_PATTERN = /@|%40|:\/\/|[?&]\w+=/;

function redactMessage(message: string | undefined): string | undefined {
  return message
    ?.replace(/\S+/g, (word) => (PERSONAL_WORD_PATTERN.test(word) ? "[redacted]" : word))
    .slice(0, MAX_MESSAGE_LENGTH);
}

function sanitizeException({ type, value, stacktrace, mechanism }: Exception): Exception {
  return { type, value: redactMessage(value), stacktrace, mechanism: mechanism && { ...mechanism, data: undefined } };
}

/** Keeps the error, the user id and what Sentry needs to apply source maps. A field that is not listed is dropped. */
export function sanitizeCrashEvent(event: ErrorEvent): ErrorEvent {
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    environment: event.environment,
    release: event.release,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    message: redactMessage(event.message),
    exception: event.exception && { values: event.exception.values?.map(sanitizeException) },
    user: event.user?.id === undefined ? undefined : { id: event.user.id },
  };
}
