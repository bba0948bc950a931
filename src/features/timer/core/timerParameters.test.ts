import fc from "fast-check";
import { BLOCK_CODES, RANDOM_CODES } from "../../../core/formationCodes";
import { TEST_SETUP } from "../testing/createTestTimerSession";
import { createTimerParameters, parseTimerParameters, parseWorkingTimeSec } from "./timerParameters";

const anySequence = fc.array(fc.constantFrom(...RANDOM_CODES, ...BLOCK_CODES), { maxLength: 24, size: "max" });

test("any setup survives its route parameters", () => {
  fc.assert(
    fc.property(anySequence, fc.integer({ min: 5, max: 300 }), (sequence, workingTimeSec) => {
      const setup = { ...TEST_SETUP, discipline: "8way", venue: "tunnel", sequence, workingTimeSec } as const;
      expect(parseTimerParameters(createTimerParameters(setup), TEST_SETUP)).toEqual(setup);
    }),
    { seed: 5, numRuns: 1000 },
  );
});

test("invalid route parameters take their defaults", () => {
  const parameters = { discipline: "16way", codes: "99", workingTimeSec: "1e9", countingMode: ["x", "y"], venue: "" };
  expect(parseTimerParameters(parameters, TEST_SETUP)).toEqual({ ...TEST_SETUP, sequence: [] });
});

test.each([
  ["5", 5],
  ["300", 300],
  [" 035 ", 35],
])("reads the working time %p", (text, expectedSec) => {
  expect(parseWorkingTimeSec(text)).toBe(expectedSec);
});

test.each(["", "4", "301", "12.5", "-20", "1e2", "0x10", "35 s"])("refuses the working time %p", (text) => {
  expect(parseWorkingTimeSec(text)).toBeUndefined();
});
