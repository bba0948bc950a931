import { createTestTimerSession } from "../testing/createTestTimerSession";
import { formatResultText } from "./formatResultText";

test("lists the dive, every row and the note", () => {
  const session = createTestTimerSession({
    title: "Round 3",
    countingMode: "judge",
    bustTapIndexes: [1],
    omissionTapIndexes: [3],
    note: "Key sooner",
  });
  expect(formatResultText(session).split("\n")).toEqual([
    "Round 3",
    "A-13",
    "1 Mar 2027 · 4-way · Sky · 35 s · Judge",
    "Score 0 (4 in time · 1 bust · 1 omission)",
    "Median split 2.50 s",
    "",
    "1. A: 2.00 s (at 2.00)",
    "2. 13: 3.00 s (at 5.00) bust",
    "3. 13 inter: 1.50 s (at 6.50)",
    "Omitted: A",
    "4. 13: 3.50 s (at 10.00)",
    "",
    "Key sooner",
  ]);
});
