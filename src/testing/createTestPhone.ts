import { randomInt, randomUUID } from "node:crypto";
import { createUnavailableBilling } from "../adapters/createUnavailableBilling";
import type { Session } from "../api/types";
import type { Adapters } from "../composition/Adapters";
import { createServices, type Services } from "../composition/createServices";
import type { UserScope } from "../composition/createUserScope";
import type { NetworkState } from "../ports/NetworkMonitor";
import { createFakeApi } from "./createFakeApi";
import { createMemoryFileStore } from "./createMemoryFileStore";
import { createMemoryStorage } from "./createMemoryStorage";

export const TEST_START_TIME = "2027-03-01T12:00:00.000Z";

export function createTestSession(userId = "user-1", expiresAt = "2099-01-01T00:00:00Z"): Session {
  const payload = JSON.stringify({ sub: userId, exp: Date.parse(expiresAt) / 1000, jti: randomUUID() });
  return {
    accessToken: `e30.${Buffer.from(payload).toString("base64url")}.signature`,
    refreshToken: randomUUID(),
    user: { id: userId, authProviderId: `${userId}@example.com`, displayName: null, createdAt: TEST_START_TIME },
  };
}

export type TestPhone = ReturnType<typeof createTestPhone>;

/** A phone whose storage, keychain, network and clock outlast each `launch()` of the app's real services. */
export function createTestPhone(overrides: Partial<Adapters> = {}) {
  const api = createFakeApi();
  const storage = createMemoryStorage();
  const fileStore = createMemoryFileStore();
  const networkListeners = new Set<(state: NetworkState) => void>();
  const foregroundListeners = new Set<() => void>();
  let networkState: NetworkState = { isConnected: true, isWifi: true };
  let storedSession: Session | null = null;
  let currentTimeMs = Date.parse(TEST_START_TIME);
  let services: Services | undefined;

  const adapters: Adapters = {
    apiUrl: "http://127.0.0.1",
    fetch: (url, options) =>
      networkState.isConnected ? api.fetch(url, options) : Promise.reject(new Error("fetch failed: offline")),
    keyValueStorage: storage,
    tokenStore: {
      readSession: async () => storedSession,
      writeSession: async (session) => void (storedSession = session),
      deleteSession: async () => void (storedSession = null),
    },
    fileStore,
    shareSheet: {
      shareText: jest.fn(async () => {}),
      sharePdf: jest.fn(async () => {}),
      shareCsv: jest.fn(async () => {}),
    },
    mediaPicker: { pickPhoto: async () => ({ status: "cancelled" }), pickVideo: async () => ({ status: "cancelled" }) },
    networkMonitor: {
      getState: async () => networkState,
      subscribe: (listener) => addListener(networkListeners, listener),
    },
    crashReporter: { setUserId: () => undefined, reportError: () => undefined },
    billing: createUnavailableBilling(),
    openSubscriptionSettings: jest.fn(async () => {}),
    clearTemporaryFiles: jest.fn(async () => {}),
    subscribeToForeground: (listener) => addListener(foregroundListeners, listener),
    lockOrientation: async () => undefined,
    getCurrentTime: () => new Date(currentTimeMs),
    createUuid: randomUUID,
    getRandomInt: (exclusiveMax) => randomInt(exclusiveMax),
    ...overrides,
  };

  /** Ends the running app, if any, and starts a new one. */
  async function launch(): Promise<Services> {
    services?.userScopeStore.getState()?.dispose();
    networkListeners.clear();
    foregroundListeners.clear();
    services = createServices(adapters);
    await services.sessionManager.restore();
    return services;
  }

  /** Launches the app and signs `session` in. Calling it again is a restart. */
  async function launchSignedIn(session: Session = createTestSession()): Promise<UserScope> {
    const { sessionManager, userScopeStore } = await launch();
    await sessionManager.signIn(session);
    return userScopeStore.getState() as UserScope;
  }

  return {
    adapters,
    api,
    storage,
    fileStore,
    launch,
    launchSignedIn,
    advanceClock: (durationMs: number) => void (currentTimeMs += durationMs),
    enterForeground: () => foregroundListeners.forEach((listener) => listener()),
    setNetwork: (network: "wifi" | "cellular" | "offline") => {
      networkState = { isConnected: network !== "offline", isWifi: network === "wifi" };
      networkListeners.forEach((listener) => listener(networkState));
    },
  };
}

function addListener<Listener>(listeners: Set<Listener>, listener: Listener): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
