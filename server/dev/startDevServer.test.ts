import { existsSync } from "node:fs";
import request from "supertest";
import { describe, expect, it, onTestFinished, vi } from "vitest";
import { createTemporaryDirectory } from "../src/testing/createTemporaryDirectory";
import { startDevServer, type DevServerOptions } from "./startDevServer";

const EMAIL = "sam@example.com";

async function startServer(options?: DevServerOptions) {
  const server = await startDevServer(options);
  onTestFinished(server.close);
  return { ...server, client: request(server.url) };
}

describe("the dev server", () => {
  it("signs in with the code that it hands to onEmail", async () => {
    const onEmail = vi.fn();
    const { client } = await startServer({ onEmail });
    await client.post("/auth/request-code").send({ email: EMAIL });

    const code = onEmail.mock.calls[0]![0].text.match(/\d{6}/)[0];

    await client.post("/auth/verify").send({ email: EMAIL, code }).expect(200);
  });

  it("deletes its temporary data directory when it closes", async () => {
    const server = await startDevServer();
    await server.close();
    expect(existsSync(server.context.dataDirectory)).toBe(false);
  });

  it("keeps the secret of a data directory between runs", async () => {
    const dataDirectory = createTemporaryDirectory();
    const firstRun = await startDevServer({ dataDirectory });
    await firstRun.close();

    const secondRun = await startServer({ dataDirectory });

    expect(secondRun.context.authSecret).toBe(firstRun.context.authSecret);
  });

  it("has no test controls on a data directory", async () => {
    const { client } = await startServer({ dataDirectory: createTemporaryDirectory() });
    await client.post("/dev/sessions").send({ email: EMAIL }).expect(404);
  });

  it("names a port that is in use", async () => {
    const port = Number(new URL((await startServer()).url).port);
    await expect(startDevServer({ port })).rejects.toThrow(`Port ${port} is already in use`);
  });
});

describe("the test controls", () => {
  it("list the emails of one recipient", async () => {
    const { client } = await startServer();
    await client.post("/auth/request-code").send({ email: EMAIL });
    await client.post("/auth/request-code").send({ email: "other@example.com" });

    const { body } = await client.get("/dev/emails").query({ to: EMAIL });

    expect(body.emails).toMatchObject([{ to: EMAIL }]);
  });

  it("list the requests since the last reset", async () => {
    const { client } = await startServer();
    await client.get("/me");
    await client.delete("/dev/requests");
    await client.get("/health?probe=1");

    const { body } = await client.get("/dev/requests");

    expect(body).toEqual({ requests: [{ method: "GET", path: "/health" }] });
  });

  it("create a session with a plan", async () => {
    const { client } = await startServer();
    const session = await client.post("/dev/sessions").send({ email: EMAIL, plan: "eight_way" });

    const { body } = await client.get("/entitlement").auth(session.body.accessToken, { type: "bearer" });

    expect(body).toMatchObject({ plan: "eight_way", active: true });
  });

  it("move the clock", async () => {
    const { client } = await startServer();
    const session = await client.post("/dev/sessions").send({ email: EMAIL });

    await client.post("/dev/clock").send({ offsetMs: 16 * 60_000 });

    await client.get("/me").auth(session.body.accessToken, { type: "bearer" }).expect(401);
  });
});
