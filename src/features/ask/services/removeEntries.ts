import type { UserScope } from "../../../composition/createUserScope";
import { createPhotoStore } from "./createPhotoStore";
import { EMPTY_DRAFT, saveDraft } from "./saveDraft";
import { createOutboxStore } from "./stores";

/** Removes the outbox entries with these ids, together with their photos and any unfinished edit. */
export async function removeEntries(scope: UserScope, entryIds: string[]): Promise<void> {
  const store = scope.getService(createOutboxStore);
  const removedEntries = (await store.load()).filter(({ id }) => entryIds.includes(id));
  if (removedEntries.length === 0) return;

  await store.update((entries) => entries.filter(({ id }) => !entryIds.includes(id)));
  for (const entry of removedEntries) {
    if (entry.failure) await saveDraft(scope, entry.id, EMPTY_DRAFT);
    if (entry.kind === "question" && entry.photoPath)
      await scope.getService(createPhotoStore).deleteUnusedPhotos([entry.photoPath]);
  }
}
