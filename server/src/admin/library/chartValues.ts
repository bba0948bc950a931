import { parse } from "csv-parse/sync";
import { MAX_ROW_COUNTS, type ItemValues } from "./itemValues";

type ChartValues = Pick<ItemValues, "nextExits" | "chartRows">;

/** Leaves out rows and columns without any text. A chart with no text at all is kept, to show its errors in. */
export function removeBlankChartLines({ nextExits, chartRows }: ChartValues): ChartValues {
  const filledRows = chartRows.filter(({ name, cells }) => name !== "" || cells.some(Boolean));
  const filledColumnIndexes = [...nextExits.keys()].filter(
    (index) => nextExits[index] !== "" || filledRows.some(({ cells }) => cells[index]),
  );
  if (filledRows.length === 0 || filledColumnIndexes.length === 0) return { nextExits, chartRows };
  const selectColumns = (texts: string[]): string[] => filledColumnIndexes.map((index) => texts[index] ?? "");
  return {
    nextExits: selectColumns(nextExits),
    chartRows: filledRows.map(({ name, cells }) => ({ name, cells: selectColumns(cells) })),
  };
}

function parseTabSeparatedRows(text: string): string[][] | undefined {
  try {
    return parse(text, { delimiter: "\t", relax_column_count: true, relax_quotes: true });
  } catch {
    return undefined;
  }
}

/**
 * Reads cells copied from a spreadsheet: next exits in the first row, after its corner cell, and entering exits in the
 * first column. Returns undefined unless the text is such a table within `MAX_ROW_COUNTS`.
 */
export function parsePastedChart(text: string): ChartValues | undefined {
  const rows = (parseTabSeparatedRows(text.replace(/\r\n?/g, "\n")) ?? [])
    .map((row) => row.map((cell) => cell.trim()))
    .filter((row) => row.some(Boolean));
  const columnCount = rows.reduce((count, row) => Math.max(count, row.findLastIndex(Boolean)), 0);
  if (rows.length < 2 || rows.length - 1 > MAX_ROW_COUNTS.chartRows) return undefined;
  if (columnCount < 1 || columnCount > MAX_ROW_COUNTS.nextExits) return undefined;

  const readCells = (row: string[] = []): string[] =>
    Array.from({ length: columnCount }, (_, index) => row[index + 1] ?? "");
  return {
    nextExits: readCells(rows[0]),
    chartRows: rows.slice(1).map((row) => ({ name: row[0] ?? "", cells: readCells(row) })),
  };
}
