import BetterSqlite3 from "better-sqlite3";
import { expect, it } from "vitest";
import { deleteAccount } from "../features/account/deleteAccount";
import { revokeSession } from "../features/auth/sessions";
import { listInbox } from "../features/questions/inboxQueries";
import { replyAsCoach } from "../features/questions/replyAsCoach";
import { createAskClient, createTestPicture } from "../testing/createAskClient";
import { createSignInClient, DEFAULT_EMAIL } from "../testing/createSignInClient";
import { applyMigrations } from "./applyMigrations";

/** The tables that grow with the number of users. Without ANALYZE, SQLite plans the same at any size. */
const USER_TABLES = ["users", "sign_in_codes", "refresh_tokens", "plan_grants", "purchases", "questions", "replies"];

/** Returns each statement that one athlete causes from sign-in to deletion, with its query plan. */
async function collectQueryPlans() {
  const statements = new Set<string>();
  const database = new BetterSqlite3(":memory:", { verbose: (sql) => statements.add(String(sql)) });
  applyMigrations(database);
  statements.clear();

  const server = createSignInClient({ database });
  const { refreshToken, user } = await server.startSession();
  await server.refresh(refreshToken).expect(200);
  const client = await createAskClient(server, DEFAULT_EMAIL);
  const { id, photoKey } = await client.createQuestion({}, await createTestPicture().jpeg().toBuffer());
  await replyAsCoach(server.context, { questionId: id, body: "Stay on level." });
  await client.postFollowUp(id).expect(200);
  for (const path of ["/catalogue", "/entitlement", "/questions", `/questions/${id}/replies`, `/media/${photoKey}`]) {
    await client.get(path).expect(200);
  }
  listInbox(server.context);
  revokeSession(server.context, refreshToken);
  deleteAccount(server.context, user);

  return [...statements].flatMap((sql) => {
    const steps = database.prepare<[], { detail: string }>(`EXPLAIN QUERY PLAN ${sql}`).all();
    return steps.map(({ detail }) => ({ sql, detail }));
  });
}

it("reads every table of users' data through an index", async () => {
  const steps = await collectQueryPlans();
  const listSteps = (operation: string, table: string) =>
    steps.filter(({ detail }) => new RegExp(`^${operation} ${table}\\b`).test(detail));

  expect(USER_TABLES.flatMap((table) => listSteps("SCAN", table))).toEqual([]);
  expect(USER_TABLES.filter((table) => listSteps("SEARCH", table).length === 0)).toEqual([]);
});
