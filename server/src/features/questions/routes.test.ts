import { randomUUID } from "node:crypto";
import request from "supertest";
import { describe, expect, it } from "vitest";
import { createAskClient } from "../../testing/createAskClient";
import { createTestServer } from "../../testing/createTestServer";
import { replyAsCoach } from "./replyAsCoach";
import { questionSchema } from "./schemas";

describe("POST /questions", () => {
  it("returns the stored question as sent", async () => {
    const client = await createAskClient(createTestServer());
    const id = randomUUID();
    const question = questionSchema.strict().parse(await client.createQuestion({ id, subject: " Block 21 " }));
    expect(question).toMatchObject({ id, userId: client.user.id, subject: "Block 21", status: "sent", photoKey: null });
  });

  it("keeps the video and formation that the question is about", async () => {
    const client = await createAskClient(createTestServer());
    const fields = { itemId: "block-21", videoTimeSec: "3.5", discipline: "4way", formationCode: "21" };
    expect(await client.createQuestion(fields)).toMatchObject({ ...fields, videoTimeSec: 3.5 });
  });

  it("counts a CRLF as one character", async () => {
    const client = await createAskClient(createTestServer());
    expect((await client.createQuestion({ body: `${"a\r\n".repeat(999)}bc` })).body).toHaveLength(2000);
  });

  it.each([
    ["subject", " ab "],
    ["subject", "a".repeat(101)],
    ["body", "123456789   "],
    ["body", "a".repeat(2001)],
    ["id", "1"],
    ["videoTimeSec", "undefined"],
    ["formationCode", "I"],
    ["photo", "[object Object]"],
  ])("names an invalid %s (case %#)", async (name, value) => {
    const client = await createAskClient(createTestServer());
    const { body } = await client.postQuestion({ [name]: value }).expect(400);
    expect(body).toEqual({ code: "invalid_request", message: expect.stringContaining(`body.${name}`) });
  });

  it.each([
    ["no boundary", "multipart/form-data", "text"],
    ["no parts", "multipart/form-data; boundary=b", "text"],
    ["a broken part header", "multipart/form-data; boundary=b", "--b\r\n bad header\r\n\r\nx\r\n--b--\r\n"],
    [
      "a truncated file",
      "multipart/form-data; boundary=b",
      '--b\r\nContent-Disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\nabc',
    ],
    ["another media type", "text/plain", "text"],
  ])("answers 400 to a body with %s", async (_description, contentType, body) => {
    const { app, signIn } = createTestServer();
    const { headers } = await signIn();
    const response = await request(app).post("/questions").set(headers).type(contentType).send(body);
    expect([response.status, response.body.code]).toEqual([400, "invalid_request"]);
  });

  it("neither returns nor overwrites another user's question with the same id", async () => {
    const server = createTestServer();
    const owner = await createAskClient(server);
    const question = await owner.createQuestion({ subject: "Private" });
    const otherUser = await createAskClient(server, "other@example.com");
    const response = await otherUser.postQuestion({ id: question.id }).expect(409);
    expect(response.text).not.toContain("Private");
    expect(await owner.listQuestions()).toEqual([question]);
  });
});

describe("GET /questions", () => {
  it("lists none of another user's questions", async () => {
    const server = createTestServer();
    await (await createAskClient(server)).createQuestion();
    expect(await (await createAskClient(server, "other@example.com")).listQuestions()).toEqual([]);
  });

  it("moves an answered thread to the top, with the reply's time and preview", async () => {
    const server = createTestServer();
    const client = await createAskClient(server);
    const { id } = await client.createQuestion();
    await client.createQuestion();
    server.advanceClock(1000);
    const { reply } = await replyAsCoach(server.context, { questionId: id, body: "Stop\nhalfway." });
    expect((await client.listQuestions())[0]).toMatchObject({
      id,
      status: "answered",
      preview: "Stop halfway.",
      lastActivityAt: reply.createdAt,
      lastCoachReplyAt: reply.createdAt,
    });
  });
});

it.each([
  ["post", "/questions"],
  ["get", "/questions"],
  ["get", "/questions/1/replies"],
  ["post", "/questions/1/replies"],
] as const)("refuses %s %s without a token", async (method, path) => {
  expect((await request(createTestServer().app)[method](path)).status).toBe(401);
});
