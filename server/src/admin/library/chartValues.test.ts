import fc from "fast-check";
import { expect, test } from "vitest";
import { parsePastedChart, removeBlankChartLines } from "./chartValues";

test("a copied chart reads back as it was, whatever its corner cell and line ends", () => {
  const nameArbitrary = fc.stringMatching(/^[A-Z0-9]([a-z ,;°]{0,8}[a-z])?$/);
  const cellArbitrary = fc.oneof(fc.constant(""), nameArbitrary);
  const chartArbitrary = fc.array(nameArbitrary, { minLength: 1 }).chain((nextExits) => {
    const cells = fc.array(cellArbitrary, { minLength: nextExits.length, maxLength: nextExits.length });
    const chartRows = fc.array(fc.record({ name: nameArbitrary, cells }), { minLength: 1 });
    return fc.record({ nextExits: fc.constant(nextExits), chartRows });
  });

  const property = fc.property(
    chartArbitrary,
    cellArbitrary,
    fc.constantFrom("\n", "\r\n"),
    (chart, corner, lineEnd) => {
      const rows = [[corner, ...chart.nextExits], ...chart.chartRows.map(({ name, cells }) => [name, ...cells])];
      expect(parsePastedChart(rows.map((row) => row.join("\t") + lineEnd).join(""))).toEqual(chart);
    },
  );
  fc.assert(property, { seed: 1 });
});

test("a cell with a line break is one cell", () => {
  expect(parsePastedChart('\tB\nA\t"Regrip\nlate"')?.chartRows).toEqual([{ name: "A", cells: ["Regrip\nlate"] }]);
});

test.each([
  ["nothing", ""],
  ["one row", "\tA\tB"],
  ["text without tabs", "A B\nC D"],
  ["an unclosed quotation mark", '\tB\nA\t"Regrip'],
  ["41 rows", `\tB${"\nA\tDirect".repeat(41)}`],
  ["41 columns", `${"\tB".repeat(41)}\nA\tDirect`],
])("refuses %s", (_description, text) => {
  expect(parsePastedChart(text)).toBeUndefined();
});

test("blank rows and columns are left out", () => {
  const chartRows = [
    { name: "", cells: ["", ""] },
    { name: "A", cells: ["", "Direct"] },
  ];
  expect(removeBlankChartLines({ nextExits: ["", "B"], chartRows })).toEqual({
    nextExits: ["B"],
    chartRows: [{ name: "A", cells: ["Direct"] }],
  });
});

test("a row and a column with text but no name are kept", () => {
  const chart = { nextExits: [""], chartRows: [{ name: "", cells: ["Direct"] }] };
  expect(removeBlankChartLines(chart)).toEqual(chart);
});
