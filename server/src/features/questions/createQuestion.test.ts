import { randomUUID } from "node:crypto";
import { millisecondsInHour, secondsInHour } from "date-fns/constants";
import { expect, it } from "vitest";
import { createAskClient, createTestPicture, listFiles } from "../../testing/createAskClient";
import { createTestServer } from "../../testing/createTestServer";
import { deleteAccount } from "../account/deleteAccount";
import { createQuestion } from "./createQuestion";

const photo = await createTestPicture().jpeg().toBuffer();

/** Sends one question an hour for five hours; the clock ends at the fifth. */
async function createServerAtLimit() {
  const server = createTestServer();
  for (let index = 0; index < 5; index += 1) {
    server.advanceClock(millisecondsInHour);
    await (await createAskClient(server)).createQuestion();
  }
  return server;
}

it("refuses a sixth question until the first is 24 hours old", async () => {
  const response = await (await createAskClient(await createServerAtLimit())).postQuestion().expect(429);
  expect(response.body.code).toBe("question_limit_reached");
  expect(response.headers["retry-after"]).toBe(String(20 * secondsInHour));
});

it("frees one question when the first is 24 hours old", async () => {
  const server = await createServerAtLimit();
  server.advanceClock(20 * millisecondsInHour);
  const client = await createAskClient(server);
  expect([(await client.postQuestion()).status, (await client.postQuestion()).status]).toEqual([200, 429]);
});

it("counts each user separately", async () => {
  const otherUser = await createAskClient(await createServerAtLimit(), "other@example.com");
  expect((await otherUser.postQuestion()).status).toBe(200);
});

it("returns the stored question when the fifth is retried", async () => {
  const client = await createAskClient(await createServerAtLimit());
  const [fifthQuestion] = await client.listQuestions();
  expect(await client.createQuestion({ id: String(fifthQuestion?.id) }, photo)).toEqual(fifthQuestion);
});

it("stores exactly five of twenty simultaneous questions, and only their photos", async () => {
  const server = createTestServer();
  const client = await createAskClient(server);
  const responses = await Promise.all(Array.from({ length: 20 }, () => client.postQuestion({}, photo)));
  expect(responses.map(({ status }) => status).sort()).toEqual([...Array(5).fill(200), ...Array(15).fill(429)]);
  const photoPaths = (await client.listQuestions()).map(({ photoKey }) => `photos/${photoKey}`);
  expect(listFiles(server.context.dataDirectory)).toEqual(photoPaths.sort());
  expect(photoPaths).toHaveLength(5);
});

it("stores simultaneous retries once", async () => {
  const server = createTestServer();
  const client = await createAskClient(server);
  const id = randomUUID();
  const questions = await Promise.all(Array.from({ length: 8 }, () => client.createQuestion({ id }, photo)));
  expect(questions).toEqual(Array(8).fill((await client.listQuestions())[0]));
  expect(listFiles(server.context.dataDirectory)).toHaveLength(1);
});

it("leaves no photo when the account is deleted while the photo is encoded", async () => {
  const { context, signIn } = createTestServer();
  const { user } = await signIn();
  const input = { id: randomUUID(), userId: user.id, subject: "Block 21", body: "Why do we drift?", photo };
  const pendingQuestion = createQuestion(context, input);
  deleteAccount(context, user);
  await expect(pendingQuestion).rejects.toMatchObject({ code: "unauthorized" });
  expect(listFiles(context.dataDirectory)).toEqual([]);
});
