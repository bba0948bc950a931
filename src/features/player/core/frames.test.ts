import fc from "fast-check";
import { clampFrameIndex, getFrameCount, getFrameIndex, getSeekTargetSec, getValidFrameRate } from "./frames";

const PARAMETERS = { seed: 20270301, numRuns: 2000 };

/** Rates as exact fractions, so that the expected frame is computed in integers. */
const rates = fc.constantFrom(
  [24000, 1001],
  [24, 1],
  [25, 1],
  [30000, 1001],
  [30, 1],
  [60000, 1001],
  [60, 1],
  [240, 1],
);
const frameIndexes = fc.nat(100_000);

test("a decoder that shows the containing frame shows the requested one", () => {
  const property = fc.property(rates, frameIndexes, ([frames, seconds], frameIndex) => {
    const targetSec = getSeekTargetSec(frameIndex, frames / seconds, "containing");
    expect(Math.floor((targetSec * frames) / seconds)).toBe(frameIndex);
  });
  fc.assert(property, PARAMETERS);
});

test("a decoder that truncates to milliseconds and shows the next frame shows the requested one", () => {
  const property = fc.property(rates, frameIndexes, ([frames, seconds], frameIndex) => {
    const targetMs = Math.trunc(getSeekTargetSec(frameIndex, frames / seconds, "at_or_after") * 1000);
    expect(Math.ceil((targetMs * frames) / (seconds * 1000))).toBe(frameIndex);
  });
  fc.assert(property, PARAMETERS);
});

test("the position reported after a seek, truncated and in single precision, maps back to its frame", () => {
  const seekRules = fc.constantFrom("containing", "at_or_after");
  const property = fc.property(rates, frameIndexes, seekRules, ([frames, seconds], frameIndex, seekRule) => {
    const targetMs = Math.trunc(getSeekTargetSec(frameIndex, frames / seconds, seekRule) * 1000);
    expect(getFrameIndex(Math.fround(targetMs / 1000), frames / seconds)).toBe(frameIndex);
  });
  fc.assert(property, PARAMETERS);
});

test("a duration in milliseconds gives the exact frame count", () => {
  const property = fc.property(rates, frameIndexes, ([frames, seconds], lastIndex) => {
    const durationMs = Math.trunc(((lastIndex + 1) * seconds * 1000) / frames);
    expect(getFrameCount(durationMs / 1000, frames / seconds)).toBe(lastIndex + 1);
  });
  fc.assert(property, PARAMETERS);
});

test.each([NaN, Infinity, 0, -1])("the duration %d is an unknown length", (durationSec) => {
  expect(getFrameCount(durationSec, 30)).toBe(0);
});

test.each([null, undefined, NaN, Infinity, 0, -1])("the frame rate %s falls back to 30", (frameRate) => {
  expect(getValidFrameRate(frameRate)).toBe(30);
});

test.each([
  [-1, 180, 0],
  [180, 180, 179],
  [500, 0, 500],
])("index %d of %d frames is clamped to %d", (frameIndex, frameCount, expected) => {
  expect(clampFrameIndex(frameIndex, frameCount)).toBe(expected);
});
