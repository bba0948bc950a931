import fc from "fast-check";
import { addMark, listTapsInDiveOrder, NO_MARKS } from "./videoMarks";

const CLIP = { workingTimeSec: 35, frameRate: 30 };
const MARKS = { exitSec: 4.2, loggedTaps: [2000] };

test("a point at the limit counts", () => {
  expect(addMark(MARKS, { ...CLIP, positionSec: 39.2 })).toMatchObject({ loggedTaps: [2000, 35_000] });
});

test.each([
  [39.201, "after_working_time"],
  [6.205, "same_frame"],
  [4.2, "same_frame"],
])("refuses position %p as %s", (positionSec, expectedRefusal) => {
  expect(addMark(MARKS, { ...CLIP, positionSec })).toBe(expectedRefusal);
});

test("any positions give strictly ascending taps inside the working time", () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 0, max: 600 }), { size: "medium" }), (tenths) => {
      const marks = tenths.reduce((current, tenth) => {
        const result = addMark(current, { ...CLIP, positionSec: tenth / 10 });
        return typeof result === "string" ? current : result;
      }, NO_MARKS);
      listTapsInDiveOrder(marks).forEach((tapMs, index, taps) => {
        expect(tapMs).toBeGreaterThan(taps[index - 1] ?? 0);
        expect(tapMs).toBeLessThanOrEqual(35_000);
      });
    }),
    { seed: 5 },
  );
});
