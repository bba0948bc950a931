import fc from "fast-check";
import { createTestTimerSession } from "../testing/createTestTimerSession";
import { formatTotal, getRowTitle } from "./labels";
import { listResultRows } from "./listResultRows";
import { calculateTotal, summarizeSplits } from "./scoring";
import { addOmission, deleteTap, removeOmission, toggleBust } from "./sessionEdits";
import type { TimerSession } from "./TimerSession";

const SESSION = createTestTimerSession({ countingMode: "judge", sequence: ["A", "13", "K"] });
const listTitles = (session: TimerSession) => listResultRows(session).map(getRowTitle);

test("a bust scores 0 and still advances the sequence", () => {
  const session = toggleBust(SESSION, 1);
  expect(calculateTotal(session)).toBe(3);
  expect(listTitles(session)).toEqual(listTitles(SESSION));
});

test("an omission costs 3", () => {
  expect(calculateTotal(addOmission(SESSION, 2))).toBe(1);
});

test("an omission takes no tap and moves the later labels on", () => {
  expect(listTitles(addOmission(SESSION, 2))).toEqual([
    "Point 1, A",
    "Point 2, 13",
    "Omission, 13 inter",
    "Point 3, K",
    "Point 4, A",
  ]);
});

test("two omissions before one tap skip a whole block", () => {
  expect(listTitles(addOmission(addOmission(SESSION, 1), 1)).slice(1, 4)).toEqual([
    "Omission, 13",
    "Omission, 13 inter",
    "Point 2, K",
  ]);
});

test("deleting a tap adds its split to the next one", () => {
  expect(listResultRows(deleteTap(SESSION, 1))[1]).toMatchObject({ code: "13", splitMs: 4500 });
});

test("a bust stays on its tap when an earlier tap is deleted", () => {
  const rows = listResultRows(deleteTap(toggleBust(SESSION, 2), 0));
  expect(rows.filter((row) => row.kind === "point" && row.isBust)).toMatchObject([{ cumulativeMs: 6500 }]);
});

test("only Judge mode calls its total a score", () => {
  expect([formatTotal(SESSION), formatTotal(createTestTimerSession())]).toEqual(["Score 4", "4 points"]);
});

test("the summary has the median, the slowest point and the median inter", () => {
  expect(summarizeSplits(listResultRows(SESSION))).toMatchObject({
    medianMs: 2500,
    slowestPoint: { code: "K", splitMs: 3500 },
    medianInterMs: 1500,
  });
});

test("after any edits the total is what the visible rows add up to, and never below 0", () => {
  const anyEdit = fc.tuple(fc.constantFrom(toggleBust, addOmission, removeOmission, deleteTap), fc.nat());
  const taps = Array.from({ length: 12 }, (_, index) => (index + 1) * 1000);
  fc.assert(
    fc.property(fc.array(anyEdit, { maxLength: 11 }), (edits) => {
      const session = edits.reduce((current, [edit, index]) => edit(current, index % current.taps.length), {
        ...SESSION,
        taps,
      });
      const rowValues = listResultRows(session).map((row) => (row.kind === "omission" ? -3 : Number(!row.isBust)));
      expect(calculateTotal(session)).toBe(
        Math.max(
          0,
          rowValues.reduce((sum, value) => sum + value, 0),
        ),
      );
    }),
    { seed: 5, numRuns: 500 },
  );
});
