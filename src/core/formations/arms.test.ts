import fc from "fast-check";
import { solveArm, solveArms } from "./arms";
import { ARM_REACH, getBodyPoint, SHOULDER } from "./body";
import { getShapeFrame } from "./motion/getMotionFrame";
import { STAR_SHAPE } from "./testing/testFormations";
import type { Grip } from "./types";
import { getDistance, movePoint } from "./vectors";

const POSE = { x: 0, y: 0, heading: 0 };
const ARM_GRIP: Grip = { slot: 1, hand: "left", targetSlot: 0, side: "right", part: "arm" };

test("a hand reaches any target within reach", () => {
  const degrees = fc.integer({ min: -360, max: 360 });
  const distances = fc.integer({ min: 1, max: ARM_REACH });
  fc.assert(
    fc.property(degrees, degrees, distances, (heading, direction, distance) => {
      const pose = { ...POSE, heading };
      const target = movePoint(getBodyPoint(pose, SHOULDER, "left"), direction, distance);
      expect(getDistance(solveArm(pose, "left", target).hand, target)).toBeCloseTo(0);
    }),
    { seed: 1 },
  );
});

test("a hand stops at full reach when the target is further away", () => {
  const { shoulder, hand } = solveArm(POSE, "right", { x: 500, y: 0 });
  expect(getDistance(shoulder, hand)).toBeCloseTo(ARM_REACH);
});

test("elbows bend outward", () => {
  expect(solveArm(POSE, "right", { x: SHOULDER.x, y: -80 }).elbow.x).toBeGreaterThan(SHOULDER.x);
  expect(solveArm(POSE, "left", { x: -SHOULDER.x, y: -80 }).elbow.x).toBeLessThan(-SHOULDER.x);
});

test("both hands of a wrist grip meet", () => {
  const arms = solveArms(getShapeFrame(STAR_SHAPE));
  expect(getDistance(arms[1].left.hand, arms[0].right.hand)).toBeCloseTo(0);
});

test("an arm grip from the side is on the elbow", () => {
  const arms = solveArms(getShapeFrame({ poses: [POSE, { x: 120, y: -80, heading: 270 }], grips: [ARM_GRIP] }));
  expect(getDistance(arms[1].left.hand, arms[0].right.elbow)).toBeCloseTo(0);
});

test("an arm grip from the front is on the forearm, nearer to the hand than to the elbow", () => {
  const arms = solveArms(getShapeFrame({ poses: [POSE, { x: 0, y: -130, heading: 180 }], grips: [ARM_GRIP] }));
  const { elbow, hand } = arms[0].right;
  const [elbowDistance, handDistance] = [elbow, hand].map((joint) => getDistance(arms[1].left.hand, joint));
  expect(elbowDistance + handDistance).toBeCloseTo(getDistance(elbow, hand));
  expect(handDistance).toBeLessThan(elbowDistance);
});
