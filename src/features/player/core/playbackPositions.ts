export const MAX_POSITION_COUNT = 200;

/** A video left this close to its end starts from the beginning next time. */
const END_MARGIN_SEC = 1;

export interface PlaybackPosition {
  itemId: string;
  positionSec: number;
}

/** Returns `positions` with this video's first, dropping the least recently watched past `MAX_POSITION_COUNT`. */
export function recordPosition(
  positions: PlaybackPosition[],
  position: PlaybackPosition,
  durationSec: number,
): PlaybackPosition[] {
  const otherPositions = positions.filter(({ itemId }) => itemId !== position.itemId);
  const isResumable = position.positionSec > 0 && position.positionSec < durationSec - END_MARGIN_SEC;
  return isResumable ? [position, ...otherPositions].slice(0, MAX_POSITION_COUNT) : otherPositions;
}
