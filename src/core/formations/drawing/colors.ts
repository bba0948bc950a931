import { interpolate } from "../vectors";

/** Diagrams are drawn on this light plate in both themes. */
export const PLATE_COLOR = "#f1f5f9";
export const INK_COLOR = "#0f172a";
export const MARKER_COLOR = "#ffffff";
export const SHADOW_COLOR = "#0f172a38";

const TINT_FRACTION = 0.58;

/** Mixes a `#rrggbb` colour with the plate. The result is opaque, so overlapping limbs do not darken. */
export function tintColor(color: string): string {
  const channels = [1, 3, 5].map((offset) => {
    const readChannel = (hex: string): number => parseInt(hex.slice(offset, offset + 2), 16);
    const channel = interpolate(readChannel(color), readChannel(PLATE_COLOR), TINT_FRACTION);
    return Math.round(channel).toString(16).padStart(2, "0");
  });
  return `#${channels.join("")}`;
}
