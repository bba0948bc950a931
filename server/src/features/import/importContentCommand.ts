import type { ServerContext } from "../../composition/ServerContext";
import { ApplicationError } from "../../errors";
import { importContent, type ImportProgress, type ImportReport } from "./importContent";
import { DIVE_POOL_FILE_NAME } from "./importDivePool";

const STATUSES = ["created", "updated", "unchanged", "skipped", "failed"] as const;
const STOP_SIGNALS = ["SIGINT", "SIGTERM"];
const INTERRUPTED_EXIT_CODE = 130;
const ERASE_LINE = "\r\x1b[K";

/** Prints one line per changed row. On a terminal, the row in progress also shows its percentage. */
function printProgress({ rowIndex, rowCount, file, fraction, outcome }: ImportProgress): void {
  const position = `[${rowIndex + 1}/${rowCount}]`;
  if (process.stdout.isTTY) {
    const line = outcome ? "" : `${position} ${Math.floor(fraction * 100)}% ${file}`;
    process.stdout.write(ERASE_LINE + line.slice(0, process.stdout.columns - 1));
  }
  if (outcome && outcome.status !== "unchanged") console.log(`${position} ${outcome.status} ${file}`);
}

function printReport({ rows, divePool, ignoredColumns }: ImportReport): void {
  if (ignoredColumns.length > 0) console.error(`Ignored columns: ${ignoredColumns.join(", ")}`);
  if (divePool?.status === "failed") console.error(`${DIVE_POOL_FILE_NAME} failed: ${divePool.cause}`);
  else if (divePool) console.log(`${DIVE_POOL_FILE_NAME} ${divePool.status}`);
  for (const row of rows) {
    if ("cause" in row) console.error(`Row ${row.rowNumber} (${row.file}) ${row.status}: ${row.cause}`);
  }
  console.log(STATUSES.map((status) => `${rows.filter((row) => row.status === status).length} ${status}`).join(", "));
}

/** `import-content <directory>`. Returns the exit code, which is 1 if a row or `formations.json` failed. */
export async function runImportContentCommand(context: ServerContext, args: string[]): Promise<number> {
  const [directory] = args;
  if (directory === undefined || args.length > 1) {
    console.error("Usage: import-content <directory>");
    return 1;
  }

  // Aborting, instead of exiting at once, stops ffmpeg and removes its unfinished files.
  const controller = new AbortController();
  const abortImport = (): void => controller.abort();
  for (const signalName of STOP_SIGNALS) process.on(signalName, abortImport);
  try {
    const report = await importContent(context, directory, { onProgress: printProgress, signal: controller.signal });
    printReport(report);
    return [report.divePool, ...report.rows].some((outcome) => outcome?.status === "failed") ? 1 : 0;
  } catch (error) {
    if (controller.signal.aborted) {
      console.error("\nInterrupted. Finished rows are imported; run the command again to continue.");
      return INTERRUPTED_EXIT_CODE;
    }
    if (!(error instanceof ApplicationError)) throw error;
    console.error(error.message);
    return 1;
  } finally {
    for (const signalName of STOP_SIGNALS) process.off(signalName, abortImport);
  }
}
