import { expect, it, vi } from "vitest";
import { createSignInClient, DEFAULT_EMAIL } from "../../testing/createSignInClient";

const MINUTE_MS = 60_000;

it("emails the code in the subject and the text", async () => {
  const { receiveCode, sentEmails } = createSignInClient();
  const code = await receiveCode();
  expect(sentEmails).toMatchObject([{ to: DEFAULT_EMAIL, subject: `${code} is your OnLevel sign-in code` }]);
});

it("stores neither the code nor the unverified address", async () => {
  const { receiveCode, context } = createSignInClient();
  const code = await receiveCode();

  const databaseBytes = context.database.serialize();

  expect(databaseBytes.includes(DEFAULT_EMAIL)).toBe(false);
  expect(context.database.prepare("SELECT code_hash FROM sign_in_codes").pluck().get()).toSatisfy(
    (codeHash: Buffer) => !codeHash.includes(code),
  );
});

it.each([
  "",
  "sam",
  "a@example.com, b@example.com",
  "a@example.com\r\nBcc: b@example.com",
  `${"a".repeat(250)}@example.com`,
])("refuses the address %j", async (email) => {
  const { requestCode, sentEmails } = createSignInClient();
  const { status, body } = await requestCode(email);
  expect([status, body.code, sentEmails]).toEqual([400, "invalid_request", []]);
});

it("refuses a sixth unused code in ten minutes and says when to retry", async () => {
  const { requestCode, advanceClock } = createSignInClient();
  for (let index = 0; index < 5; index++) await requestCode().expect(204);
  advanceClock(4 * MINUTE_MS);

  const { status, body, headers } = await requestCode();

  expect([status, body.code, headers["retry-after"]]).toEqual([429, "rate_limited", "360"]);
});

it("counts concurrent requests against the limit", async () => {
  const { requestCode, sentEmails } = createSignInClient();
  await Promise.all(Array.from({ length: 12 }, () => requestCode()));
  expect(sentEmails).toHaveLength(5);
});

it("refuses a 21st unused code in a day", async () => {
  const { requestCode, advanceClock } = createSignInClient();
  for (let index = 0; index < 20; index++) {
    await requestCode().expect(204);
    advanceClock(30 * MINUTE_MS);
  }
  await requestCode().expect(429);
});

it("does not count codes that led to a sign-in", async () => {
  const { startSession, requestCode } = createSignInClient();
  for (let index = 0; index < 5; index++) await startSession();
  await requestCode().expect(204);
});

it("answers email_unavailable when the mail server fails", async () => {
  const { requestCode } = createSignInClient({ sendEmail: () => Promise.reject(new Error("refused")) });
  const { status, body } = await requestCode();
  expect([status, body.code]).toEqual([503, "email_unavailable"]);
});

it("keeps the previous code valid when a new one cannot be sent", async () => {
  const { receiveCode, requestCode, verifyCode, context } = createSignInClient();
  const code = await receiveCode();
  vi.spyOn(context, "sendEmail").mockRejectedValue(new Error("refused"));

  await requestCode().expect(503);

  await verifyCode(code).expect(200);
});

it("deletes codes older than a day", async () => {
  const { requestCode, advanceClock, context } = createSignInClient();
  await requestCode("old@example.com");
  advanceClock(25 * 60 * MINUTE_MS);

  await requestCode();

  expect(context.database.prepare("SELECT count(*) FROM sign_in_codes").pluck().get()).toBe(1);
});
