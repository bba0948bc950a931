import { STAR_SHAPE } from "../testing/testFormations";
import { getDistance, rotatePose } from "../vectors";
import { createTransition } from "./createTransition";
import { getMotionFrame } from "./getMotionFrame";

test("all grips are off in the middle of a transition", () => {
  expect(getMotionFrame(createTransition(STAR_SHAPE, STAR_SHAPE), 0.5).grips).toEqual([]);
});

test("flyers back off to show the release even when the shape repeats", () => {
  const { poses } = getMotionFrame(createTransition(STAR_SHAPE, STAR_SHAPE), 0.5);
  expect(getDistance(poses[0], poses[3])).toBeGreaterThan(getDistance(STAR_SHAPE.poses[0], STAR_SHAPE.poses[3]) + 20);
});

test("the next shape is built where the flyers are, whatever its stored orientation", () => {
  const rotatedStar = { ...STAR_SHAPE, poses: STAR_SHAPE.poses.map((pose) => rotatePose(pose, 130)) };
  getMotionFrame(createTransition(STAR_SHAPE, rotatedStar), 1).poses.forEach((pose, slot) => {
    expect(getDistance(pose, STAR_SHAPE.poses[slot])).toBeCloseTo(0);
    expect(pose.heading).toBeCloseTo(STAR_SHAPE.poses[slot].heading);
  });
});
