import { randomUUID } from "node:crypto";
import request from "supertest";
import { expect, it, onTestFinished } from "vitest";
import { createSession } from "../src/features/auth/sessions";
import { readCode } from "../src/testing/createSignInClient";
import { createTemporaryDirectory } from "../src/testing/createTemporaryDirectory";
import { createProductionEnvironment, spawnEntryPoint } from "../src/testing/spawnEntryPoint";
import { startSmtpServer } from "../src/testing/startSmtpServer";
import { startDevServer } from "./startDevServer";

const EMAIL = "sam@example.com";

async function connectToDevServer(dataDirectory?: string) {
  const { url, context, close } = await startDevServer({ dataDirectory });
  let closing: Promise<void> | undefined;
  const closeOnce = () => (closing ??= close());
  onTestFinished(closeOnce);
  const client = request.agent(url).auth((await createSession(context, EMAIL)).accessToken, { type: "bearer" });
  return {
    client,
    close: closeOnce,
    fetchEntitlement: async () => (await client.get("/entitlement")).body,
    buyPlan: async (isPending = false): Promise<string> =>
      (await client.post("/fake-store/purchases").send({ accountId: randomUUID(), plan: "four_way", isPending })).body
        .proof,
  };
}

it.each([
  ["renew", { plan: "four_way", active: true }],
  ["expire", { plan: "four_way", active: false }],
  ["refund", { plan: "none", active: false }],
])("changes the server's answer on %s", async (action, expected) => {
  const { client, buyPlan, fetchEntitlement } = await connectToDevServer();
  const proof = await buyPlan();
  const { body: original } = await client.post("/purchases").send({ proof }).expect(200);

  await client.post(`/fake-store/purchases/${proof}/${action}`).expect(200);

  const entitlement = await fetchEntitlement();
  expect(entitlement).toMatchObject(expected);
  expect(entitlement.expiresAt).not.toBe(original.expiresAt);
});

it("does not verify a pending purchase", async () => {
  const { client, buyPlan } = await connectToDevServer();
  const response = await client.post("/purchases").send({ proof: await buyPlan(true) });
  expect(response.body.code).toBe("invalid_purchase");
});

it("keeps a purchase in a data directory through a restart", async () => {
  const dataDirectory = createTemporaryDirectory();
  const firstRun = await connectToDevServer(dataDirectory);
  await firstRun.client.post("/purchases").send({ proof: await firstRun.buyPlan() });
  await firstRun.close();

  const secondRun = await connectToDevServer(dataDirectory);

  expect((await secondRun.fetchEntitlement()).active).toBe(true);
});

it("issues a proof that the production server rejects", async () => {
  const proof = await (await connectToDevServer()).buyPlan();
  const { url: smtpUrl, inbox } = await startSmtpServer();
  const serverProcess = spawnEntryPoint(["src/main.ts"], createProductionEnvironment(smtpUrl));
  const client = request.agent(`http://127.0.0.1:${await serverProcess.waitForOutput(/"port":(\d+),/)}`);
  await client.post("/auth/request-code").send({ email: EMAIL });
  const session = await client.post("/auth/verify").send({ email: EMAIL, code: readCode(inbox.at(-1)?.text) });
  client.auth(session.body.accessToken, { type: "bearer" });

  const response = await client.post("/purchases").send({ proof });

  expect(response).toMatchObject({ status: 400, body: { code: "invalid_purchase" } });
  expect((await client.get("/entitlement")).body.active).toBe(false);
  expect((await client.get("/fake-store/purchases")).status).toBe(404);
});
