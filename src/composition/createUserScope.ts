import type { QueryClient } from "@tanstack/react-query";
import { createApiClient, type ApiClient } from "../api/createApiClient";
import { createQueryClient } from "../api/createQueryClient";
import type { SendRequest } from "../api/createRequestSender";
import { createUserRequestSender } from "../services/createUserRequestSender";
import { createUserStorage, type UserStorage } from "../services/storage/createUserStorage";
import type { Services } from "./createServices";

export type UserServiceFactory<Service> = (scope: UserScope) => Service;

/** Everything that belongs to one signed-in user. Sign-out discards it, so the next user sees none of it. */
export interface UserScope extends Services {
  userId: string;
  api: ApiClient;
  sendRequest: SendRequest;
  storage: UserStorage;
  queryClient: QueryClient;
  /** Returns this user's single instance of a store or queue, which `createService` creates on first use. */
  getService: <Service>(createService: UserServiceFactory<Service>) => Service;
  /** Aborts on sign-out. */
  signal: AbortSignal;
  /** Runs `cleanUp` on sign-out. */
  onDispose: (cleanUp: () => void) => void;
  dispose: () => void;
}

export function createUserScope(services: Services, userId: string): UserScope {
  const sendRequest = createUserRequestSender(services, userId);
  const queryClient = createQueryClient();
  const controller = new AbortController();
  const cleanUps: (() => void)[] = [];
  const servicesByFactory = new Map<UserServiceFactory<unknown>, unknown>();

  const scope: UserScope = {
    ...services,
    userId,
    api: createApiClient(services.apiUrl, sendRequest),
    sendRequest,
    storage: createUserStorage(services.keyValueStorage, userId),
    queryClient,
    getService: <Service>(createService: UserServiceFactory<Service>) => {
      if (!servicesByFactory.has(createService)) servicesByFactory.set(createService, createService(scope));
      return servicesByFactory.get(createService) as Service;
    },
    signal: controller.signal,
    onDispose: (cleanUp) => void cleanUps.push(cleanUp),
    dispose: () => {
      controller.abort();
      cleanUps.splice(0).forEach((cleanUp) => cleanUp());
    },
  };

  scope.onDispose(() => queryClient.clear());
  scope.onDispose(
    services.connectivity.subscribeToReconnect(() => void queryClient.invalidateQueries({}, { cancelRefetch: false })),
  );
  return scope;
}
