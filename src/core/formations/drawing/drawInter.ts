import { LEVEL_SEPARATION, type Circle } from "../body";
import { getMotionFrame, getSubgroupCenter, sampleKeyframes } from "../motion/getMotionFrame";
import type { Discipline, Motion, Point, Subgroup } from "../types";
import { getHeading, movePoint } from "../vectors";
import { getBounds, getFrameCircles } from "./bounds";
import { INK_COLOR } from "./colors";
import { drawFrame, type Drawing, type DrawingLabel } from "./drawFrame";
import { formatPoint, toPathUnits } from "./pathData";

const INTER_PANEL_PROGRESS = 0.5;
const ARROW_RADIUS = 42;
const ARROW_CLEARANCE = 14;
const ARROW_HALF_SWEEP = 140;
const ARROWHEAD_LENGTH = 16;

function isClearOf(arrow: Circle, obstacles: readonly Circle[]): boolean {
  return obstacles.every(({ x, y, radius }) => {
    const minDistance = arrow.radius + radius + ARROW_CLEARANCE;
    return (x - arrow.x) * (x - arrow.x) + (y - arrow.y) * (y - arrow.y) >= minDistance * minDistance;
  });
}

/** The free position nearest to a subgroup's `center`, on its outer side where there is a choice. */
function findArrowPosition(center: Point, obstacles: readonly Circle[]): Circle {
  const outwardHeading = getHeading({ x: 0, y: 0 }, center);
  for (let distance = 2 * ARROW_RADIUS; ; distance += 12) {
    for (const deviation of [0, 25, -25, 50, -50, 75, -75]) {
      const position = { ...movePoint(center, outwardHeading + deviation, distance), radius: ARROW_RADIUS };
      if (isClearOf(position, obstacles)) return position;
    }
  }
}

/** `direction` is 1 for clockwise and -1 for anticlockwise. */
function createArrowPath(center: Point, direction: number): string {
  const start = movePoint(center, -ARROW_HALF_SWEEP * direction, ARROW_RADIUS);
  const tip = movePoint(center, ARROW_HALF_SWEEP * direction, ARROW_RADIUS);
  const backwardHeading = (ARROW_HALF_SWEEP - 100) * direction;
  const formatBarb = (angle: number): string => formatPoint(movePoint(tip, backwardHeading + angle, ARROWHEAD_LENGTH));
  const radius = toPathUnits(ARROW_RADIUS);
  const arc = `M${formatPoint(start)}A${radius} ${radius} 0 1 ${direction > 0 ? 1 : 0} ${formatPoint(tip)}`;
  return `${arc}M${formatBarb(-38)}L${formatPoint(tip)} ${formatBarb(38)}`;
}

function createLabel(text: string, center: Point, baselineOffset: number, fontSize: number): DrawingLabel {
  const [x, y] = [toPathUnits(center.x), toPathUnits(center.y + baselineOffset)];
  return { text, x, y, fontSize: toPathUnits(fontSize) };
}

function createTurnLabels(subgroup: Subgroup, center: Point): DrawingLabel[] {
  const degrees = `${subgroup.printedDegrees}°`;
  if (Math.max(...subgroup.height) < LEVEL_SEPARATION) return [createLabel(degrees, center, 9, 27)];
  return [createLabel(degrees, center, 2, 25), createLabel("over", center, 21, 19)];
}

/** The middle of an inter, with an arrow and the degrees beside each subgroup that has a printed turn. */
export function drawInter(motion: Motion, discipline: Discipline, highlightedSlot?: number | null): Drawing {
  const frame = getMotionFrame(motion, INTER_PANEL_PROGRESS);
  const { paths, labels } = drawFrame(frame, discipline, highlightedSlot);
  const circles = getFrameCircles(frame);
  for (const subgroup of motion.subgroups) {
    if (subgroup.printedDegrees === null) continue;
    const position = findArrowPosition(getSubgroupCenter(frame, subgroup.slots), circles);
    const d = createArrowPath(position, sampleKeyframes(subgroup.turn, 1) < 0 ? -1 : 1);
    circles.push(position);
    paths.push({ d, fill: "none", stroke: INK_COLOR, strokeWidth: toPathUnits(4.5) });
    labels.push(...createTurnLabels(subgroup, position));
  }
  return { bounds: getBounds(circles), paths, labels };
}
