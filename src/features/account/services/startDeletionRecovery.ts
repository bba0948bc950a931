import { getResponseData } from "../../../api/createApiClient";
import type { Services } from "../../../composition/createServices";
import { createCoalescedTask } from "../../../services/createCoalescedTask";
import { createUserStorage, type UserStorage } from "../../../services/storage/createUserStorage";
import { listMarkedUserIds, readMarker, removeMarker } from "./deletionMarkers";
import { eraseUser } from "./eraseUser";

/** For this long a request that got no answer may still reach the server. */
export const REQUEST_IN_FLIGHT_MS = 15 * 60 * 1000;

/**
 * Finishes a Delete account that a crash or a lost reply interrupted, at launch, on sign-out and on reconnect. It only
 * asks the server, and never repeats the deletion: a user who saw it fail may have decided to stay.
 */
export function startDeletionRecovery(services: Services): void {
  const { keyValueStorage, publicApi, sessionManager, userScopeStore, connectivity, getCurrentTime } = services;
  // Erasing through the instance that the user's services hold makes it refuse their late writes.
  const storageByUserId = new Map<string, UserStorage>();
  userScopeStore.subscribe((scope) => scope && storageByUserId.set(scope.userId, scope.storage));

  async function fetchIsDeleted(userId: string): Promise<boolean> {
    const call = publicApi.GET("/account-deletions/{userId}", { params: { path: { userId } } });
    return (await getResponseData(call)).isDeleted;
  }

  async function recoverDeletion(userId: string): Promise<void> {
    const marker = await readMarker(keyValueStorage, userId);
    if (!marker) return;
    const elapsedMs = getCurrentTime().getTime() - marker.requestedAtMs;
    if (marker.isConfirmed || (await fetchIsDeleted(userId))) {
      const storage = storageByUserId.get(userId) ?? createUserStorage(keyValueStorage, userId);
      await eraseUser(services, { userId, storage });
    } else if (elapsedMs > REQUEST_IN_FLIGHT_MS) {
      await removeMarker(keyValueStorage, userId);
    }
  }

  // After a failure the marker stays, and the next run tries again.
  const recoverDeletions = createCoalescedTask(async () => {
    const userIds = await listMarkedUserIds(keyValueStorage).catch(() => []);
    await Promise.allSettled(userIds.map(recoverDeletion));
  });

  sessionManager.store.subscribe(({ status }, previous) => status !== previous.status && void recoverDeletions());
  connectivity.subscribeToReconnect(() => void recoverDeletions());
}
