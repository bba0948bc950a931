import type { ServerContext } from "../../composition/ServerContext";
import { getStatement } from "../../db/getStatement";

/** `email` must already be normalised by `emailSchema`. Returns false if it was already a coach's. */
export function addCoach({ database, getCurrentTime }: ServerContext, email: string): boolean {
  const sql = "INSERT OR IGNORE INTO coaches (email, created_at) VALUES (?, ?)";
  return getStatement(database, sql).run(email, getCurrentTime().toISOString()).changes > 0;
}

/** Also ends the coach's sessions. Returns false if `email` was not a coach's. */
export function removeCoach({ database }: ServerContext, email: string): boolean {
  return getStatement(database, "DELETE FROM coaches WHERE email = ?").run(email).changes > 0;
}

export function isCoach({ database }: ServerContext, email: string): boolean {
  return getStatement(database, "SELECT 1 FROM coaches WHERE email = ?").get(email) !== undefined;
}

export function listCoachEmails({ database }: ServerContext): string[] {
  return getStatement<string>(database, "SELECT email FROM coaches ORDER BY email").pluck().all();
}
