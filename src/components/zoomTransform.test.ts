import fc from "fast-check";
import { clampTransform, IDENTITY_TRANSFORM, MAX_SCALE, scaleTransform } from "./zoomTransform";

const VIEWPORT = { width: 400, height: 800 };
const ORIGIN = { x: 0, y: 0 };

test("scaling keeps the content under the focal point in place", () => {
  const scale = fc.double({ min: 1, max: MAX_SCALE, noNaN: true });
  const coordinate = fc.integer({ min: 0, max: 400 });
  const transform = fc.record({ scale, x: coordinate, y: coordinate });
  const property = fc.property(transform, scale, coordinate, coordinate, (before, targetScale, x, y) => {
    const after = scaleTransform(before, targetScale, { x, y }, VIEWPORT);
    expect((x - 200 - after.x) / after.scale).toBeCloseTo((x - 200 - before.x) / before.scale);
    expect((y - 400 - after.y) / after.scale).toBeCloseTo((y - 400 - before.y) / before.scale);
  });
  fc.assert(property, { seed: 1 });
});

test.each([
  [0.2, 1],
  [100, MAX_SCALE],
])("limits a scale of %d to %d", (targetScale, expected) => {
  expect(scaleTransform(IDENTITY_TRANSFORM, targetScale, ORIGIN, VIEWPORT).scale).toBe(expected);
});

test("panning stops at the content's edges", () => {
  expect(clampTransform({ scale: 2, x: 999, y: -999 }, VIEWPORT)).toEqual({ scale: 2, x: 200, y: -400 });
});

test("letterboxed content stays centred along the axis that it does not fill", () => {
  expect(clampTransform({ scale: 2, x: 999, y: 999 }, VIEWPORT, 16 / 9)).toEqual({ scale: 2, x: 200, y: 0 });
});
