import { readFileSync } from "node:fs";
import { join } from "node:path";
import type { Database } from "better-sqlite3";
import { millisecondsInDay } from "date-fns/constants";
import request from "supertest";
import { expect, it, onTestFinished } from "vitest";
import { openDataDirectory } from "../../db/openDataDirectory";
import { createAskClient, createTestPicture, listFiles } from "../../testing/createAskClient";
import { createTemporaryDirectory } from "../../testing/createTemporaryDirectory";
import { createTestServer, type TestServer } from "../../testing/createTestServer";
import { createAccessToken } from "../auth/accessTokens";
import { sendSignInCode } from "../auth/sendSignInCode";
import { createSession } from "../auth/sessions";
import { grantPlan } from "../entitlement/planGrants";
import { recordPurchase } from "../entitlement/recordPurchase";
import { replyAsCoach } from "../questions/replyAsCoach";

const EMAIL = "leaving@example.com";

/** A user with something in every table that holds users' data. */
async function createActiveUser(server: TestServer, email: string) {
  const { context } = server;
  const client = await createAskClient(server, email);
  await sendSignInCode(context, { email, purpose: "app" });
  await sendSignInCode(context, { email, purpose: "console" });
  const { refreshToken } = await createSession(context, email);
  grantPlan(context, { userId: client.user.id, plan: "four_way", dayCount: 30 });
  const purchase = { id: email, plan: "eight_way", expiresAt: new Date("2028-01-01"), isRevoked: false } as const;
  const purchaseVerifier = { verifyPurchase: async () => purchase };
  await recordPurchase({ ...context, purchaseVerifier }, { userId: client.user.id, proof: `Proof of ${email}` });
  const { id } = await client.createQuestion({ subject: email }, await createTestPicture().jpeg().toBuffer());
  await replyAsCoach(context, { questionId: id, body: `Reply to ${email}` });
  await client.postFollowUp(id).expect(200);
  return { ...client, refreshToken, deleteAccount: () => request(server.app).delete("/me").set(client.headers) };
}

function readEveryTable(database: Database) {
  const sql = "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite_%'";
  const tableNames = database.prepare<[], string>(sql).pluck().all();
  return Object.fromEntries(tableNames.map((name) => [name, database.prepare(`SELECT * FROM "${name}"`).all()]));
}

it("leaves every table and file as it was before the user signed up", async () => {
  const server = createTestServer();
  const readState = () => [readEveryTable(server.context.database), listFiles(server.context.dataDirectory)];
  await createActiveUser(server, "staying@example.com");
  const expectedState = readState();
  await (await createActiveUser(server, EMAIL)).deleteAccount().expect(204);
  expect(readState()).toEqual(expectedState);
});

it("has a cascading foreign key on every user_id column", () => {
  const sql = `
    SELECT tables.name FROM sqlite_schema AS tables, pragma_table_info(tables.name) AS columns
    WHERE tables.type = 'table' AND columns.name LIKE '%user_id' AND NOT EXISTS (
      SELECT 1 FROM pragma_foreign_key_list(tables.name) WHERE "from" = columns.name AND on_delete = 'CASCADE')`;
  expect(createTestServer().context.database.prepare(sql).all()).toEqual([]);
});

it("leaves the user's id and address in no byte of the data directory", async () => {
  const dataDirectory = createTemporaryDirectory();
  const database = openDataDirectory(dataDirectory);
  onTestFinished(() => void database.close());
  const { user, deleteAccount } = await createActiveUser(createTestServer({ database, dataDirectory }), EMAIL);
  const findTraces = () =>
    listFiles(dataDirectory).filter((path) =>
      [EMAIL, user.id].some((text) => readFileSync(join(dataDirectory, path)).includes(text)),
    );
  expect(findTraces()).not.toEqual([]);
  await deleteAccount().expect(204);
  expect(findTraces()).toEqual([]);
});

it("stops the user's tokens at once", async () => {
  const server = createTestServer();
  const { deleteAccount, get, refreshToken } = await createActiveUser(server, EMAIL);
  await deleteAccount().expect(204);
  expect((await get("/questions")).status).toBe(401);
  expect((await request(server.app).post("/auth/refresh").send({ refreshToken })).status).toBe(401);
});

it("confirms a retry after the access token has expired", async () => {
  const server = createTestServer();
  const { deleteAccount } = await createActiveUser(server, EMAIL);
  await deleteAccount().expect(204);
  server.advanceClock(millisecondsInDay);
  expect((await deleteAccount()).status).toBe(204);
});

it("keeps a later account with the same address when the old request is retried", async () => {
  const server = createTestServer();
  const { deleteAccount } = await createActiveUser(server, EMAIL);
  await deleteAccount().expect(204);
  const laterUser = await createAskClient(server, EMAIL);
  await deleteAccount().expect(204);
  expect((await laterUser.get("/me")).status).toBe(200);
});

it("refuses an existing user's expired token", async () => {
  const server = createTestServer();
  const { deleteAccount } = await createActiveUser(server, EMAIL);
  server.advanceClock(millisecondsInDay);
  expect((await deleteAccount()).status).toBe(401);
});

it("refuses a token that another secret signed", async () => {
  const { app, context } = createTestServer();
  const accessToken = await createAccessToken({ ...context, authSecret: "another-secret" }, "unknown");
  expect((await request(app).delete("/me").auth(accessToken, { type: "bearer" })).status).toBe(401);
});

it("reports a deletion to a phone that has no session", async () => {
  const server = createTestServer();
  const { user, deleteAccount } = await createActiveUser(server, EMAIL);
  const fetchStatus = async () => (await request(server.app).get(`/account-deletions/${user.id}`)).body;
  expect(await fetchStatus()).toEqual({ isDeleted: false });
  await deleteAccount().expect(204);
  expect(await fetchStatus()).toEqual({ isDeleted: true });
});
