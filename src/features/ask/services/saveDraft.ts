import type { UserScope } from "../../../composition/createUserScope";
import type { QuestionDraft } from "../core/types";
import { createPhotoStore } from "./createPhotoStore";
import { createDraftStore } from "./stores";

export const EMPTY_DRAFT: QuestionDraft = { subject: "", body: "", photoPath: null, attachment: null };

/** A draft with no text and no photo is removed. A photo that the draft no longer holds is deleted. */
export async function saveDraft(scope: UserScope, draftKey: string, draft: QuestionDraft): Promise<void> {
  const isEmpty = !draft.subject.trim() && !draft.body.trim() && !draft.photoPath;
  let previousPhotoPath: string | null | undefined;
  await scope.getService(createDraftStore).update(({ [draftKey]: previousDraft, ...otherDrafts }) => {
    previousPhotoPath = previousDraft?.photoPath;
    return isEmpty ? otherDrafts : { ...otherDrafts, [draftKey]: draft };
  });
  if (previousPhotoPath && previousPhotoPath !== draft.photoPath) {
    await scope.getService(createPhotoStore).deleteUnusedPhotos([previousPhotoPath]);
  }
}
