import { getBounds, getFrameCircles, type Bounds } from "../../../src/core/formations/drawing/bounds";
import { easeBetween, interpolate } from "../../../src/core/formations/vectors";
import type { Scene, Shot } from "../scenes/Scene";

/** The flyers stay wide for the first part of an approach, so the zoom waits for them. */
const ZOOM_START_FRACTION = 0.45;

function getSquareBounds(shots: readonly Shot[]): Bounds {
  const { x, y, width, height } = getBounds(shots.flatMap(({ frame }) => getFrameCircles(frame)));
  const size = Math.max(width, height);
  return { x: x - (size - width) / 2, y: y - (size - height) / 2, width: size, height: size };
}

function interpolateBounds(start: Bounds, end: Bounds, fraction: number): Bounds {
  const [x, y] = [interpolate(start.x, end.x, fraction), interpolate(start.y, end.y, fraction)];
  const size = interpolate(start.width, end.width, fraction);
  return { x, y, width: size, height: size };
}

/** The camera's square for each shot. It zooms in during the approach, and then never moves. */
export function listStageBounds({ shots, approachShotCount }: Scene): Bounds[] {
  const openBounds = getSquareBounds(shots);
  const fixedBounds = getSquareBounds(shots.slice(approachShotCount));
  return shots.map((_, index) =>
    index < approachShotCount
      ? interpolateBounds(openBounds, fixedBounds, easeBetween(index / approachShotCount, ZOOM_START_FRACTION, 1))
      : fixedBounds,
  );
}
