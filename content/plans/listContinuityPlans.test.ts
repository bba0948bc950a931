import type { Schemas } from "../../src/api/types";
import type { LibraryDocument } from "../library/LibraryItem";
import { loadTestPool } from "../testing/loadTestPool";
import { listContinuityPlans } from "./listContinuityPlans";

const [POINT, OUTSIDE_CENTER, INSIDE_CENTER, TAIL] = [0, 1, 2, 3];

let documents: LibraryDocument[];

beforeAll(async () => {
  documents = listContinuityPlans((await loadTestPool()).formations);
});

function getPlan(blockId: string): Schemas["ContinuityPlan"] {
  return JSON.parse(documents.find(({ item }) => item.id === `${blockId}-plan`)?.text ?? "");
}

function getRows(blockId: string, slot: number) {
  return getPlan(blockId).slots[slot]?.rows ?? [];
}

test("covers 44 blocks on level, and six verticals as advanced", () => {
  const verticals = documents.filter(({ item }) => item.tags.includes("Vertical"));
  expect(documents.length - verticals.length).toBe(44);
  expect(verticals.map(({ item }) => item.level)).toEqual(Array(6).fill("advanced"));
});

test("every plan runs from the first formation to the second through at least two pictures", () => {
  for (const { text } of documents) {
    const progresses = (JSON.parse(text) as Schemas["ContinuityPlan"]).steps.map(
      (step) => step.diagram?.progress ?? -1,
    );
    expect(progresses).toEqual([...new Set(progresses)].sort());
    expect([progresses[0], progresses.at(-1)]).toEqual([0, 1]);
    expect(progresses.length).toBeGreaterThanOrEqual(4);
  }
});

test.each([
  ["4way-block-21", ["Zig Zag", "90° picture", "180° picture", "270° picture", "Marquis"]],
  ["4way-block-14", ["First Bipole", "180° picture", "360° picture", "Second Bipole"]],
  ["4way-block-3", ["Side Flake Opal", "P at 180°", "P at 360°", "Turf"]],
  ["4way-block-5", ["First Opal", "Break", "Half-way", "Second Opal"]],
])("the steps of %s follow its turn", (blockId, expectedCaptions) => {
  expect(getPlan(blockId).steps.map(({ caption }) => caption)).toEqual(expectedCaptions);
});

test("a flyer releases, stays linked and then prepares the close", () => {
  expect(getRows("4way-block-21", OUTSIDE_CENTER).slice(1, -1)).toMatchObject([
    { grips: "Let go of Inside Center. Stay linked to Point.", partner: "Point" },
    { grips: "Stay linked to Point." },
    { grips: "Stay linked to Point. Get ready to take Inside Center." },
  ]);
});

test("a picture gives the degrees so far and where to look", () => {
  expect(getRows("4way-block-21", OUTSIDE_CENTER)[2]?.turn).toMatch(/^180° of 360° left\. Inside Center is .+\.$/);
});

test("a vertical says who goes over and who goes under", () => {
  const turns = [POINT, TAIL].map((slot) => getRows("4way-block-21-vertical", slot)[2]?.turn);
  expect(turns).toEqual([expect.stringContaining("going over"), expect.stringContaining("going under")]);
});

test("the keyer gives the key and the others watch", () => {
  const keys = [INSIDE_CENTER, TAIL].map((slot) => getRows("4way-block-1", slot)[0]?.key);
  expect(keys).toEqual([expect.stringMatching(/^Yours\./), "Watch Inside Center."]);
});

test("a slot switcher names the next slot", () => {
  expect(getRows("4way-block-3", POINT).at(-1)?.turn).toBe("Stop at 540° right. Continue as Outside Center.");
});
