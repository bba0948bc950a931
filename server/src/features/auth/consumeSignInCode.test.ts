import crypto from "node:crypto";
import { syncBuiltinESMExports } from "node:module";
import { beforeEach, expect, it, vi } from "vitest";
import { createSignInClient, DEFAULT_EMAIL } from "../../testing/createSignInClient";
import { consumeSignInCode } from "./consumeSignInCode";

const WRONG_CODE = "999999";

beforeEach(() => {
  let nextCode = 4217;
  const randomInt = vi.spyOn(crypto, "randomInt").mockImplementation(() => nextCode++);
  syncBuiltinESMExports();
  return () => {
    randomInt.mockRestore();
    syncBuiltinESMExports();
  };
});

it("accepts a code that starts with zero", async () => {
  const { receiveCode, verifyCode } = createSignInClient();
  expect(await receiveCode()).toBe("004217");

  const { body } = await verifyCode("004217").expect(200);

  expect(body.user).toMatchObject({ authProviderId: DEFAULT_EMAIL, displayName: null });
});

it("treats capitalised and padded spellings of an address as one account", async () => {
  const { receiveCode, verifyCode } = createSignInClient();
  const first = await verifyCode(await receiveCode("Sam@Example.com "), "sam@example.com").expect(200);
  const second = await verifyCode(await receiveCode("sam@example.com"), " SAM@EXAMPLE.COM").expect(200);
  expect(second.body.user.id).toBe(first.body.user.id);
});

it("answers invalid_code four times, then too_many_attempts", async () => {
  const { receiveCode, verifyCode } = createSignInClient();
  await receiveCode();

  const answers = [];
  for (let index = 0; index < 5; index++) {
    const { status, body } = await verifyCode(WRONG_CODE);
    answers.push(`${status} ${body.code}`);
  }

  expect(answers).toEqual([...Array(4).fill("400 invalid_code"), "429 too_many_attempts"]);
});

it.each([
  { failedAttemptCount: 4, expectedStatus: 200 },
  { failedAttemptCount: 5, expectedStatus: 429 },
])("answers the right code with $expectedStatus after $failedAttemptCount wrong ones", async (scenario) => {
  const { receiveCode, verifyCode } = createSignInClient();
  const code = await receiveCode();
  await Promise.all(Array.from({ length: scenario.failedAttemptCount }, () => verifyCode(WRONG_CODE)));
  await verifyCode(code).expect(scenario.expectedStatus);
});

it("accepts a new code after too many attempts", async () => {
  const { receiveCode, verifyCode } = createSignInClient();
  await receiveCode();
  for (let index = 0; index < 5; index++) await verifyCode(WRONG_CODE);
  await verifyCode(await receiveCode()).expect(200);
});

it.each([
  { ageMs: 599_999, expectedStatus: 200, expectedCode: undefined },
  { ageMs: 600_000, expectedStatus: 400, expectedCode: "expired_code" },
])("answers $expectedStatus for a code that is $ageMs ms old", async ({ ageMs, expectedStatus, expectedCode }) => {
  const { receiveCode, verifyCode, advanceClock } = createSignInClient();
  const code = await receiveCode();
  advanceClock(ageMs);
  const { status, body } = await verifyCode(code);
  expect([status, body.code]).toEqual([expectedStatus, expectedCode]);
});

it("accepts a code only once", async () => {
  const { receiveCode, verifyCode } = createSignInClient();
  const code = await receiveCode();
  const responses = await Promise.all([verifyCode(code), verifyCode(code)]);
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 400]);
});

it("refuses a code that a newer one replaced", async () => {
  const { receiveCode, verifyCode } = createSignInClient();
  const replacedCode = await receiveCode();
  await receiveCode();
  await verifyCode(replacedCode).expect(400);
});

it("refuses another address's code", async () => {
  const { receiveCode, verifyCode } = createSignInClient();
  await receiveCode();
  await verifyCode(await receiveCode("other@example.com")).expect(400);
});

it("refuses an app code for the console", async () => {
  const { receiveCode, context } = createSignInClient();
  const code = await receiveCode();
  expect(() => consumeSignInCode(context, { email: DEFAULT_EMAIL, purpose: "console", code })).toThrow("No unexpired");
});

it("cannot check a code without the secret that hashed it", async () => {
  const { receiveCode, verifyCode, context } = createSignInClient();
  const code = await receiveCode();
  context.authSecret = "another-secret-with-at-least-32-characters";
  await verifyCode(code).expect(400);
});
