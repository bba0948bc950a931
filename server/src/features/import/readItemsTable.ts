import { MEBIBYTE } from "../transcoding/assertSizeWithinLimit";
import { parseCsvTable, type CsvTable } from "./parseCsvTable";
import { ITEM_COLUMNS } from "./parseItemRow";
import { readTextFile } from "./readTextFile";
import { resolveImportFile } from "./resolveImportPath";
import { withFileName } from "./withFileName";

const ITEMS_FILE_NAME = "items.csv";
const MAX_SIZE_BYTES = 5 * MEBIBYTE;

export async function readItemsTable(rootDirectory: string): Promise<CsvTable> {
  const { path } = await resolveImportFile(rootDirectory, ITEMS_FILE_NAME);
  return withFileName(ITEMS_FILE_NAME, async () =>
    parseCsvTable(await readTextFile(path, MAX_SIZE_BYTES), ITEM_COLUMNS),
  );
}
