import type { ServerContext } from "../../composition/ServerContext";
import { getStatement } from "../../db/getStatement";

export interface StoredSignInCode {
  id: number;
  codeHash: Buffer;
  failedAttemptCount: number;
  createdAt: string;
}

/** Newest first. */
export function listSignInCodes({ database }: ServerContext, recipientHash: Buffer): StoredSignInCode[] {
  return getStatement<StoredSignInCode>(
    database,
    `SELECT id, code_hash AS codeHash, failed_attempt_count AS failedAttemptCount, created_at AS createdAt
     FROM sign_in_codes WHERE recipient_hash = ? ORDER BY id DESC`,
  ).all(recipientHash);
}

/** Returns the new row's id. */
export function insertSignInCode(context: ServerContext, recipientHash: Buffer, codeHash: Buffer): number {
  const { lastInsertRowid } = getStatement(
    context.database,
    "INSERT INTO sign_in_codes (recipient_hash, code_hash, created_at) VALUES (?, ?, ?)",
  ).run(recipientHash, codeHash, context.getCurrentTime().toISOString());
  return Number(lastInsertRowid);
}

export function recordFailedAttempt({ database }: ServerContext, codeId: number): void {
  const sql = "UPDATE sign_in_codes SET failed_attempt_count = failed_attempt_count + 1 WHERE id = ?";
  getStatement(database, sql).run(codeId);
}

export function deleteSignInCode({ database }: ServerContext, codeId: number): void {
  getStatement(database, "DELETE FROM sign_in_codes WHERE id = ?").run(codeId);
}

export function deleteRecipientCodes({ database }: ServerContext, recipientHash: Buffer): void {
  getStatement(database, "DELETE FROM sign_in_codes WHERE recipient_hash = ?").run(recipientHash);
}

export function deleteCodesCreatedBefore({ database }: ServerContext, cutoff: Date): void {
  getStatement(database, "DELETE FROM sign_in_codes WHERE created_at < ?").run(cutoff.toISOString());
}
