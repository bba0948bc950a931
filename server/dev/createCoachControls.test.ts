import request from "supertest";
import { expect, it, onTestFinished } from "vitest";
import { findOrCreateUser } from "../src/features/auth/userQueries";
import { listEvents } from "../src/features/events/queries";
import { listAllNews } from "../src/features/news/queries";
import { findQuestion, listUserQuestions } from "../src/features/questions/questionQueries";
import { startDevServer } from "./startDevServer";

async function startSeededServer() {
  const { url, context, close } = await startDevServer();
  onTestFinished(close);
  const userId = findOrCreateUser(context, "athlete@example.com").id;
  const seedSamples = async () => {
    await request(url).post("/dev/sample-news-and-events").expect(204);
    await request(url).post(`/dev/users/${userId}/sample-threads`).expect(204);
    return [listAllNews(context), listEvents(context), listUserQuestions(context, userId)];
  };
  const samples = await seedSamples();
  return { url, context, samples, seedSamples, questions: listUserQuestions(context, userId) };
}

it("seeds one thread of each status", async () => {
  const { questions } = await startSeededServer();
  expect(questions.map(({ status }) => status)).toEqual(["sent", "answered", "closed"]);
});

it("changes nothing when the samples are seeded again", async () => {
  const { samples, seedSamples } = await startSeededServer();
  expect(await seedSamples()).toEqual(samples);
});

it("answers and closes a question", async () => {
  const { url, context, questions } = await startSeededServer();
  const questionId = String(questions[0]?.id);
  await request(url).post(`/dev/questions/${questionId}/replies`).send({ body: "Randoms first." }).expect(200);
  await request(url).post(`/dev/questions/${questionId}/close`).expect(204);
  expect(findQuestion(context, questionId)).toMatchObject({ status: "closed", preview: "Randoms first." });
});

it.each([
  ["/dev/news", listAllNews, { title: "Camp", body: "Places are open." }],
  [
    "/dev/events",
    listEvents,
    { title: "Camp", startDate: "2027-03-01", endDate: "2027-03-02", locationText: "Tunnel" },
  ],
])("clears and adds through %s", async (path, listRecords, input) => {
  const { url, context } = await startSeededServer();
  await request(url).delete(path).expect(204);
  await request(url).post(path).send(input).expect(200);
  expect(listRecords(context)).toMatchObject([input]);
});
