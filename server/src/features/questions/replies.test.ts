import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import type { ServerContext } from "../../composition/ServerContext";
import { createAskClient } from "../../testing/createAskClient";
import { createTestServer } from "../../testing/createTestServer";
import { closeQuestion } from "./questionQueries";
import { replyAsCoach } from "./replyAsCoach";
import { listReplies } from "./replyQueries";

async function createThread(subject = "Block 21", overrides: Partial<ServerContext> = {}) {
  const server = createTestServer(overrides);
  const client = await createAskClient(server);
  return { ...server, server, client, questionId: (await client.createQuestion({ subject })).id };
}

describe("a follow-up", () => {
  it("is listed after the coach's reply", async () => {
    const { context, client, questionId } = await createThread();
    const { reply } = await replyAsCoach(context, { questionId, body: "Stop halfway." });
    const { body: followUp } = await client.postFollowUp(questionId).expect(200);
    expect((await client.get(`/questions/${questionId}/replies`)).body).toEqual({ replies: [reply, followUp] });
  });

  it("returns the thread to sent and leaves the time of the coach's reply", async () => {
    const { context, client, questionId, advanceClock } = await createThread();
    const { reply } = await replyAsCoach(context, { questionId, body: "Stop halfway." });
    advanceClock(1000);
    await client.postFollowUp(questionId).expect(200);
    expect(await client.listQuestions()).toMatchObject([{ status: "sent", lastCoachReplyAt: reply.createdAt }]);
  });

  it("is refused on a closed thread", async () => {
    const { context, client, questionId } = await createThread();
    closeQuestion(context, questionId);
    expect((await client.postFollowUp(questionId).expect(409)).body.code).toBe("thread_closed");
  });

  it("is returned on a retry, even after the thread was closed", async () => {
    const { context, client, questionId } = await createThread();
    const { body: followUp } = await client.postFollowUp(questionId);
    closeQuestion(context, questionId);
    expect((await client.postFollowUp(questionId, { id: followUp.id }).expect(200)).body).toEqual(followUp);
  });

  it("has a limit of 20 a day that is separate from the five questions", async () => {
    const { client, questionId } = await createThread();
    for (let index = 0; index < 20; index += 1) await client.postFollowUp(questionId).expect(200);
    const response = await client.postFollowUp((await client.createQuestion()).id).expect(429);
    expect([response.body.code, response.headers["retry-after"]]).toEqual(["rate_limited", "86400"]);
  });

  it("cannot be read or added by another user", async () => {
    const { server, questionId } = await createThread();
    const otherUser = await createAskClient(server, "other@example.com");
    expect((await otherUser.get(`/questions/${questionId}/replies`)).status).toBe(404);
    expect((await otherUser.postFollowUp(questionId)).status).toBe(404);
  });

  it("does not return another thread's reply with the same id", async () => {
    const { server, client, questionId } = await createThread();
    const { id } = (await client.postFollowUp(questionId)).body;
    const otherUser = await createAskClient(server, "other@example.com");
    expect((await otherUser.postFollowUp((await otherUser.createQuestion()).id, { id })).body.code).toBe("conflict");
  });
});

describe("a coach's reply", () => {
  it("is emailed to the athlete as plain text with a one-line subject", async () => {
    const { context, questionId, sentEmails } = await createThread("<b>Block</b>\r\nBcc: x");
    await replyAsCoach(context, { questionId, body: "<i>Stop</i> halfway." });
    expect(sentEmails).toEqual([
      {
        to: "athlete@example.com",
        subject: "A coach answered: <b>Block</b> Bcc: x",
        text: expect.stringContaining("<i>Stop</i> halfway."),
      },
    ]);
  });

  it("is kept when the email fails, and the failure is reported", async () => {
    const { context, questionId } = await createThread("Block 21", {
      sendEmail: () => Promise.reject(new Error("down")),
    });
    const { reply, emailStatus } = await replyAsCoach(context, { questionId, body: "Stop halfway." });
    expect([emailStatus, listReplies(context, questionId)]).toEqual(["failed", [reply]]);
  });

  it("is stored and emailed once when its form is submitted twice", async () => {
    const { context, questionId, sentEmails } = await createThread();
    const input = { id: randomUUID(), questionId, body: "Stop halfway." };
    await Promise.all([replyAsCoach(context, input), replyAsCoach(context, input)]);
    expect([listReplies(context, questionId).length, sentEmails.length]).toEqual([1, 1]);
  });

  it("is refused on a closed thread", async () => {
    const { context, questionId } = await createThread();
    closeQuestion(context, questionId);
    await expect(replyAsCoach(context, { questionId, body: "Late" })).rejects.toMatchObject({ code: "thread_closed" });
  });
});
