import { solveArms } from "./arms";
import { mirrorFormation } from "./mirrorFormation";
import { getInterMotion } from "./motion/getInterMotion";
import { getMotionFrame } from "./motion/getMotionFrame";
import { SWITCHING_BLOCK } from "./testing/testFormations";

test("mirroring twice restores the formation", () => {
  expect(mirrorFormation(mirrorFormation(SWITCHING_BLOCK))).toEqual(SWITCHING_BLOCK);
});

test("a mirrored inter has each left hand at the reflection of the right hand", () => {
  const [arms, mirroredArms] = [SWITCHING_BLOCK, mirrorFormation(SWITCHING_BLOCK)].map(({ geometry }) =>
    solveArms(getMotionFrame(getInterMotion(geometry)!, 0.3)),
  );
  arms.forEach(({ right }, slot) => {
    expect(mirroredArms[slot].left.hand.x).toBeCloseTo(-right.hand.x);
    expect(mirroredArms[slot].left.hand.y).toBeCloseTo(right.hand.y);
  });
});
