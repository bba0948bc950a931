import fc from "fast-check";
import { expect, it } from "vitest";
import { ApplicationError } from "../../errors";
import { parseCsvTable } from "./parseCsvTable";

const COLUMNS = { required: ["file", "title"], optional: ["tags"] };

it("numbers rows as the spreadsheet does, past a title, blank rows and a cell with a line break", () => {
  const { rows } = parseCsvTable('Our videos;;\n\nFile;TITLE\na.md;"Two\nlines"\n;\nb.md;B\n', COLUMNS);
  expect(rows.map(({ rowNumber, cells }) => [rowNumber, cells.title])).toEqual([
    [4, "Two lines"],
    [6, "B"],
  ]);
});

it("keeps a quotation mark inside an unquoted cell", () => {
  expect(parseCsvTable('file,title\na.md,The "Donut" grip', COLUMNS).rows[0]?.cells.title).toBe('The "Donut" grip');
});

it("marks a row whose unquoted comma shifted its cells", () => {
  expect(parseCsvTable("file,title\na.md,Grips, part 2", COLUMNS).rows[0]?.error).toContain("more cells");
});

it("does not count trailing blank rows toward the row limit", () => {
  expect(parseCsvTable(`file,title\na.md,A\n${",\n".repeat(100_000)}`, COLUMNS).rows).toHaveLength(1);
});

it("lists the columns that it ignores", () => {
  expect(parseCsvTable("file,title,tgas,,\n", COLUMNS).ignoredColumns).toEqual(["tgas"]);
});

it.each([
  ["file,name\na.md,A", "missing: title"],
  ["", "missing: file, title"],
  ["file,title,Title\n", '"title" appears twice'],
  ['file,title\na.md,A\nb.md,"B\nc.md,C', "row 3: a quotation mark is never closed"],
])("refuses %j", (text, expectedMessage) => {
  expect(() => parseCsvTable(text, COLUMNS)).toThrow(expectedMessage);
});

it("reads the same cells whatever the delimiter, column order, header case, title row and blank rows", () => {
  const cellArbitrary = fc.string({ unit: fc.constantFrom(...'ab,;"é=🪂'), minLength: 1 });
  const rowsArbitrary = fc.array(fc.record({ file: cellArbitrary, title: cellArbitrary, tags: cellArbitrary }));
  const layoutArbitrary = fc.record({
    delimiter: fc.constantFrom(",", ";", "\t"),
    names: fc.shuffledSubarray(["file", "title", "tags"] as const, { minLength: 3 }),
    isUpperCase: fc.boolean(),
    titleRow: fc.constantFrom("", "Videos, 2027; final\n", "sep=;\n"),
    rowSeparator: fc.constantFrom("\n", "\n\n"),
  });
  fc.assert(
    fc.property(rowsArbitrary, layoutArbitrary, (rows, { delimiter, names, isUpperCase, titleRow, rowSeparator }) => {
      const quoteCell = (cell: string) =>
        cell.includes(delimiter) || cell.includes('"') ? `"${cell.replaceAll('"', '""')}"` : cell;
      const header = names.map((name) => (isUpperCase ? name.toUpperCase() : name));
      const records = [header, ...rows.map((row) => names.map((name) => quoteCell(row[name])))];
      const text = titleRow + records.map((record) => record.join(delimiter)).join(rowSeparator);
      expect(parseCsvTable(text, COLUMNS).rows.map(({ cells }) => cells)).toEqual(rows);
    }),
    { seed: 1, numRuns: 500 },
  );
});

it("answers any text with a table or an ApplicationError", () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom("file,title\n", "a", ",", ";", '"', " ", "\n", "\t") });
  fc.assert(
    fc.property(textArbitrary, (text) => {
      try {
        return Array.isArray(parseCsvTable(text, COLUMNS).rows);
      } catch (error) {
        return error instanceof ApplicationError;
      }
    }),
    { seed: 1, numRuns: 1000 },
  );
});
