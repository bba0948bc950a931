import { hasErrorCode } from "../../../api/ApiError";
import type { UserScope } from "../../../composition/createUserScope";
import { writeMarker } from "./deletionMarkers";
import { eraseUser } from "./eraseUser";

/** Sends the stored token first: a deleted user cannot refresh, and the server confirms a retry with an expired token. */
async function requestDeletion({ api, sendPublicRequest, sessionManager, userId }: UserScope): Promise<void> {
  const { session } = sessionManager.store.getState();
  if (session?.user.id !== userId) throw new Error("deleteAccount requires the scope of the signed-in user");
  try {
    await sendPublicRequest({
      method: "DELETE",
      path: "/me",
      headers: { Authorization: `Bearer ${session.accessToken}` },
    });
  } catch (error) {
    if (!hasErrorCode(error, "unauthorized")) throw error;
    await api.DELETE("/me");
  }
}

/** Erases the phone's data only after the server confirms. `startDeletionRecovery` finishes an interrupted call. */
export async function deleteAccount(scope: UserScope): Promise<void> {
  const { keyValueStorage, userId, crashReporter } = scope;
  const requestedAtMs = scope.getCurrentTime().getTime();
  await writeMarker(keyValueStorage, userId, { requestedAtMs, isConfirmed: false });
  await requestDeletion(scope);

  // Without this write, recovery asks the server.
  await writeMarker(keyValueStorage, userId, { requestedAtMs, isConfirmed: true }).catch(() => undefined);
  await eraseUser(scope, scope).catch(crashReporter.reportError);
}
