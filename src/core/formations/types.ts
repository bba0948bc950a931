import type { components } from "../../api/schema";

type Schemas = components["schemas"];

export type Discipline = Schemas["Discipline"];
export type Geometry = Schemas["FormationGeometry"];
export type Shape = Schemas["FormationShape"];
export type Grip = Schemas["FormationGrip"];
export type Subgroup = Schemas["FormationSubgroup"];
export type Technique = Schemas["FormationTechnique"];
export type Block = NonNullable<Geometry["block"]>;
export type Pose = Shape["poses"][number];
export type Side = Grip["hand"];
export type TechniqueName = "onLevel" | "vertical";

/** The fields of a catalogue formation that drawing and motion read. */
export type FormationModel = Pick<Schemas["Formation"], "code" | "discipline" | "name" | "geometry">;

export interface Point {
  x: number;
  y: number;
}

export interface FlyerPose extends Pose {
  /** Centimetres above the formation's level; 0 when absent. */
  height?: number;
}

export interface FrameGrip extends Grip {
  /** 0 with the hand at rest, 1 with the grip closed. */
  closure: number;
}

/** One instant. `poses` is indexed by flyer, and the slots in `grips` index `poses`. */
export interface Frame {
  poses: FlyerPose[];
  grips: FrameGrip[];
}

/** A movement between two shapes: a block's inter, or the transition to the next formation. */
export interface Motion extends Technique {
  from: Shape;
  to: Shape;
  heldGrips: Grip[];
}
