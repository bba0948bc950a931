import { ApplicationError } from "../../errors";
import { MEBIBYTE } from "../transcoding/assertSizeWithinLimit";
import { parseCsvTable, type CsvTable } from "./parseCsvTable";
import { ITEM_COLUMNS } from "./parseItemRow";
import { readTextFile } from "./readTextFile";
import { resolveImportFile } from "./resolveImportPath";
import { withFileName } from "./withFileName";

const ITEMS_FILE_NAME = "items.csv";
const MAX_SIZE_BYTES = 5 * MEBIBYTE;
const MAX_ROW_COUNT = 10_000;

export async function readItemsTable(rootDirectory: string): Promise<CsvTable> {
  const { path } = await resolveImportFile(rootDirectory, ITEMS_FILE_NAME);
  return withFileName(ITEMS_FILE_NAME, async () => {
    const table = parseCsvTable(await readTextFile(path, MAX_SIZE_BYTES), ITEM_COLUMNS);
    if (table.rows.length <= MAX_ROW_COUNT) return table;
    const message = `the file has ${table.rows.length} rows; the limit is ${MAX_ROW_COUNT}`;
    throw new ApplicationError("payload_too_large", message);
  });
}
