import * as Sentry from "@sentry/react-native";
import type { CrashReporter } from "../ports/CrashReporter";

/** Starts Sentry only when `dsn` is set. */
export function createCrashReporter(dsn: string | undefined): CrashReporter {
  if (!dsn) return { setUserId: () => undefined, reportError: () => undefined };

  Sentry.init({ dsn, sendDefaultPii: false, maxBreadcrumbs: 0 });
  return {
    setUserId: (userId) => Sentry.setUser(userId === null ? null : { id: userId }),
    reportError: (error) => void Sentry.captureException(error),
  };
}
