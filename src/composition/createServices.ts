import { createStore, type StoreApi } from "zustand/vanilla";
import { createApiClient, type ApiClient } from "../api/createApiClient";
import { createRequestSender, type SendRequest } from "../api/createRequestSender";
import { startDeletionRecovery } from "../features/account/services/startDeletionRecovery";
import { createConnectivity, type Connectivity } from "../services/createConnectivity";
import { createSessionManager, type SessionManager } from "../services/createSessionManager";
import { createDeviceStorage } from "../services/storage/createDeviceStorage";
import { createRecordStore, type RecordStore } from "../services/storage/createRecordStore";
import type { ColorScheme } from "../theme/colors";
import type { Adapters } from "./Adapters";
import { createUserScope, type UserScope } from "./createUserScope";

export type ThemePreference = ColorScheme | "system";

/** The services that exist whether or not a user is signed in. */
export interface Services extends Adapters {
  sendPublicRequest: SendRequest;
  publicApi: ApiClient;
  connectivity: Connectivity;
  sessionManager: SessionManager;
  themeStore: RecordStore<ThemePreference>;
  /** Holds the signed-in user's scope, or null. */
  userScopeStore: StoreApi<UserScope | null>;
}

export function createServices(adapters: Adapters): Services {
  const sendPublicRequest = createRequestSender({
    ...adapters,
    reportReachability: (isReachable) => connectivity.reportReachability(isReachable),
  });
  const publicApi = createApiClient(adapters.apiUrl, sendPublicRequest);
  const connectivity: Connectivity = createConnectivity({ ...adapters, probeServer: () => publicApi.GET("/health") });
  const deviceStorage = createDeviceStorage(adapters.keyValueStorage);
  const sessionManager = createSessionManager({ publicApi, tokenStore: adapters.tokenStore, deviceStorage });
  const themeStore = createRecordStore(deviceStorage, "theme", "system" as ThemePreference);
  const userScopeStore = createStore<UserScope | null>(() => null);
  const services = {
    ...adapters,
    sendPublicRequest,
    publicApi,
    connectivity,
    sessionManager,
    themeStore,
    userScopeStore,
  };

  sessionManager.store.subscribe(({ session }) => {
    const previousScope = userScopeStore.getState();
    if (session?.user.id === previousScope?.userId) return;
    previousScope?.dispose();
    adapters.crashReporter.setUserId(session?.user.id ?? null);
    userScopeStore.setState(session ? createUserScope(services, session.user.id) : null, true);
  });
  startDeletionRecovery(services);
  return services;
}
