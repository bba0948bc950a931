import { CsvError, parse, type Options } from "csv-parse/sync";
import { ApplicationError } from "../../errors";

const DELIMITERS = [",", ";", "\t"];
const MAX_HEADER_ROW_NUMBER = 20;
const MAX_ROW_COUNT = 10_000;
const PARSE_OPTIONS: Options = { relax_column_count: true, relax_quotes: true, ltrim: true };

export interface CsvColumns {
  required: readonly string[];
  optional: readonly string[];
}

export interface CsvRow {
  /** The number that a spreadsheet shows beside the row. */
  rowNumber: number;
  /** Every known column; a missing one is the empty string. */
  cells: Record<string, string>;
  /** Set when the cells cannot be trusted to be in their columns. */
  error: string | null;
}

export interface CsvTable {
  rows: CsvRow[];
  ignoredColumns: string[];
}

/** Drops zero-width spaces and collapses whitespace, non-breaking spaces and line breaks included. */
function normalizeCell(cell: string): string {
  return cell.replaceAll("\u200b", "").replace(/\s+/g, " ").trim();
}

function findHeader(text: string, required: readonly string[]): { delimiter: string; index: number; names: string[] } {
  const candidates = DELIMITERS.flatMap((delimiter) =>
    parse(text, { ...PARSE_OPTIONS, delimiter, to: MAX_HEADER_ROW_NUMBER, skip_records_with_error: true }).map(
      (record, index) => {
        const names = record.map((cell) => normalizeCell(cell).toLowerCase());
        return { delimiter, index, names, missingNames: required.filter((name) => !names.includes(name)) };
      },
    ),
  );
  const [header] = candidates.sort((left, right) => left.missingNames.length - right.missingNames.length);
  if (header?.missingNames.length === 0) return header;
  throw new ApplicationError(
    "invalid_request",
    `no header row has the columns ${required.join(", ")}; missing: ${(header?.missingNames ?? required).join(", ")}`,
  );
}

/** Excel writes a blank row for every row that was ever formatted, which can be a million. */
function removeTrailingBlankRows(text: string): string {
  const lines = text.split("\n");
  return lines.slice(0, lines.findLastIndex((line) => /[^\s,;]/.test(line)) + 1).join("\n");
}

function parseRecords(text: string, delimiter: string, maxRecordCount: number): string[][] {
  try {
    return parse(text, { ...PARSE_OPTIONS, delimiter, to: maxRecordCount }).map((record) => record.map(normalizeCell));
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const cause = error.code === "CSV_QUOTE_NOT_CLOSED" ? "a quotation mark is never closed" : error.message;
    throw new ApplicationError("invalid_request", `row ${Number(error.records) + 1}: ${cause}`);
  }
}

/** Reads a table as spreadsheets save it, detecting the delimiter and skipping title rows and blank rows. */
export function parseCsvTable(text: string, { required, optional }: CsvColumns): CsvTable {
  const { delimiter, index: headerIndex, names } = findHeader(text, required);
  const knownNames = [...required, ...optional];
  const repeatedName = knownNames.find((name) => names.indexOf(name) !== names.lastIndexOf(name));
  if (repeatedName) throw new ApplicationError("invalid_request", `the column "${repeatedName}" appears twice`);

  const maxRowNumber = headerIndex + 1 + MAX_ROW_COUNT;
  const records = parseRecords(removeTrailingBlankRows(text), delimiter, maxRowNumber + 1);
  if (records.length > maxRowNumber) {
    throw new ApplicationError("payload_too_large", `the file has too many rows; the limit is ${MAX_ROW_COUNT}`);
  }

  const rows = records.flatMap((record, index) => {
    const isRepeatedHeader = required.every((name) => record[names.indexOf(name)]?.toLowerCase() === name);
    if (index <= headerIndex || isRepeatedHeader || record.every((cell) => cell === "")) return [];
    const cells = Object.fromEntries(knownNames.map((name) => [name, record[names.indexOf(name)] ?? ""]));
    const error = record.slice(names.length).some((cell) => cell !== "")
      ? `the row has more cells than the header; put quotation marks around text that contains "${delimiter}"`
      : null;
    return [{ rowNumber: index + 1, cells, error }];
  });
  return { rows, ignoredColumns: names.filter((name) => name !== "" && !knownNames.includes(name)) };
}
