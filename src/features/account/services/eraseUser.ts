import type { Services } from "../../../composition/createServices";
import { getUserDirectory } from "../../../services/getUserDirectory";
import type { UserStorage } from "../../../services/storage/createUserStorage";

/** Removes a deleted user from the phone. It is safe to repeat. */
export async function eraseUser(
  { sessionManager, fileStore, clearTemporaryFiles }: Services,
  { userId, storage }: { userId: string; storage: UserStorage },
): Promise<void> {
  // Ending the session stops the user's queues, so that none writes a file afterwards.
  if (sessionManager.store.getState().session?.user.id === userId) await sessionManager.discardSession();
  await fileStore.deleteDirectory(getUserDirectory(userId));
  await clearTemporaryFiles();
  // Last, because it removes the marker that makes an interrupted run start again.
  await storage.erase();
}
