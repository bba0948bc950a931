import { realpath } from "node:fs/promises";
import type { ServerContext } from "../../composition/ServerContext";
import { ApplicationError } from "../../errors";
import { deleteOrphanFiles } from "../media/deleteOrphanFiles";
import { importDivePool } from "./importDivePool";
import { importItem, type ImportOutcome } from "./importItem";
import type { CsvRow } from "./parseCsvTable";
import { parseItemRow, type ItemRow } from "./parseItemRow";
import { readItemsTable } from "./readItemsTable";

export interface ImportProgress {
  /** The row's position among the `rowCount` item rows, from 0. */
  rowIndex: number;
  rowCount: number;
  /** The row's number in the spreadsheet. */
  rowNumber: number;
  file: string;
  /** The processed part of this row, from 0 to 1. */
  fraction: number;
  /** Set in the row's last event. */
  outcome?: ImportOutcome;
}

export interface ImportOptions {
  onProgress?: (progress: ImportProgress) => void;
  /** Aborting rejects with the signal's reason. Finished rows stay imported. */
  signal?: AbortSignal;
}

export interface ImportReport {
  rows: ({ rowNumber: number; file: string } & ImportOutcome)[];
  /** Null without a `formations.json`. */
  divePool: ImportOutcome | null;
  ignoredColumns: string[];
}

function createFailedOutcome(error: unknown): ImportOutcome {
  return { status: "failed", cause: error instanceof Error ? error.message : String(error) };
}

/** Returns a parser that also refuses a row whose identity an earlier row has. */
function createRowParser(): (row: CsvRow) => ItemRow {
  const rowNumberByItemId = new Map<string, number>();
  return ({ rowNumber, cells, error }) => {
    if (error) throw new ApplicationError("invalid_request", error);
    const itemRow = parseItemRow(cells);
    const firstRowNumber = rowNumberByItemId.get(itemRow.itemId);
    if (firstRowNumber !== undefined) {
      const message = `row ${firstRowNumber} has the same ${cells.id ? "id" : "file"}; give each row its own id`;
      throw new ApplicationError("conflict", message);
    }
    rowNumberByItemId.set(itemRow.itemId, rowNumber);
    return itemRow;
  };
}

/**
 * Imports every row of `directory`'s `items.csv`, each on its own: a failed row is reported and the others are kept.
 * Throws, having changed nothing, if `items.csv` itself cannot be read. Items that it does not list stay as they are.
 */
export async function importContent(
  context: ServerContext,
  directory: string,
  { onProgress, signal }: ImportOptions = {},
): Promise<ImportReport> {
  const rootDirectory = await realpath(directory).catch((error: unknown) => {
    throw new ApplicationError("invalid_request", `directory "${directory}" does not exist`, { cause: error });
  });
  const table = await readItemsTable(rootDirectory);
  await deleteOrphanFiles(context);
  const divePool = await importDivePool(context, rootDirectory).catch(createFailedOutcome);

  const parseRow = createRowParser();
  const rows: ImportReport["rows"] = [];
  for (const [rowIndex, row] of table.rows.entries()) {
    signal?.throwIfAborted();
    const location = { rowNumber: row.rowNumber, file: row.cells.file ?? "" };
    const reportProgress = (fraction: number, outcome?: ImportOutcome): void =>
      onProgress?.({ ...location, rowIndex, rowCount: table.rows.length, fraction, outcome });

    reportProgress(0);
    let outcome: ImportOutcome;
    try {
      outcome = await importItem(context, { rootDirectory, ...parseRow(row) }, { signal, onProgress: reportProgress });
    } catch (error) {
      signal?.throwIfAborted();
      outcome = createFailedOutcome(error);
    }
    reportProgress(1, outcome);
    rows.push({ ...location, ...outcome });
  }
  return { rows, divePool, ignoredColumns: table.ignoredColumns };
}
