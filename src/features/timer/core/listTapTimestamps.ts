/** A finger that lands this soon after another that is still down is part of the same press, as with a glove. */
const SIMULTANEOUS_TOUCH_MS = 50;

interface TouchStart {
  /** The fingers that have just landed. */
  changedTouches: readonly { timestamp: number }[];
  /** Every finger on the screen. */
  touches: readonly unknown[];
}

/** Returns the timestamp of each separate tap in one touch-start event, in order. */
export function listTapTimestamps({ changedTouches, touches }: TouchStart, previousTapTimestampMs: number): number[] {
  const timestamps = changedTouches.map(({ timestamp }) => timestamp).sort((first, second) => first - second);
  const isEarlierFingerDown = touches.length > changedTouches.length;
  const tapTimestamps: number[] = [];
  for (const timestampMs of timestamps) {
    const heldTimestampMs = tapTimestamps.at(-1) ?? (isEarlierFingerDown ? previousTapTimestampMs : -Infinity);
    if (timestampMs - heldTimestampMs >= SIMULTANEOUS_TOUCH_MS) tapTimestamps.push(timestampMs);
  }
  return tapTimestamps;
}
