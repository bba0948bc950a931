import type { ServerContext } from "../../composition/ServerContext";
import { getStatement } from "../../db/getStatement";
import type { User } from "../auth/schemas";
import { deleteRecipientCodes } from "../auth/signInCodeQueries";
import { hashRecipient } from "../auth/signInCodeRules";
import { deletePhoto } from "../questions/photoFiles";
import { listUserPhotoKeys } from "../questions/questionQueries";

/** Removes every row and file of the user. It is synchronous, so that no request can add one part-way. */
export function deleteAccount(context: ServerContext, { id: userId, authProviderId: email }: User): void {
  const { database, authSecret } = context;
  const deleteUserData = database.transaction(() => {
    const photoKeys = listUserPhotoKeys(context, userId);
    for (const purpose of ["app", "console"] as const) {
      deleteRecipientCodes(context, hashRecipient(authSecret, { email, purpose }));
    }
    // Every other table that holds a user's rows cascades from this one.
    getStatement(database, "DELETE FROM users WHERE id = ?").run(userId);
    // Before the commit: after a failure or a crash the account still exists, and a retry finishes the deletion.
    for (const photoKey of photoKeys) deletePhoto(context, photoKey);
  });
  deleteUserData.immediate();

  // `secure_delete` has overwritten the rows, but the write-ahead log still holds older copies of their pages.
  database.pragma("wal_checkpoint(TRUNCATE)");
}
