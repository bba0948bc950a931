import { StorageError } from "../../services/storage/StorageError";
import { createErrorResponse } from "../../testing/createFakeApi";
import { createTestSession } from "../../testing/createTestPhone";
import { fetchQuestions } from "./api/fetchThreads";
import { MAX_ATTEMPT_COUNT } from "./core/outboxRules";
import { RETRY_DELAY_MS } from "./createQuestionOutbox";
import {
  createAskPhone,
  launchOutbox,
  pickPhotoPath,
  QUESTION_MESSAGE,
  readFormField,
  waitForIdle,
  type AskPhone,
} from "./testing/createAskPhone";

const HOUR_MS = 3_600_000;
const FOLLOW_UP = { kind: "followUp", questionId: "question-1", body: "Thanks" } as const;

function createOfflinePhone() {
  const phone = createAskPhone();
  phone.setNetwork("offline");
  return phone;
}

function refuseQuestions(phone: AskPhone, status: number, code: string, headers?: Record<string, string>) {
  phone.api.setHandler("POST /questions", () => createErrorResponse(status, code, headers));
}

function loseReplies(phone: AskPhone) {
  phone.api.setHandler("POST /questions", (request) => {
    phone.storeQuestion(request);
    throw new Error("fetch failed: The network connection was lost");
  });
}

test("messages queued offline survive a restart and go once, in order, on reconnect", async () => {
  const phone = createOfflinePhone();
  const { queueMessage } = await launchOutbox(phone);
  await queueMessage(QUESTION_MESSAGE);
  await queueMessage(FOLLOW_UP);
  const { listEntries } = await launchOutbox(phone);

  phone.setNetwork("wifi");
  phone.enterForeground();
  await waitForIdle();

  expect(phone.listPosts().map(({ path }) => path)).toEqual(["/questions", "/questions/question-1/replies"]);
  expect(listEntries()).toEqual([]);
});

test("a sent question is saved on the phone without a further request", async () => {
  const phone = createAskPhone();
  const { scope, queueMessage } = await launchOutbox(phone);

  const id = await queueMessage(QUESTION_MESSAGE);

  expect(await scope.storage.readCache("questions")).toMatchObject([{ id, status: "sent" }]);
});

test("a retry after a lost reply carries the same id", async () => {
  const phone = createAskPhone();
  loseReplies(phone);
  const { queueMessage, listEntries } = await launchOutbox(phone);
  const id = await queueMessage(QUESTION_MESSAGE);

  phone.api.setHandler("POST /questions", phone.storeQuestion);
  await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

  expect(phone.listPosts().map((request) => readFormField(request, "id"))).toEqual([id, id]);
  expect(listEntries()).toEqual([]);
});

test("a question that the server lists leaves the outbox without a retry", async () => {
  const phone = createAskPhone();
  loseReplies(phone);
  const { scope, queueMessage, listEntries } = await launchOutbox(phone);
  await queueMessage(QUESTION_MESSAGE);

  await fetchQuestions(scope);
  await waitForIdle();

  expect(listEntries()).toEqual([]);
});

test("questions over the daily limit wait for its end and then go by themselves", async () => {
  const phone = createAskPhone();
  refuseQuestions(phone, 429, "question_limit_reached", { "Retry-After": "3600" });
  const { queueMessage } = await launchOutbox(phone);
  await queueMessage(QUESTION_MESSAGE);
  await queueMessage(QUESTION_MESSAGE);
  await launchOutbox(phone);
  expect(phone.listPosts()).toHaveLength(1);

  phone.api.setHandler("POST /questions", phone.storeQuestion);
  phone.advanceClock(HOUR_MS);
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(phone.questions).toHaveLength(2);
});

test("deleting the held question leaves the next one with a time to go", async () => {
  const phone = createAskPhone();
  refuseQuestions(phone, 429, "question_limit_reached", { "Retry-After": "3600" });
  const { queueMessage, deleteEntry, listEntries } = await launchOutbox(phone);
  const heldId = await queueMessage(QUESTION_MESSAGE);
  await queueMessage(QUESTION_MESSAGE);

  await deleteEntry(heldId);
  await waitForIdle();

  expect(listEntries()).toMatchObject([{ heldUntil: "2027-03-01T13:00:00.000Z" }]);
});

