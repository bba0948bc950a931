import fc from "fast-check";
import type { Point } from "../types";
import { getDistance, rotatePoint } from "../vectors";
import { createOutlinePath, createRoundedOutline } from "./pathData";

/** The control point of each curve of `path`, as an SVG renderer derives it. */
function parseControlPoints(path: string): Point[] {
  const controlPoints: Point[] = [];
  let [pen, control] = [
    { x: 0, y: 0 },
    { x: 0, y: 0 },
  ];
  for (const [, command, text] of path.matchAll(/([MQT])([^MQT]+)/g)) {
    const numbers = text.split(" ").map(Number);
    if (command === "Q") control = { x: numbers[0], y: numbers[1] };
    if (command === "T") control = { x: 2 * pen.x - control.x, y: 2 * pen.y - control.y };
    if (command !== "M") controlPoints.push(control);
    pen = { x: numbers.at(-2)!, y: numbers.at(-1)! };
  }
  return controlPoints;
}

test("rounding moves no control point of a long outline by more than a centimetre", () => {
  const coordinates = fc.integer({ min: -100, max: 100 });
  const polygons = fc.array(fc.record({ x: coordinates, y: coordinates }), { minLength: 30, maxLength: 60 });
  fc.assert(
    fc.property(polygons, fc.integer({ min: 0, max: 359 }), (polygon, heading) => {
      const controlPoints = parseControlPoints(
        createOutlinePath({ x: 0, y: 0, heading }, createRoundedOutline(polygon)),
      );
      expect(controlPoints).toHaveLength(polygon.length);
      controlPoints.forEach(({ x, y }, index) => {
        expect(getDistance({ x: x / 10, y: y / 10 }, rotatePoint(polygon[index], heading))).toBeLessThan(1);
      });
    }),
    { seed: 1 },
  );
});
