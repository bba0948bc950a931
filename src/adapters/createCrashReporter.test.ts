import * as Sentry from "@sentry/react-native";
import { createCrashReporter } from "./createCrashReporter";

// Importing the SDK starts an interval, which would keep Jest from exiting if it were real.
jest.mock("@sentry/react-native", () => {
  jest.useFakeTimers();
  return jest.requireActual("@sentry/react-native");
});

const DSN = "http://public@127.0.0.1/1";

// The real SDK runs; only its `fetch` is replaced, so nothing leaves the process.
const sendEnvelope = jest.fn<Promise<Response>, [string, { body: string }]>();

beforeAll(() => {
  Object.assign(globalThis, { fetch: sendEnvelope });
  // A development build would first ask Metro to symbolicate each stack.
  Object.assign(globalThis, { __DEV__: false });
});
beforeEach(() => {
  // `flush` polls with timers.
  jest.useRealTimers();
  sendEnvelope.mockImplementation(async () => new Response("{}"));
});

async function listSentEvents(): Promise<Sentry.ErrorEvent[]> {
  await Sentry.getClient()?.flush();
  return sendEnvelope.mock.calls.map(([, { body }]) => JSON.parse(body.split("\n").at(-1) ?? ""));
}

test("without a DSN, Sentry is never started", async () => {
  createCrashReporter(undefined).reportError(new Error("Render failed"));

  expect(Sentry.getClient()).toBeUndefined();
  expect(await listSentEvents()).toEqual([]);
});

test("sends the error and the user id, and no context", async () => {
  const crashReporter = createCrashReporter(DSN);
  crashReporter.setUserId("user-1");
  Sentry.addBreadcrumb({ message: "private breadcrumb" });
  Sentry.setContext("device", { name: "private phone name" });
  Sentry.setExtra("note", "private extra");

  crashReporter.reportError(new Error("Render failed"));

  const events = await listSentEvents();
  expect(events).toHaveLength(1);
  expect(events[0]?.user).toEqual({ id: "user-1" });
  expect(events[0]?.exception?.values?.[0]).toMatchObject({ value: "Render failed", stacktrace: expect.anything() });
  expect(events[0]?.sdk?.settings).toEqual({ infer_ip: "never" });
  expect(sendEnvelope.mock.lastCall?.[1].body).not.toContain("private");
});

test("removes URLs and email addresses from the message", async () => {
  const message = "Download for sam@example.com failed: http://127.0.0.1/a.mp4 /files/a.mp4?signature=abc (403)";

  createCrashReporter(DSN).reportError(new Error(message));

  const [event] = await listSentEvents();
  expect(event?.exception?.values?.[0]?.value).toBe("Download for [redacted] failed: [redacted] [redacted] (403)");
});

test("sends no user after sign-out", async () => {
  const crashReporter = createCrashReporter(DSN);
  crashReporter.setUserId("user-1");
  crashReporter.setUserId(null);

  crashReporter.reportError(new Error("Render failed"));

  expect((await listSentEvents()).map(({ user }) => user)).toEqual([undefined]);
});

test("an event that could not be sent is dropped, not sent later", async () => {
  const crashReporter = createCrashReporter(DSN);
  sendEnvelope.mockRejectedValueOnce(new Error("fetch failed: offline"));
  crashReporter.reportError(new Error("First"));
  await Sentry.flush();

  crashReporter.reportError(new Error("Second"));

  expect((await listSentEvents()).map(({ exception }) => exception?.values?.[0]?.value)).toEqual(["First", "Second"]);
});
