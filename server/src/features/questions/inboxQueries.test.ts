import fc from "fast-check";
import { expect, it } from "vitest";
import { createItemRecord } from "../../testing/contentFixtures";
import { createAskClient } from "../../testing/createAskClient";
import { createTestServer } from "../../testing/createTestServer";
import { findOrCreateUser } from "../auth/userQueries";
import { saveItem } from "../catalogue/itemStore";
import { getThread, listInbox } from "./inboxQueries";
import { closeQuestion, insertQuestion } from "./questionQueries";
import { insertReply } from "./replyQueries";
import { questionStatusSchema, type QuestionStatus } from "./schemas";

/** Each question's id is its index in `statuses`, and later ones are newer. */
function createInbox(statuses: QuestionStatus[]) {
  const { context, advanceClock } = createTestServer();
  const userId = findOrCreateUser(context, "athlete@example.com").id;
  for (const [index, status] of statuses.entries()) {
    const id = String(index);
    advanceClock(1000);
    insertQuestion(context, { id, userId, subject: "Subject", body: "Body", photoKey: null });
    if (status === "answered") insertReply(context, { id, questionId: id, fromCoach: true, body: "Reply" });
    if (status === "closed") closeQuestion(context, id);
  }
  return context;
}

it("pages through every question once: unanswered by longest wait, then the rest newest first", () => {
  const statusLists = fc.array(fc.constantFrom(...questionStatusSchema.options), { maxLength: 120, size: "max" });
  fc.assert(
    fc.property(statusLists, (statuses) => {
      const context = createInbox(statuses);
      const listIds = (status: QuestionStatus) =>
        statuses.flatMap((each, index) => (each === status ? `${index}` : []));
      const pages = Array.from({ length: listInbox(context).pageCount }, (_, index) =>
        listInbox(context, { pageNumber: index + 1 }),
      );
      expect(pages.flatMap(({ questions }) => questions.map(({ id }) => id))).toEqual([
        ...listIds("sent"),
        ...listIds("answered").reverse(),
        ...listIds("closed").reverse(),
      ]);
    }),
    { seed: 7, numRuns: 25 },
  );
});

it("filters by status and still counts every status", () => {
  expect(listInbox(createInbox(["sent", "closed", "sent"]), { status: "closed" })).toMatchObject({
    questions: [{ id: "1" }],
    countByStatus: { sent: 2, answered: 0, closed: 1 },
  });
});

it.each([-1, 99, NaN])("clamps page number %d", (pageNumber) => {
  expect(listInbox(createInbox(["sent"]), { pageNumber })).toMatchObject({ pageNumber: 1, questions: [{ id: "0" }] });
});

it("shows a coach the athlete and the title of the attached item", async () => {
  const server = createTestServer();
  await saveItem(server.context, createItemRecord({ id: "slots", title: "The four slots" }));
  const { id } = await (await createAskClient(server)).createQuestion({ itemId: "slots" });
  expect(getThread(server.context, id).question).toMatchObject({
    athleteEmail: "athlete@example.com",
    itemTitle: "The four slots",
  });
});

it.each([getThread, closeQuestion])("reports an unknown id (case %#)", (operation) => {
  expect(() => operation(createInbox([]), "unknown")).toThrow('No question has id "unknown"');
});
