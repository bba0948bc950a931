import { createSubgroup } from "../motion/createSubgroup";
import { getSubgroupCenter } from "../motion/getMotionFrame";
import type { FormationModel, Grip, Shape, Technique } from "../types";

function createWristGrip(slot: number, targetSlot: number): Grip {
  return { slot, hand: "left", targetSlot, side: "right", part: "wrist" };
}

const FRONT_GRIP = createWristGrip(1, 0);
const REAR_GRIP = createWristGrip(2, 3);

export const STAR_SHAPE: Shape = {
  name: "Star",
  keySlots: [2],
  poses: [
    { x: 0, y: -116, heading: 180 },
    { x: -116, y: 0, heading: 90 },
    { x: 116, y: 0, heading: -90 },
    { x: 0, y: 116, heading: 0 },
  ],
  grips: [FRONT_GRIP, REAR_GRIP, createWristGrip(0, 2), createWristGrip(3, 1)],
};

function createTechnique(frontHeight: number): Technique {
  const subgroups = [
    { slots: [0, 1], turn: -360, waypoints: [{ at: 0.5, height: frontHeight }] },
    { slots: [2, 3], turn: 360, waypoints: [] },
  ].map((plan) => {
    const center = getSubgroupCenter(STAR_SHAPE, plan.slots);
    return createSubgroup({ ...plan, printedDegrees: 360, start: center, end: center });
  });
  return { rotation: 0, subgroups };
}

export const STAR: FormationModel = { code: "M", discipline: "4way", name: "Star", geometry: { first: STAR_SHAPE } };

/** Not in any pool: the front piece turns left, the rear piece turns right, and the front piece switches slots. */
export const SWITCHING_BLOCK: FormationModel = {
  code: "3",
  discipline: "4way",
  name: "Star - Second Star",
  geometry: {
    first: STAR_SHAPE,
    block: {
      second: { ...STAR_SHAPE, name: "Second Star" },
      heldGrips: [FRONT_GRIP, REAR_GRIP],
      nextSlots: [1, 0, 2, 3],
      onLevel: createTechnique(0),
      vertical: createTechnique(60),
    },
  },
};
