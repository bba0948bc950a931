import type { ServerContext } from "../../composition/ServerContext";
import { getStatement } from "../../db/getStatement";
import { parseInput } from "../../http/parseInput";
import { createRevision } from "../catalogue/revisions";
import { divePoolSchema, type DivePool } from "./schemas";

/** Replaces all formations and classes. Returns false, and creates no revision, if they are unchanged. */
export function saveDivePool(context: ServerContext, divePool: DivePool): boolean {
  const { database } = context;
  const poolJson = JSON.stringify(parseInput(divePoolSchema, divePool, "divePool"));

  const replaceChangedPool = database.transaction(() => {
    if (getStatement(database, "SELECT 1 FROM dive_pool WHERE pool_json = ?").get(poolJson)) return false;
    getStatement(database, "REPLACE INTO dive_pool (id, revision_number, pool_json) VALUES (1, ?, ?)").run(
      createRevision(context),
      poolJson,
    );
    return true;
  });
  return replaceChangedPool.immediate();
}

/** Returns the stored pool, or an empty one if none was saved after `afterRevisionNumber`. */
export function getDivePool({ database }: ServerContext, afterRevisionNumber = 0): DivePool {
  const row = getStatement<{ poolJson: string }>(
    database,
    "SELECT pool_json AS poolJson FROM dive_pool WHERE revision_number > ?",
  ).get(afterRevisionNumber);
  return row ? (JSON.parse(row.poolJson) as DivePool) : { formations: [], classes: [] };
}
