import { getSlots } from "../slots";
import type { Discipline } from "../types";
import { INK_COLOR, MARKER_COLOR, SHADOW_COLOR, tintColor } from "./colors";
import { toPathUnits } from "./pathData";

export interface Paint {
  fill: string;
  stroke: string;
  strokeWidth: number;
}

export type LayerPart = "shadow" | "suit" | "legGear" | "armsAndHelmet" | "gear" | "letters" | "markers";

/** One path of a diagram. Its paint is constant, so an animation changes only path data. */
export interface Layer {
  part: LayerPart;
  flyers: number[];
  /** A flyer is drawn in the raised layers while above the formation's level, and in the others otherwise. */
  isRaised: boolean;
  paint: Paint;
}

const OUTLINE_WIDTH = toPathUnits(2.2);
const LETTER_STROKE_WIDTH = toPathUnits(2.8);

/** The layers of a diagram from bottom to top. With `highlightedSlot`, all other flyers are tinted. */
export function createLayers(discipline: Discipline, highlightedSlot?: number | null): Layer[] {
  const slots = getSlots(discipline);
  const allFlyers = slots.map((_, flyer) => flyer);
  const isTinted = (flyer: number): boolean => typeof highlightedSlot === "number" && flyer !== highlightedSlot;
  const getColor = (flyer: number, color: string): string => (isTinted(flyer) ? tintColor(color) : color);
  const groups = [
    { flyers: allFlyers.filter(isTinted), ink: tintColor(INK_COLOR), letterColor: INK_COLOR },
    { flyers: allFlyers.filter((flyer) => !isTinted(flyer)), ink: INK_COLOR, letterColor: MARKER_COLOR },
  ].filter((group) => group.flyers.length > 0);

  const createColoredLayers = (part: LayerPart): Omit<Layer, "isRaised">[] =>
    slots.map(({ color }, flyer) => ({
      part,
      flyers: [flyer],
      paint: { fill: getColor(flyer, color), stroke: getColor(flyer, INK_COLOR), strokeWidth: OUTLINE_WIDTH },
    }));
  const createInkLayers = (part: LayerPart): Omit<Layer, "isRaised">[] =>
    groups.map(({ flyers, ink }) => ({ part, flyers, paint: { fill: ink, stroke: "none", strokeWidth: 0 } }));
  const levelLayers: Omit<Layer, "isRaised">[] = [
    ...createColoredLayers("suit"),
    ...createInkLayers("legGear"),
    ...createColoredLayers("armsAndHelmet"),
    ...createInkLayers("gear"),
    ...groups.map(({ flyers, letterColor }) => ({
      part: "letters" as const,
      flyers,
      paint: { fill: "none", stroke: letterColor, strokeWidth: LETTER_STROKE_WIDTH },
    })),
    ...groups.map(({ flyers, ink }) => ({
      part: "markers" as const,
      flyers,
      paint: { fill: MARKER_COLOR, stroke: ink, strokeWidth: OUTLINE_WIDTH },
    })),
  ];

  return [
    ...levelLayers.map((layer) => ({ ...layer, isRaised: false })),
    {
      part: "shadow",
      flyers: allFlyers,
      isRaised: true,
      paint: { fill: SHADOW_COLOR, stroke: "none", strokeWidth: 0 },
    },
    ...levelLayers.map((layer) => ({ ...layer, isRaised: true })),
  ];
}
