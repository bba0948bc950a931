import { UnsecuredJWT } from "jose";
import request from "supertest";
import { describe, expect, it } from "vitest";
import { createSignInClient } from "../../testing/createSignInClient";
import { createTestServer } from "../../testing/createTestServer";

describe("GET /me", () => {
  it("refuses a request without a token", async () => {
    const { status, body } = await request(createTestServer().app).get("/me");
    expect([status, body.code]).toEqual([401, "unauthorized"]);
  });

  it("refuses an unsigned token", async () => {
    const { app, signIn } = createTestServer();
    const token = new UnsecuredJWT().setSubject((await signIn()).user.id).encode();
    await request(app).get("/me").auth(token, { type: "bearer" }).expect(401);
  });

  it("refuses a token after 15 minutes", async () => {
    const { app, signIn, advanceClock } = createTestServer();
    const { headers } = await signIn();
    advanceClock(15 * 60_000);
    await request(app).get("/me").set(headers).expect(401);
  });

  it("refuses a deleted user's token at once", async () => {
    const { app, signIn, context } = createTestServer();
    const { headers } = await signIn();
    context.database.exec("DELETE FROM users");
    await request(app).get("/me").set(headers).expect(401);
  });
});

describe("PATCH /me", () => {
  it.each([
    { displayName: "  Zoë O'Neil <b> ", expected: "Zoë O'Neil <b>" },
    { displayName: "  ", expected: null },
    { displayName: null, expected: null },
  ])("stores $displayName as $expected", async ({ displayName, expected }) => {
    const { app, signIn } = createTestServer();
    const { user, headers } = await signIn();
    const expectedUser = { ...user, displayName: expected };
    await request(app).patch("/me").set(headers).send({ displayName: "Previous" });

    await request(app).patch("/me").set(headers).send({ displayName }).expect(200, expectedUser);

    await request(app).get("/me").set(headers).expect(200, expectedUser);
  });

  it.each(["x".repeat(61), "two\nlines", undefined])("refuses the name %j", async (displayName) => {
    const { app, signIn } = createTestServer();
    const { headers } = await signIn();
    await request(app).patch("/me").set(headers).send({ displayName }).expect(400);
  });
});

describe("the per-IP limits", () => {
  it("let 100 people at one dropzone each resend a code and sign in", async () => {
    const { receiveCode, verifyCode } = createSignInClient();
    for (let index = 0; index < 100; index++) {
      const email = `athlete${index}@example.com`;
      await receiveCode(email);
      await verifyCode(await receiveCode(email), email).expect(200);
    }
  });

  it("refuse the 301st code request", async () => {
    const { requestCode } = createSignInClient();
    for (let index = 0; index < 300; index++) await requestCode(`athlete${index}@example.com`).expect(204);

    const { status, body, headers } = await requestCode();

    expect([status, body.code]).toEqual([429, "rate_limited"]);
    expect(Number(headers["retry-after"])).toBeGreaterThan(0);
  });

  it.each([
    { trustedProxyCount: 0, secondForwardedFor: "203.0.113.2", expectedRemaining: "298" },
    { trustedProxyCount: 1, secondForwardedFor: "203.0.113.2", expectedRemaining: "299" },
    { trustedProxyCount: 1, secondForwardedFor: "203.0.113.2, 203.0.113.1", expectedRemaining: "298" },
  ])("trust only the entries of $trustedProxyCount proxies in $secondForwardedFor", async (scenario) => {
    const { requestCode } = createSignInClient({ trustedProxyCount: scenario.trustedProxyCount });
    await requestCode().set("X-Forwarded-For", "203.0.113.1");

    const { headers } = await requestCode().set("X-Forwarded-For", scenario.secondForwardedFor);

    expect(headers["ratelimit-remaining"]).toBe(scenario.expectedRemaining);
  });
});
