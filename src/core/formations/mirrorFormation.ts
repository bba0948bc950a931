import type { FormationModel, Grip, Shape, Side, Technique } from "./types";

const OPPOSITE_SIDE: Record<Side, Side> = { left: "right", right: "left" };

function mirrorGrip(grip: Grip): Grip {
  return { ...grip, hand: OPPOSITE_SIDE[grip.hand], side: OPPOSITE_SIDE[grip.side] };
}

function mirrorShape(shape: Shape): Shape {
  return {
    ...shape,
    poses: shape.poses.map(({ x, y, heading }) => ({ x: -x, y, heading: -heading })),
    grips: shape.grips.map(mirrorGrip),
  };
}

function mirrorTechnique(technique: Technique): Technique {
  return {
    rotation: -technique.rotation,
    subgroups: technique.subgroups.map((subgroup) => ({
      ...subgroup,
      x: subgroup.x.map((x) => -x),
      turn: subgroup.turn.map((turn) => -turn),
    })),
  };
}

/** The same formation with left and right exchanged. Drawings, motion and descriptions all follow from the result. */
export function mirrorFormation<Formation extends FormationModel>(formation: Formation): Formation {
  const { first, block } = formation.geometry;
  const mirroredBlock = block && {
    ...block,
    second: mirrorShape(block.second),
    heldGrips: block.heldGrips.map(mirrorGrip),
    onLevel: mirrorTechnique(block.onLevel),
    vertical: block.vertical && mirrorTechnique(block.vertical),
  };
  return { ...formation, geometry: { first: mirrorShape(first), block: mirroredBlock } };
}
