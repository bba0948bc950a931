import { createErrorResponse } from "../../testing/createFakeApi";
import { deleteAccount } from "../account/services/deleteAccount";
import { fetchQuestions } from "./api/fetchThreads";
import { EMPTY_DRAFT, saveDraft } from "./services/saveDraft";
import {
  ANSWER,
  ANSWERED_QUESTION,
  createAskPhone,
  launchOutbox,
  pickPhotoPath,
  QUESTION_MESSAGE,
  waitForIdle,
} from "./testing/createAskPhone";

test("deleting the account leaves no thread, draft, queued question or photo on the phone", async () => {
  const phone = createAskPhone();
  phone.questions.push(ANSWERED_QUESTION);
  phone.replies.push(ANSWER);
  phone.api.setHandler("POST /questions", () => createErrorResponse(429, "question_limit_reached"));
  phone.api.setHandler("DELETE /me", () => undefined);
  const { scope, queueMessage } = await launchOutbox(phone);
  await fetchQuestions(scope);
  await saveDraft(scope, "new", { ...EMPTY_DRAFT, photoPath: await pickPhotoPath(scope) });
  await queueMessage({ ...QUESTION_MESSAGE, photoPath: await pickPhotoPath(scope) });
  const listUserKeys = () => [...phone.storage.values.keys()].filter((key) => key.startsWith("user/"));
  expect(listUserKeys()).toContain("user/user-1/cache/replies/question-1");

  await deleteAccount(scope);
  await waitForIdle();

  expect(listUserKeys()).toEqual([]);
  expect(phone.fileStore.files.size).toBe(0);
});
