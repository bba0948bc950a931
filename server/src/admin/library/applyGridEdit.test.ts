import fc from "fast-check";
import { expect, test } from "vitest";
import { applyGridEdit, gridEditSchema } from "./applyGridEdit";
import { itemValuesSchema, MAX_ROW_COUNTS, type ItemValues } from "./itemValues";

const FORM = itemValuesSchema.parse({
  type: "chart",
  steps: [{ caption: "Start", pictureKey: "key" }, { caption: "Inter" }],
  nextExits: ["A", "B"],
  chartRows: [{ name: "H", cells: ["H to A", "H to B"] }],
});

const applyEdits = (...edits: string[]): ItemValues =>
  edits.reduce((values, edit) => applyGridEdit(values, gridEditSchema.parse(edit)), FORM);

test.each([
  ["add:steps:0", ["Start", "Inter", ""]],
  ["remove:steps:0", ["Inter"]],
  ["moveBack:steps:1", ["Inter", "Start"]],
  ["moveBack:steps:0", ["Start", "Inter"]],
  ["moveForward:steps:0", ["Inter", "Start"]],
  ["remove:steps:9", ["Start", "Inter"]],
])("%s gives the steps %j", (edit, expected) => {
  expect(applyEdits(edit).steps.map(({ caption }) => caption)).toEqual(expected);
});

test("clearing a picture keeps its step", () => {
  expect(applyEdits("clearPicture:steps:0").steps[0]).toMatchObject({ caption: "Start", pictureKey: "" });
});

test("adds no step beyond the limit", () => {
  expect(applyEdits(...Array(20).fill("add:steps:0")).steps).toHaveLength(MAX_ROW_COUNTS.steps);
});

test("after any edits each cell is still under its own row and column", () => {
  const edit = fc
    .tuple(
      fc.constantFrom("add", "remove", "moveBack", "moveForward"),
      fc.constantFrom("chartRows", "nextExits"),
      fc.nat(3),
    )
    .map((parts) => parts.join(":"));
  const property = fc.property(fc.array(edit), (edits) => {
    const { chartRows, nextExits } = applyEdits(...edits);
    for (const { name, cells } of chartRows) {
      expect(cells).toEqual(nextExits.map((nextExit) => (name && nextExit ? `${name} to ${nextExit}` : "")));
    }
  });
  fc.assert(property, { seed: 20270110, numRuns: 500 });
});
