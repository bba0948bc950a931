import { readdirSync } from "node:fs";
import request from "supertest";
import { expect, it } from "vitest";
import { createTemporaryDirectory } from "../src/testing/createTemporaryDirectory";
import { spawnEntryPoint } from "../src/testing/spawnEntryPoint";

const ARGS = ["dev/main.ts", "--localhost", "--in-memory", "--port", "0"];
const LISTENING_LINE = /^OnLevel API listening on (http:\/\/127\.0\.0\.1:\d+)$/m;

it("signs a printed test login in with the printed code, and serves sample data", async () => {
  const { waitForOutput } = spawnEntryPoint(ARGS);
  const client = request(await waitForOutput(LISTENING_LINE));
  const email = await waitForOutput(/(\S+@example\.com)/);
  await client.post("/auth/request-code").send({ email });
  const code = await waitForOutput(/code is (\d{6})/);
  const session = await client.post("/auth/verify").send({ email, code }).expect(200);

  const { body } = await client.get("/catalogue").auth(session.body.accessToken, { type: "bearer" });

  expect(body.items.length).toBeGreaterThan(0);
});

it("deletes its temporary data on Ctrl-C", async () => {
  const temporaryRoot = createTemporaryDirectory();
  const listDataDirectories = () => readdirSync(temporaryRoot).filter((name) => name.startsWith("onlevel-dev-"));
  const { waitForOutput, sendSignal, result } = spawnEntryPoint(ARGS, { TMPDIR: temporaryRoot });
  await waitForOutput(LISTENING_LINE);
  expect(listDataDirectories()).toHaveLength(1);

  sendSignal("SIGINT");

  expect((await result).exitCode).toBe(0);
  expect(listDataDirectories()).toEqual([]);
});
