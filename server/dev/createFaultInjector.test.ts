import request from "supertest";
import { expect, it, onTestFinished, vi } from "vitest";
import { startDevServer } from "./startDevServer";

async function startServerWithFault(fault: object) {
  const { url, close } = await startDevServer();
  onTestFinished(close);
  const client = request(url);
  await client
    .post("/dev/faults")
    .send({ pathPrefix: "/", ...fault })
    .expect(204);
  return {
    url,
    client,
    requestCode: () => client.post("/auth/request-code").send({ email: "sam@example.com" }),
    countEmails: async () => (await client.get("/dev/emails")).body.emails.length,
  };
}

it("answers a status fault in the API's error format, with Retry-After and CORS headers", async () => {
  const { client } = await startServerWithFault({ kind: "status", status: 429 });

  const { status, body, headers } = await client.get("/health");

  expect([status, body.code]).toEqual([429, "rate_limited"]);
  expect(headers).toMatchObject({
    "retry-after": "60",
    "access-control-allow-origin": "*",
    "access-control-expose-headers": expect.stringContaining("Retry-After"),
  });
});

it("applies a fault to count requests", async () => {
  const { client } = await startServerWithFault({ kind: "status", status: 503, count: 2 });
  await client.get("/health").expect(503);
  await client.get("/health").expect(503);
  await client.get("/health").expect(200);
});

it.each([{ pathPrefix: "/catalogue" }, { method: "post" }])("leaves requests outside %j alone", async (filter) => {
  const { client } = await startServerWithFault({ kind: "drop", ...filter });
  await client.get("/health").expect(200);
});

it("drops a connection without running the route", async () => {
  const { requestCode, countEmails } = await startServerWithFault({ kind: "drop" });
  await expect(requestCode()).rejects.toThrow("socket hang up");
  expect(await countEmails()).toBe(0);
});

it("runs the route before it loses the reply", async () => {
  const { requestCode, countEmails } = await startServerWithFault({ kind: "lost_reply" });
  await expect(requestCode()).rejects.toThrow("socket hang up");
  expect(await countEmails()).toBe(1);
});

it("runs the route after a delay", async () => {
  const { client } = await startServerWithFault({ kind: "delay", delayMs: 20 });
  await client.get("/health").expect(200, { status: "ok" });
});

it("holds a hung request until the faults are cleared", async () => {
  const { client, requestCode, countEmails } = await startServerWithFault({ kind: "hang" });
  const pendingStatus = requestCode().then(({ status }) => status);
  await vi.waitUntil(async () => (await client.get("/dev/requests")).body.requests.length === 1, 30_000);
  expect(await countEmails()).toBe(0);

  await client.delete("/dev/faults");

  expect(await pendingStatus).toBe(204);
});

it("sends the headers of a truncated response and fails its body", async () => {
  const { url } = await startServerWithFault({ kind: "truncate" });

  const response = await fetch(`${url}/health`);

  expect(response.headers.get("Content-Length")).toBe("15");
  await expect(response.text()).rejects.toThrow("terminated");
});

it("answers as a captive portal with 200 and HTML", async () => {
  const { client } = await startServerWithFault({ kind: "captive_portal" });
  await client.get("/health").expect(200).expect("Content-Type", /html/);
});

it("refuses a fault with a misspelled field", async () => {
  const { client } = await startServerWithFault({ kind: "drop" });
  const { status, body } = await client.post("/dev/faults").send({ kind: "delay", pathPrefix: "/", delay: 5 });
  expect([status, body.message]).toEqual([400, expect.stringContaining('"delay"')]);
});
