import { millisecondsInDay } from "date-fns/constants";
import request from "supertest";
import { describe, expect, it } from "vitest";
import { createSignInClient } from "../../testing/createSignInClient";

async function createSignedInClient() {
  const client = createSignInClient();
  return {
    ...client,
    session: await client.startSession(),
    rotate: async (refreshToken: string) => (await client.refresh(refreshToken).expect(200)).body.refreshToken,
    signOut: (refreshToken: string) => request(client.app).post("/auth/sign-out").send({ refreshToken }),
  };
}

describe("POST /auth/refresh", () => {
  it("returns a new refresh token and a working access token after 179 days offline", async () => {
    const { app, session, refresh, advanceClock } = await createSignedInClient();
    advanceClock(179 * millisecondsInDay);

    const { body } = await refresh(session.refreshToken).expect(200);

    expect(body.refreshToken).not.toBe(session.refreshToken);
    await request(app).get("/me").auth(body.accessToken, { type: "bearer" }).expect(200, session.user);
  });

  it("refuses a token unused for 181 days", async () => {
    const { session, refresh, advanceClock } = await createSignedInClient();
    advanceClock(181 * millisecondsInDay);
    const { status, body } = await refresh(session.refreshToken);
    expect([status, body.code]).toEqual([401, "invalid_refresh_token"]);
  });

  it("accepts a retry weeks after a lost reply", async () => {
    const { session, rotate, refresh, advanceClock } = await createSignedInClient();
    await rotate(session.refreshToken);
    advanceClock(30 * millisecondsInDay);

    const successor = await rotate(session.refreshToken);

    await refresh(successor).expect(200);
  });

  it("gives concurrent refreshes the same successor", async () => {
    const { session, rotate } = await createSignedInClient();
    const successors = await Promise.all(Array.from({ length: 5 }, () => rotate(session.refreshToken)));
    expect(new Set(successors).size).toBe(1);
  });

  it("revokes the session when a token is reused after its successor was used", async () => {
    const { session, rotate, refresh } = await createSignedInClient();
    const newestToken = await rotate(await rotate(session.refreshToken));

    await refresh(session.refreshToken).expect(401);

    await refresh(newestToken).expect(401);
  });

  it("keeps a session when AUTH_SECRET changes", async () => {
    const { session, refresh, context } = await createSignedInClient();
    context.authSecret = "another-secret-with-at-least-32-characters";
    await refresh(session.refreshToken).expect(200);
  });

  it("refuses a deleted user's token", async () => {
    const { session, refresh, context } = await createSignedInClient();
    context.database.exec("DELETE FROM users");
    await refresh(session.refreshToken).expect(401);
  });

  it("stores no token in the clear", async () => {
    const { session, rotate, context } = await createSignedInClient();
    const tokens = [session.refreshToken, await rotate(session.refreshToken)];
    expect(tokens.filter((token) => context.database.serialize().includes(token))).toEqual([]);
  });

  it("stores two tokens however often a session is refreshed", async () => {
    const { session, rotate, context } = await createSignedInClient();
    let { refreshToken } = session;
    for (let index = 0; index < 5; index++) refreshToken = await rotate(refreshToken);
    expect(context.database.prepare("SELECT generation FROM refresh_tokens ORDER BY 1").pluck().all()).toEqual([4, 5]);
  });

  it("deletes the tokens of an abandoned session once they have expired", async () => {
    const { startSession, advanceClock, context } = await createSignedInClient();
    advanceClock(181 * millisecondsInDay);
    await startSession();
    expect(context.database.prepare("SELECT count(*) FROM refresh_tokens").pluck().get()).toBe(1);
  });
});

describe("POST /auth/sign-out", () => {
  it("also revokes a successor whose reply was lost", async () => {
    const { session, rotate, refresh, signOut } = await createSignedInClient();
    const successor = await rotate(session.refreshToken);

    await signOut(session.refreshToken).expect(204);

    await refresh(session.refreshToken).expect(401);
    await refresh(successor).expect(401);
  });

  it("keeps the user's other phone signed in", async () => {
    const { session, startSession, refresh, signOut } = await createSignedInClient();
    const otherSession = await startSession();
    await signOut(session.refreshToken);
    await refresh(otherSession.refreshToken).expect(200);
  });

  it("answers 204 for an unknown token", async () => {
    const { signOut } = await createSignedInClient();
    await signOut("unknown").expect(204);
  });
});
