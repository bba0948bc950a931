import { getBounds, type Bounds } from "../../../core/formations/drawing/bounds";
import { getTimelineBounds } from "../../../core/formations/drawing/getTimelineBounds";
import type { Timeline } from "../../../core/formations/motion/createTimeline";

/** In centimetres. It shows every team-mate within reach at a readable size, and crops the far end of an 8-way. */
const MY_VIEW_RADIUS = 310;
/** The standard padding, which the team needs only at its widest moment. */
const TEAM_VIEW_INSET = 24;

export const MY_VIEW_BOUNDS = getBounds([{ x: 0, y: 0, radius: MY_VIEW_RADIUS }]);

/** Leaves out the opening approach, whose wide start would shrink the whole dive. */
export function getTeamBounds(timeline: Timeline): Bounds {
  const { x, y, width, height } = getTimelineBounds({ ...timeline, steps: timeline.steps.slice(1) });
  const inset = TEAM_VIEW_INSET;
  return { x: x + inset, y: y + inset, width: width - 2 * inset, height: height - 2 * inset };
}
