import * as Sentry from "@sentry/react-native";
import Constants from "expo-constants";
import type { CrashReporter } from "../ports/CrashReporter";
import { sanitizeCrashEvent } from "./sanitizeCrashEvent";

/** Starts Sentry only when `dsn` is set. */
export function createCrashReporter(dsn: string | undefined): CrashReporter {
  if (!dsn) return { setUserId: () => undefined, reportError: () => undefined };

  Sentry.init({
    dsn,
    release: Constants.expoConfig?.version,
    // The native SDKs bypass `beforeSend`, add device details and keep unsent events on disk. Without them, each
    // JavaScript error is sent once and dropped on failure, and native crashes are left to the stores' own reports.
    enableNative: false,
    enableNativeNagger: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    beforeSend: sanitizeCrashEvent,
  });
  return {
    setUserId: (userId) => Sentry.setUser(userId === null ? null : { id: userId }),
    reportError: (error) => void Sentry.captureException(error),
  };
}
