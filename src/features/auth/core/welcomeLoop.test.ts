import type { FormationModel } from "../../../core/formations/types";
import { getDistance, normalizeDegrees } from "../../../core/formations/vectors";
import welcomeSequence from "../welcomeSequence.json";
import { createWelcomeLoop, getWelcomeFrame } from "./welcomeLoop";

const loop = createWelcomeLoop(welcomeSequence as FormationModel[]);

test("the loop starts on a complete formation, which reduced motion holds", () => {
  const closedGrips = getWelcomeFrame(loop, 0).grips.filter(({ closure }) => closure === 1);
  expect(closedGrips).toHaveLength(welcomeSequence[0].geometry.first.grips.length);
});

test("no flyer jumps when the loop restarts", () => {
  const lastPoses = getWelcomeFrame(loop, loop.durationMs - 1).poses;
  getWelcomeFrame(loop, 0).poses.forEach((pose, slot) => {
    expect(getDistance(pose, lastPoses[slot])).toBeLessThan(2);
    expect(Math.abs(normalizeDegrees(pose.heading - lastPoses[slot].heading))).toBeLessThan(2);
  });
});
