import { ANSWER, ANSWERED_QUESTION, createTestQuestion, QUESTION_MESSAGE } from "../testing/createAskPhone";
import { INITIAL_DELIVERY_STATE } from "./outboxRules";
import { hasLatestReplies, isUnread, listThreads } from "./threads";
import type { OutboxEntry } from "./types";

const CURRENT_TIME = new Date(2027, 2, 1, 15);
const ENTRY = { ...QUESTION_MESSAGE, ...INITIAL_DELIVERY_STATE, id: "entry-1", queuedAt: CURRENT_TIME.toISOString() };

function createOutbox(entries: OutboxEntry[]) {
  return { entries, sendingId: null, isOffline: false, currentTime: CURRENT_TIME };
}

test("a question that is both queued and stored is listed once, as sent", () => {
  const threads = listThreads([createTestQuestion({ id: ENTRY.id })], createOutbox([ENTRY]), {});

  expect(threads).toMatchObject([{ status: "sent" }]);
});

test("every question behind the daily limit says when it goes", () => {
  const heldEntry = { ...ENTRY, heldUntil: new Date(2027, 2, 2, 9, 5).toISOString() };

  const threads = listThreads([], createOutbox([heldEntry, { ...ENTRY, id: "entry-2" }]), {});

  const expected = { status: "queued", preview: "You can send 5 questions a day. This one goes tomorrow after 09:05." };
  expect(threads).toMatchObject([expected, expected]);
});

test("a failed follow-up shows on its thread", () => {
  const followUp = { ...ENTRY, kind: "followUp", questionId: ANSWERED_QUESTION.id, failure: "refused" } as const;

  expect(listThreads([ANSWERED_QUESTION], createOutbox([followUp]), {})).toMatchObject([{ status: "failed" }]);
});

test("a second answer makes a read thread unread again", () => {
  const readMarkers = { [ANSWERED_QUESTION.id]: ANSWER.createdAt };

  expect(isUnread(ANSWERED_QUESTION, readMarkers)).toBe(false);
  expect(isUnread({ ...ANSWERED_QUESTION, lastCoachReplyAt: "2027-03-02T00:00:00.000Z" }, readMarkers)).toBe(true);
});

test("a saved follow-up does not hide a missing answer before it", () => {
  const followUp = { ...ANSWER, fromCoach: false, createdAt: "2027-03-02T00:00:00.000Z" };
  const question = { ...ANSWERED_QUESTION, lastActivityAt: followUp.createdAt };

  expect(hasLatestReplies(question, [followUp])).toBe(false);
  expect(hasLatestReplies(question, [ANSWER, followUp])).toBe(true);
});
