import fc from "fast-check";
import { BLOCK_CODES, RANDOM_CODES } from "../../../core/formationCodes";
import { TEST_SETUP } from "../testing/createTestTimerSession";
import { calculateTimerPoints } from "./calculateTimerPoints";

const POOL = [
  { code: "A", kind: "random", pointValue: 1 },
  { code: "13", kind: "block", pointValue: 2 },
] as const;
const TAPS = [2000, 5000, 6500, 10_000];
const OPTIONS = { seed: 5 };
const anySequence = fc.array(fc.constantFrom(...RANDOM_CODES, ...BLOCK_CODES), { minLength: 1, maxLength: 8 });
const anyTaps = fc.uniqueArray(fc.integer({ min: 1, max: 40_000 }), { maxLength: 80, size: "max" });

test("labels each tap from the repeating sequence and splits it from the previous one", () => {
  expect(calculateTimerPoints({ ...TEST_SETUP, taps: TAPS }, POOL)).toEqual([
    { code: "A", cumulativeMs: 2000, splitMs: 2000 },
    { code: "13", cumulativeMs: 5000, splitMs: 3000 },
    { code: "A", cumulativeMs: 6500, splitMs: 1500 },
    { code: "13", cumulativeMs: 10_000, splitMs: 3500 },
  ]);
});

test.each([
  ["with a pool", POOL],
  ["without a pool", []],
])("takes two taps per block in Judge mode, %s", (_name, pool) => {
  const points = calculateTimerPoints({ ...TEST_SETUP, countingMode: "judge", taps: TAPS }, pool);
  expect(points.map(({ code }) => code)).toEqual(["A", "13", "13", "A"]);
});

test("counts a tap at the limit and not one a millisecond later", () => {
  const points = calculateTimerPoints({ ...TEST_SETUP, taps: [35_000, 35_001] }, POOL);
  expect(points.map(({ cumulativeMs }) => cumulativeMs)).toEqual([35_000]);
});

test("gives no code to the points of an empty sequence", () => {
  expect(calculateTimerPoints({ ...TEST_SETUP, sequence: [], taps: [900] }, POOL)).toEqual([
    { code: null, cumulativeMs: 900, splitMs: 900 },
  ]);
});

test("the splits up to any point add up to its cumulative time", () => {
  fc.assert(
    fc.property(anyTaps, (taps) => {
      let totalMs = 0;
      for (const { splitMs, cumulativeMs } of calculateTimerPoints({ ...TEST_SETUP, taps }, POOL)) {
        totalMs += splitMs;
        expect(splitMs).toBeGreaterThan(0);
        expect(cumulativeMs).toBe(totalMs);
      }
    }),
    OPTIONS,
  );
});

test("every tap in working time maps to sequence[(n - 1) mod length]", () => {
  fc.assert(
    fc.property(anySequence, anyTaps, (sequence, taps) => {
      const expectedCodes = taps
        .filter((tapMs) => tapMs <= 35_000)
        .map((_, index) => sequence[index % sequence.length]);
      expect(calculateTimerPoints({ ...TEST_SETUP, sequence, taps }, []).map(({ code }) => code)).toEqual(
        expectedCodes,
      );
    }),
    OPTIONS,
  );
});

test("Judge mode equals one tap per code with each block written twice", () => {
  fc.assert(
    fc.property(anySequence, anyTaps, (sequence, taps) => {
      const doubledSequence = sequence.flatMap((code) => (BLOCK_CODES.includes(code) ? [code, code] : [code]));
      expect(calculateTimerPoints({ ...TEST_SETUP, countingMode: "judge", sequence, taps }, [])).toEqual(
        calculateTimerPoints({ ...TEST_SETUP, sequence: doubledSequence, taps }, []),
      );
    }),
    OPTIONS,
  );
});
