import fc from "fast-check";
import { expect, it } from "vitest";
import { selectFrameRate } from "./selectFrameRate";

it.each([
  ["an NTSC recording", 30_000 / 1001, 30_000 / 1001, 29.97],
  ["a phone that dropped frames in low light", 30, 24.6, 30],
  ["interlaced video", 50, 25, 25],
  ["a time base stated as the rate", 90_000, 29.8, 29.97],
  ["a 119.88 fps action camera", 120_000 / 1001, 120_000 / 1001, 59.94],
  ["a 100 fps action camera", 100, 100, 50],
  ["a 15 fps animation", 15, 15, 15],
  ["a live recording without a rate", 1000, null, 30],
])("selects the rate of %s", (_description, nominalFrameRate, averageFrameRate, expected) => {
  expect(selectFrameRate({ nominalFrameRate, averageFrameRate })).toBeCloseTo(expected);
});

it("always selects a rate from 1 to 60", () => {
  const rateArbitrary = fc.option(fc.integer({ min: 1, max: 600_000 }).map((value) => value / 1000));
  fc.assert(
    fc.property(rateArbitrary, rateArbitrary, (nominalFrameRate, averageFrameRate) => {
      const frameRate = selectFrameRate({ nominalFrameRate, averageFrameRate });
      return frameRate >= 1 && frameRate <= 60;
    }),
    { seed: 1, numRuns: 2000 },
  );
});
