import fc from "fast-check";
import { expect, it } from "vitest";
import { parseItemRow } from "./parseItemRow";

function parseCells(cells: Record<string, string>) {
  const optionalCells = { id: "", level: "", formations: "", tags: "", free: "" };
  return parseItemRow({ file: "a.md", title: "A", discipline: "4way", section: "basics", ...optionalCells, ...cells });
}

it("makes an item paid and for all levels by default", () => {
  expect(parseCells({}).metadata).toMatchObject({ free: false, level: "all", tags: [], formationCodes: [] });
});

it.each([
  [{ discipline: "4-way" }, { discipline: "4way" }],
  [{ discipline: "8 – Way" }, { discipline: "8way" }],
  [{ section: "Block" }, { section: "blocks" }],
  [{ section: "Ｅｘｉｔｓ." }, { section: "exits" }],
  [{ level: "All levels" }, { level: "all" }],
  [{ free: "TRUE" }, { free: true }],
  [{ free: "Yes" }, { free: true }],
  [{ free: "FALSCH" }, { free: false }],
  [{ formations: "a-13, 05;a" }, { formationCodes: ["A", "13", "5"] }],
  [{ formations: "20.0" }, { formationCodes: ["20"] }],
  [{ tags: "Donut, side body; Donut" }, { tags: ["Donut", "side body"] }],
])("reads %j", (cells, expected) => {
  expect(parseCells(cells).metadata).toMatchObject(expected);
});

it.each([
  [{ discipline: "16way" }, 'discipline: must be one of 4way, 8way; received "16way"'],
  [{ free: "maybe" }, "free: must be one of yes, no"],
  [{ formations: "A I" }, '"I" is not a formation code'],
  [{ formations: "1/2/21" }, "is not a formation code"],
  [{ formations: "13-May" }, '"MAY" is not a formation code'],
  [{ title: "", section: "" }, /title: must not be empty; section: must be/],
])("refuses %j", (cells, expectedMessage) => {
  expect(() => parseCells(cells)).toThrow(expectedMessage);
});

it("gives every spelling of a path the same identity", () => {
  expect(parseCells({ file: ".\\exits\\star\\" }).itemId).toBe(parseCells({ file: "exits/star" }).itemId);
});

it.each(["7", "007", "7.0"])("reads the id %s as 7", (id) => {
  expect(parseCells({ id }).itemId).toBe("7");
});

it("gives any id an item id that is safe in a URL and a file name", () => {
  fc.assert(
    fc.property(fc.string({ unit: "grapheme" }), (id) => /^[a-z0-9][\w-]*$/i.test(parseCells({ id }).itemId)),
    { seed: 1 },
  );
});
