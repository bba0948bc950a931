import type { ServerContext } from "../../composition/ServerContext";
import { getStatement } from "../../db/getStatement";

/** Returns the number of a new revision. Call it inside the transaction that makes the change. */
export function createRevision({ database }: ServerContext): number {
  return Number(getStatement(database, "INSERT INTO catalogue_revisions DEFAULT VALUES").run().lastInsertRowid);
}

export function findRevisionNumber({ database }: ServerContext, revisionId: string): number | undefined {
  return getStatement<{ number: number }>(database, "SELECT number FROM catalogue_revisions WHERE id = ?").get(
    revisionId,
  )?.number;
}
