import type { Waypoint } from "../../src/core/formations/motion/createSubgroup";
import type { SLOTS } from "../../src/core/formations/slots";
import type { Grip, Side } from "../../src/core/formations/types";

export type FourWaySlot = (typeof SLOTS)["4way"][number]["letters"];
export type EightWaySlot = (typeof SLOTS)["8way"][number]["letters"];

/** "IC left > OC right leg": Inside Center's left hand takes Outside Center's right leg. Sides are the flyer's own. */
export type GripSource<Slot extends string> = `${Slot} ${Side} > ${Slot} ${Side} ${Grip["part"]}`;

/** The rig's centre, at any origin and scale with y down, and the heading: 0 up, 90 right, 180 down, 270 left. */
export type RoughPose = readonly [x: number, y: number, heading: number];

export interface ShapeSource<Slot extends string> {
  name: string;
  keys: Slot[];
  poses: Record<Slot, RoughPose>;
  grips: GripSource<Slot>[];
}

export interface SubgroupSource<Slot extends string> {
  slots: Slot[];
  /** Degrees clockwise; negative is anticlockwise. */
  turn: number;
  /** False where the official card prints no degrees. A `turn` of 0 is never printed. */
  isPrinted?: boolean;
  /** Raises the subgroup above the others through the middle of the inter. */
  isOver?: boolean;
  waypoints?: Waypoint[];
}

export interface RandomSource<Slot extends string> {
  first: ShapeSource<Slot>;
}

export interface BlockSource<Slot extends string> extends RandomSource<Slot> {
  /** In any orientation: the solver rotates it to where the turns of `inter` end. */
  second: ShapeSource<Slot>;
  inter: SubgroupSource<Slot>[];
  vertical?: SubgroupSource<Slot>[];
  /** The slot that a flyer continues in after a slot-switching block: `{ P: "OC", OC: "P" }`. */
  nextSlots?: Partial<Record<Slot, Slot>>;
}

export type FormationSource = RandomSource<string> | BlockSource<string>;