test("a hold recorded while the phone's clock was ahead ends when the clock is corrected", async () => {
  const phone = createAskPhone();
  refuseQuestions(phone, 429, "question_limit_reached", { "Retry-After": "3600" });
  await (await launchOutbox(phone)).queueMessage(QUESTION_MESSAGE);

  phone.api.setHandler("POST /questions", phone.storeQuestion);
  phone.advanceClock(-48 * HOUR_MS);
  phone.enterForeground();
  await waitForIdle();

  expect(phone.questions).toHaveLength(1);
});

test("a follow-up passes a question that the daily limit holds", async () => {
  const phone = createAskPhone();
  refuseQuestions(phone, 429, "question_limit_reached", { "Retry-After": "3600" });
  const { queueMessage } = await launchOutbox(phone);
  await queueMessage(QUESTION_MESSAGE);

  await queueMessage(FOLLOW_UP);

  expect(phone.replies).toHaveLength(1);
});

test("a refused question fails at once and does not block the next message", async () => {
  const phone = createAskPhone();
  refuseQuestions(phone, 400, "invalid_photo");
  const { queueMessage, listEntries } = await launchOutbox(phone);

  await queueMessage(QUESTION_MESSAGE);
  await queueMessage(FOLLOW_UP);

  expect(listEntries()).toMatchObject([{ kind: "question", failure: "photo_refused" }]);
});

test("a question whose photo is gone fails without a request", async () => {
  const phone = createAskPhone();
  const { queueMessage, listEntries } = await launchOutbox(phone);

  await queueMessage({ ...QUESTION_MESSAGE, photoPath: "users/user-1/questions/gone.jpg" });

  expect(listEntries()).toMatchObject([{ failure: "photo_missing" }]);
  expect(phone.listPosts()).toEqual([]);
});

test("a server that cannot be reached costs no attempts", async () => {
  const phone = createAskPhone();
  const { queueMessage, listEntries } = await launchOutbox(phone);
  for (const route of ["POST /questions", "GET /health"])
    phone.api.setHandler(route, () => Promise.reject(new Error()));

  await queueMessage(QUESTION_MESSAGE);
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(listEntries()).toMatchObject([{ attemptCount: 0, failure: null }]);
});

test("a question that exhausted its attempts goes when the user retries it", async () => {
  const phone = createAskPhone();
  refuseQuestions(phone, 500, "internal_error");
  const { queueMessage, retryEntry } = await launchOutbox(phone);
  const id = await queueMessage(QUESTION_MESSAGE);
  await jest.advanceTimersByTimeAsync(HOUR_MS);
  expect(phone.listPosts()).toHaveLength(MAX_ATTEMPT_COUNT);

  phone.api.setHandler("POST /questions", phone.storeQuestion);
  await retryEntry(id);
  await waitForIdle();

  expect(phone.questions).toMatchObject([{ id }]);
});

test("a failed write queues nothing", async () => {
  const phone = createOfflinePhone();
  const { queueMessage, listEntries } = await launchOutbox(phone);
  phone.storage.capacityBytes = 0;

  await expect(queueMessage(QUESTION_MESSAGE)).rejects.toThrow(StorageError);

  expect(listEntries()).toEqual([]);
});

test("one user's queued question is not sent as another's", async () => {
  const phone = createOfflinePhone();
  await (await launchOutbox(phone)).queueMessage(QUESTION_MESSAGE);
  const { listEntries } = await launchOutbox(phone, createTestSession("user-2"));

  phone.setNetwork("wifi");
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(listEntries()).toEqual([]);
  expect(phone.listPosts()).toEqual([]);
});

test("a photo is deleted from the phone once it has been sent", async () => {
  const phone = createAskPhone();
  const { scope, queueMessage } = await launchOutbox(phone);

  await queueMessage({ ...QUESTION_MESSAGE, photoPath: await pickPhotoPath(scope) });

  expect(phone.questions).toHaveLength(1);
  expect(phone.fileStore.files.size).toBe(0);
});
