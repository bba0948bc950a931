import type { FileStore } from "../../../ports/FileStore";
import type { QuestionEntry } from "../core/types";

export async function createQuestionForm(fileStore: FileStore, entry: QuestionEntry): Promise<FormData> {
  const { id, subject, body, photoPath, attachment } = entry;
  const form = new FormData();
  for (const [name, value] of Object.entries({ id, subject, body, ...attachment })) {
    // Expo's encoder throws on null.
    if (value !== null) form.append(name, String(value));
  }
  if (photoPath) form.append("photo", await fileStore.openFormPart(photoPath));
  return form;
}
