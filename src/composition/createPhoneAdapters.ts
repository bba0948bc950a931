import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { clearTemporaryFiles } from "../adapters/clearTemporaryFiles";
import { createCrashReporter } from "../adapters/createCrashReporter";
import { createFileStore } from "../adapters/createFileStore";
import { createMediaPicker } from "../adapters/createMediaPicker";
import { createNetworkMonitor } from "../adapters/createNetworkMonitor";
import { createSecureTokenStore } from "../adapters/createSecureTokenStore";
import { createShareSheet } from "../adapters/createShareSheet";
import { createUnavailableBilling } from "../adapters/createUnavailableBilling";
import { getRandomInt } from "../adapters/getRandomInt";
import { lockOrientation } from "../adapters/lockOrientation";
import { openSubscriptionSettings } from "../adapters/openSubscriptionSettings";
import { subscribeToForeground } from "../adapters/subscribeToForeground";
import type { Adapters } from "./Adapters";

export function createPhoneAdapters(apiUrl: string): Adapters {
  return {
    apiUrl: new URL(apiUrl).origin,
    fetch: (url, options) => fetch(url, options),
    keyValueStorage: AsyncStorage,
    tokenStore: createSecureTokenStore(),
    fileStore: createFileStore(),
    shareSheet: createShareSheet(),
    mediaPicker: createMediaPicker(),
    networkMonitor: createNetworkMonitor(),
    crashReporter: createCrashReporter(process.env.EXPO_PUBLIC_SENTRY_DSN),
    billing: createUnavailableBilling(),
    openSubscriptionSettings,
    clearTemporaryFiles,
    subscribeToForeground,
    lockOrientation,
    getCurrentTime: () => new Date(),
    createUuid: randomUUID,
    getRandomInt,
  };
}
