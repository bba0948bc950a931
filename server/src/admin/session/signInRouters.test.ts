import { millisecondsInDay } from "date-fns/constants";
import request from "supertest";
import { expect, test } from "vitest";
import type { ServerContext } from "../../composition/ServerContext";
import { sendSignInCode } from "../../features/auth/sendSignInCode";
import { addCoach, removeCoach } from "../../features/coaches/coachQueries";
import { COACH_EMAIL, createConsoleClient, readFieldError, readHiddenField } from "../../testing/createConsoleClient";
import { readCode } from "../../testing/createSignInClient";
import { createTestServer } from "../../testing/createTestServer";

async function openSignInPage(overrides?: Partial<ServerContext>) {
  const server = createTestServer(overrides);
  addCoach(server.context, COACH_EMAIL);
  const browser = request.agent(server.app);
  const page = await browser.get("/admin/sign-in").expect(200);
  const csrfToken = readHiddenField(page.text, "csrfToken");
  const requestCode = (email: string) => browser.post("/admin/sign-in").type("form").send({ email, csrfToken });
  const submitCode = (email: string, code: string) =>
    browser.post("/admin/sign-in/code").type("form").send({ email, code, csrfToken });
  const signInCoach = async () => {
    await requestCode(COACH_EMAIL);
    return submitCode(COACH_EMAIL, readCode(server.sentEmails[0]?.text)).expect(303);
  };
  return { ...server, browser, visitorCookie: String(page.get("Set-Cookie")), requestCode, submitCode, signInCoach };
}

test("a coach signs in with the emailed code", async () => {
  const { browser, signInCoach } = await openSignInPage();
  await signInCoach();
  expect((await browser.get("/admin/inbox").expect(200)).text).toContain(COACH_EMAIL);
});

test("the cookie from before signing in names no session", async () => {
  const { app, visitorCookie, signInCoach } = await openSignInPage();
  await signInCoach();
  await request(app).get("/admin/inbox").set("Cookie", visitorCookie).expect(302);
});

test("only a coach is sent a code", async () => {
  const { requestCode, sentEmails } = await openSignInPage();
  await requestCode("athlete@example.com").expect(200);
  expect(sentEmails).toEqual([]);
});

test("a coach and a stranger get the same pages, through wrong codes and the request limit", async () => {
  const { requestCode, submitCode } = await openSignInPage();
  const listPages = async (email: string) => {
    const responses = [];
    for (let count = 0; count < 6; count += 1) responses.push(await requestCode(email));
    for (let count = 0; count < 6; count += 1) responses.push(await submitCode(email, "000000"));
    return responses.map(({ status, text }) => ({ status, text: text.replaceAll(email, "") }));
  };
  const coachPages = await listPages(COACH_EMAIL);
  expect(coachPages.map(({ status }) => status)).toEqual([200, 200, 200, 200, 200, 429, 400, 400, 400, 400, 429, 429]);
  expect(await listPages("athlete@example.com")).toEqual(coachPages);
});

test.each([
  ["hangs", () => new Promise<void>(() => undefined)],
  ["fails", () => Promise.reject(new Error("connection refused"))],
])("a mail server that %s does not give a coach away", async (_description, sendEmail) => {
  const { requestCode } = await openSignInPage({ sendEmail });
  await requestCode(COACH_EMAIL).expect(200);
});

test("a code for the app does not open the console", async () => {
  const { context, sentEmails, submitCode } = await openSignInPage();
  await sendSignInCode(context, { email: COACH_EMAIL, purpose: "app" });
  await submitCode(COACH_EMAIL, readCode(sentEmails[0]?.text)).expect(400);
});

test("the code of a coach who has since been removed is refused", async () => {
  const { context, sentEmails, requestCode, submitCode } = await openSignInPage();
  await requestCode(COACH_EMAIL);
  removeCoach(context, COACH_EMAIL);
  await submitCode(COACH_EMAIL, readCode(sentEmails[0]?.text)).expect(400);
});

test("a mistyped address is kept, with the error beside it", async () => {
  const { text } = await (await openSignInPage()).requestCode("coach@").expect(422);
  expect(text).toContain('value="coach@"');
  expect(readFieldError(text, "email")).toBe("Enter your email address.");
});

test("the cookie is HttpOnly and SameSite, and not Secure on plain HTTP", async () => {
  const { visitorCookie } = await openSignInPage();
  expect(visitorCookie).toMatch(/^onlevel_console=.*; HttpOnly; SameSite=Lax$/);
});

test("the cookie is Secure and bound to the host on https", async () => {
  const { visitorCookie } = await openSignInPage({ publicUrl: "https://api.example.com" });
  expect(visitorCookie).toMatch(/^__Host-onlevel_console=.*; Path=\/;.* Secure/);
});

test("the database does not hold the session token", () => {
  const { context, cookie } = createConsoleClient();
  const token = cookie.replace("onlevel_console=", "");
  const contents = context.database.serialize();
  expect([contents.includes(token), contents.includes(token, "base64url")]).toEqual([false, false]);
});

test("signing out ends the session on the server", async () => {
  const { submitForm, getPage } = createConsoleClient();
  await submitForm("/admin/sign-out").expect(303);
  await getPage("/admin/inbox").expect(302);
});

test("removing a coach ends their session", async () => {
  const { context, getPage } = createConsoleClient();
  removeCoach(context, COACH_EMAIL);
  await getPage("/admin/inbox").expect(302);
});

test("a session lasts while it is used, and ends after two idle weeks", async () => {
  const { advanceClock, getPage } = createConsoleClient();
  for (const [idleDayCount, status] of [
    [13, 200],
    [13, 200],
    [14, 302],
  ] as const) {
    advanceClock(idleDayCount * millisecondsInDay);
    await getPage("/admin/inbox").expect(status);
  }
});
