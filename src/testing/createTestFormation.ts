import type { Discipline, Formation } from "../api/types";
import { getSlots } from "../core/formations/slots";
import type { Block, Shape } from "../core/formations/types";
import { rotatePose } from "../core/formations/vectors";

function createRingShape(name: string, slotCount: number): Shape {
  const topPose = { x: 0, y: -28 * slotCount, heading: 180 };
  const poses = Array.from({ length: slotCount }, (_, slot) => rotatePose(topPose, (360 * slot) / slotCount));
  return { name, poses, grips: [], keySlots: [] };
}

function createFullTurnBlock(shape: Shape): Block {
  const slots = shape.poses.map((_, slot) => slot);
  const subgroup = { slots, printedDegrees: 360, x: [0, 0], y: [0, 0], turn: [0, 360], height: [0, 0] };
  return { second: shape, heldGrips: [], nextSlots: slots, onLevel: { rotation: 0, subgroups: [subgroup] } };
}

/** A random for a letter and a block for a number. The geometry can be drawn, but is the same ring for every code. */
export function createTestFormation(
  code: string,
  name = `Formation ${code}`,
  discipline: Discipline = "4way",
): Formation {
  const slots = getSlots(discipline);
  const first = createRingShape(name, slots.length);
  const isBlock = /^\d/.test(code);
  return {
    code,
    discipline,
    name,
    kind: isBlock ? "block" : "random",
    pointValue: isBlock ? 2 : 1,
    diagramKey: `${discipline}/${code}`,
    slotColors: slots.map(({ color }) => color),
    geometry: isBlock ? { first, block: createFullTurnBlock(first) } : { first },
  };
}
