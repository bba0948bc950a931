import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import type { ServerContext } from "../../composition/ServerContext";
import { saveItem } from "../../features/catalogue/itemStore";
import { createQuestion } from "../../features/questions/createQuestion";
import type { QuestionInput } from "../../features/questions/schemas";
import { createVideoRecord, storeTestFile } from "../../testing/contentFixtures";
import { createConsoleClient, readFieldError } from "../../testing/createConsoleClient";
import { createPng } from "../../testing/createImportFixture";

async function createInbox(input: Partial<QuestionInput> = {}, overrides?: Partial<ServerContext>) {
  const client = createConsoleClient(overrides);
  const { user } = await client.signIn();
  const askQuestion = (question: Partial<QuestionInput>) =>
    createQuestion(client.context, {
      id: randomUUID(),
      userId: user.id,
      subject: "Block 21",
      body: "Who keys?",
      ...question,
    });
  const { id } = await askQuestion(input);
  const listReplies = async () => (await client.getAsAthlete(`/questions/${id}/replies`)).replies;
  return { ...client, askQuestion, listReplies, path: `/admin/inbox/${id}` };
}

test("lists unanswered questions before answered ones", async () => {
  const { askQuestion, advanceClock, getPage, submitForm, path } = await createInbox();
  await askQuestion({ subject: "Still waiting" });
  advanceClock(1000);
  await submitForm(`${path}/replies`, { body: "Inside Center." });
  expect((await getPage("/admin/inbox")).text).toMatch(/Still waiting.*Block 21/s);
});

test("shows the video and the time that a question is about", async () => {
  const { context, getPage, path } = await createInbox({ itemId: "video", videoTimeSec: 63.5 });
  await saveItem(context, createVideoRecord(await storeTestFile(context, "mp4"), { title: "Tunnel dive" }));
  expect((await getPage(path)).text).toMatch(/#t=63.5.*Tunnel dive<\/a> at 1:03/s);
});

test("serves the question's photo", async () => {
  const { getPage, path } = await createInbox({ photo: await createPng() });
  await getPage(`${path}/photo`).expect(200).expect("Content-Type", "image/jpeg");
});

test("a reply that is submitted twice reaches the athlete once", async () => {
  const { submitForm, listReplies, sentEmails, path } = await createInbox();
  const reply = { id: randomUUID(), body: "Inside Center." };
  await submitForm(`${path}/replies`, reply).expect(303);
  await submitForm(`${path}/replies`, reply).expect(303);
  expect(await listReplies()).toMatchObject([{ ...reply, fromCoach: true }]);
  expect(sentEmails).toHaveLength(1);
});

test("says so when the reply is stored but its email fails", async () => {
  const { submitForm, getPage, path } = await createInbox(
    {},
    { sendEmail: () => Promise.reject(new Error("refused")) },
  );
  const response = await submitForm(`${path}/replies`, { body: "Inside Center." });
  expect((await getPage(String(response.get("Location")))).text).toContain("the email could not be sent");
});

test("refuses a blank reply beside the field", async () => {
  const { submitForm, path } = await createInbox();
  expect(readFieldError((await submitForm(`${path}/replies`, { body: " " })).text, "body")).toBe("Fill this in.");
});

test("keeps the text of a reply to a thread that has just been closed", async () => {
  const { submitForm, listReplies, path } = await createInbox();
  await submitForm(`${path}/close`).expect(303);
  const { text } = await submitForm(`${path}/replies`, { body: "A long answer" }).expect(422);
  expect(text).toContain(">A long answer</textarea>");
  expect(await listReplies()).toEqual([]);
});

test("Send and close stores the reply and closes the thread", async () => {
  const { submitForm, listReplies, getAsAthlete, path } = await createInbox();
  await submitForm(`${path}/replies`, { body: "Inside Center.", action: "close" }).expect(303);
  expect(await listReplies()).toMatchObject([{ body: "Inside Center." }]);
  expect((await getAsAthlete("/questions")).questions).toMatchObject([{ status: "closed" }]);
});

test("Send and close, submitted twice, is not reported as refused", async () => {
  const { submitForm, path } = await createInbox();
  const reply = { id: randomUUID(), body: "Inside Center.", action: "close" };
  await submitForm(`${path}/replies`, reply);
  await submitForm(`${path}/replies`, reply).expect("Location", "/admin/inbox?notice=replied-and-closed");
});
