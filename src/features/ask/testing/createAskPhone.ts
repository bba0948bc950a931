import type { Adapters } from "../../../composition/Adapters";
import type { UserScope } from "../../../composition/createUserScope";
import type { RecordedRequest } from "../../../testing/createFakeApi";
import { createTestPhone, TEST_START_TIME } from "../../../testing/createTestPhone";
import { FREE_ENTITLEMENT, serveCatalogue, serveEntitlement } from "../../../testing/serveCatalogue";
import type { OutboxMessage, Question, Reply } from "../core/types";
import { createQuestionOutbox } from "../createQuestionOutbox";
import { createPhotoStore } from "../services/createPhotoStore";
import { createOutboxStore } from "../services/stores";

export const PICKED_PHOTO_URI = "file:///cache/photo.jpg";

export const QUESTION_MESSAGE = {
  kind: "question",
  subject: "Block 21",
  body: "Who keys the inter?",
  photoPath: null,
  attachment: null,
} satisfies OutboxMessage;

export const ANSWER: Reply = {
  id: "reply-1",
  questionId: "question-1",
  fromCoach: true,
  body: "Inside Center keys it.",
  createdAt: "2027-03-01T13:00:00.000Z",
};

export function createTestQuestion(overrides: Partial<Question> = {}): Question {
  return {
    id: "question-1",
    userId: "user-1",
    subject: QUESTION_MESSAGE.subject,
    body: QUESTION_MESSAGE.body,
    preview: "The newest message",
    status: "sent",
    photoKey: null,
    itemId: null,
    videoTimeSec: null,
    discipline: null,
    formationCode: null,
    createdAt: TEST_START_TIME,
    lastActivityAt: TEST_START_TIME,
    lastCoachReplyAt: null,
    ...overrides,
  };
}

export const ANSWERED_QUESTION = createTestQuestion({
  status: "answered",
  lastActivityAt: ANSWER.createdAt,
  lastCoachReplyAt: ANSWER.createdAt,
});

export function readFormField({ body }: RecordedRequest, name: string): string {
  return (body as { get: (name: string) => string }).get(name);
}

/** A phone whose picker returns a photo, and whose API stores each question and each follow-up to `question-1`. */
export function createAskPhone(overrides: Partial<Adapters> = {}) {
  const pickPhoto = async () => ({ status: "picked", uri: PICKED_PHOTO_URI }) as const;
  const phone = createTestPhone({ mediaPicker: { pickPhoto, pickVideo: pickPhoto }, ...overrides });
  const questions: Question[] = [];
  const replies: Reply[] = [];

  function storeQuestion(request: RecordedRequest): Question {
    const question = createTestQuestion({
      id: readFormField(request, "id"),
      subject: readFormField(request, "subject"),
    });
    if (!questions.some(({ id }) => id === question.id)) questions.unshift(question);
    return question;
  }

  serveCatalogue(phone.api);
  serveEntitlement(phone.api, FREE_ENTITLEMENT);
  phone.api.setHandler("POST /questions", storeQuestion);
  phone.api.setHandler("GET /questions", () => ({ questions }));
  phone.api.setHandler("GET /questions/question-1/replies", () => ({ replies }));
  phone.api.setHandler("POST /questions/question-1/replies", ({ body }) => {
    replies.push({ ...ANSWER, fromCoach: false, ...(body as { id: string; body: string }) });
    return replies.at(-1);
  });

  const listPosts = () => phone.api.requests.filter(({ method }) => method === "POST");
  return { ...phone, questions, replies, storeQuestion, listPosts };
}

export type AskPhone = ReturnType<typeof createAskPhone>;

export async function waitForIdle(): Promise<void> {
  await jest.advanceTimersByTimeAsync(0);
}

/** Starts the app with its outbox running, as `startUserServices` does. */
export async function launchOutbox(phone: AskPhone, session?: Parameters<AskPhone["launchSignedIn"]>[0]) {
  const scope = await phone.launchSignedIn(session);
  const outbox = scope.getService(createQuestionOutbox);
  await waitForIdle();
  async function queueMessage(...parameters: Parameters<typeof outbox.queueMessage>): Promise<string> {
    const entryId = await outbox.queueMessage(...parameters);
    await waitForIdle();
    return entryId;
  }
  return { ...outbox, scope, queueMessage, listEntries: () => scope.getService(createOutboxStore).getState().value };
}

export async function pickPhotoPath(scope: UserScope): Promise<string> {
  const pick = await scope.getService(createPhotoStore).pickPhoto();
  if (pick.status !== "picked") throw new Error(`status must be "picked"; received "${pick.status}"`);
  return pick.path;
}
