import { pino } from "pino";
import request from "supertest";
import { describe, expect, it, onTestFinished, vi } from "vitest";
import { createSignInClient, DEFAULT_EMAIL } from "../testing/createSignInClient";
import { createTestServer } from "../testing/createTestServer";

describe("a bad request", () => {
  it.each([
    { name: "malformed JSON", body: '{"email":', headers: {}, expected: [400, "invalid_request"] },
    { name: "a JSON array", body: "[]", headers: {}, expected: [400, "invalid_request"] },
    { name: "an empty body", body: "", headers: {}, expected: [400, "invalid_request"] },
    {
      name: "deep nesting",
      body: "[".repeat(30_000) + "]".repeat(30_000),
      headers: {},
      expected: [400, "invalid_request"],
    },
    { name: "a text body", body: "{}", headers: { "Content-Type": "text/plain" }, expected: [400, "invalid_request"] },
    { name: "corrupt gzip", body: "{}", headers: { "Content-Encoding": "gzip" }, expected: [400, "invalid_request"] },
    { name: "a 100 kB body", body: `"${"x".repeat(100_000)}"`, headers: {}, expected: [413, "payload_too_large"] },
    {
      name: "an unknown charset",
      body: "{}",
      headers: { "Content-Type": "application/json; charset=klingon" },
      expected: [415, "unsupported_media_type"],
    },
  ])("with $name gets $expected", async ({ body, headers, expected }) => {
    const response = await request(createTestServer().app).post("/auth/verify").type("json").set(headers).send(body);
    expect([response.status, response.body.code]).toEqual(expected);
  });

  it("to an unknown route gets not_found", async () => {
    const { status, body } = await request(createTestServer().app).get("/unknown");
    expect([status, body.code]).toEqual([404, "not_found"]);
  });
});

it.each(["/health", "/files/media/clip.mp4", "/admin/sign-in", "/unknown"])(
  "forbids type sniffing at %s",
  async (path) => {
    const { headers } = await request(createTestServer().app).get(path);
    expect(headers["x-content-type-options"]).toBe("nosniff");
  },
);

it("hides the cause of an unexpected failure from the client", async () => {
  const { app, context } = createTestServer();
  context.database.close();
  await request(app)
    .get("/health")
    .expect(500, { code: "internal_error", message: "The server failed to handle the request" });
});

describe("the request log", () => {
  function createLoggingClient() {
    const lines: string[] = [];
    const logger = pino({ base: null, timestamp: false }, { write: (line) => lines.push(line) });
    return { ...createSignInClient({ logger }), lines };
  }

  it("records the method, route, status and error code", async () => {
    const { verifyCode, lines } = createLoggingClient();
    await verifyCode("123456");
    expect(lines.map((line) => JSON.parse(line))).toMatchObject([
      { method: "POST", route: "/auth/verify", status: 400, code: "expired_code", durationMs: expect.any(Number) },
    ]);
  });

  it("holds no token, code, URL, email address or IP address", async () => {
    const { app, receiveCode, verifyCode, refresh, context, lines } = createLoggingClient();
    const code = await receiveCode();
    const { accessToken, refreshToken } = (await verifyCode(code)).body;
    await request(app).get("/media/private-key.mp4?signature=private").auth(accessToken, { type: "bearer" });
    await request(app).post("/auth/verify").type("json").send(`{"email":"${DEFAULT_EMAIL}`);
    context.database.close();
    await refresh(refreshToken).expect(500);

    const sensitiveValues = [code, accessToken, refreshToken, "private", DEFAULT_EMAIL, "127.0.0.1"];

    expect(lines).toHaveLength(6);
    expect(sensitiveValues.filter((value) => lines.join().includes(value))).toEqual([]);
  });
});

it("prints no forwarded address to the console", async () => {
  const printError = vi.spyOn(console, "error");
  onTestFinished(() => printError.mockRestore());
  await createSignInClient({ trustedProxyCount: 1 }).requestCode().set("X-Forwarded-For", "192.0.2.7:5000").expect(204);
  expect(printError).not.toHaveBeenCalled();
});
