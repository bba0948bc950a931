import fc from "fast-check";
import { expect, it } from "vitest";
import { calculateRenditionSize } from "./calculateRenditionSize";

it.each([
  [3840, 2160, 1280, 720],
  [1080, 1920, 720, 1280],
  [4000, 3000, 960, 720],
  [641, 481, 640, 480],
])("fits %ix%i into %ix%i at standard quality", (width, height, expectedWidth, expectedHeight) => {
  const size = calculateRenditionSize({ width, height }, "standard");
  expect(size).toEqual({ width: expectedWidth, height: expectedHeight });
});

it("returns even edges that are never longer than the source's", () => {
  const edgeArbitrary = fc.integer({ min: 2, max: 8192 });
  fc.assert(
    fc.property(edgeArbitrary, edgeArbitrary, (width, height) => {
      const size = calculateRenditionSize({ width, height }, "high");
      return size.width <= width && size.height <= height && size.width % 2 === 0 && size.height % 2 === 0;
    }),
    { seed: 1 },
  );
});
