export interface TouchClock {
  /** Call it while the touch is being handled. Returns when the finger landed, on the clock of `performance.now()`. */
  convertTimestamp: (timestampMs: number) => number;
  /** Call it after the phone may have slept, which can change the offset between the clocks. */
  resetOffset: () => void;
}

/**
 * Touch timestamps need not share the origin of `performance.now()`. The smallest difference seen between the two
 * belongs to the touch that was delivered soonest, and is taken as their offset. A result is therefore never early.
 */
export function createTouchClock(): TouchClock {
  let offsetMs = Infinity;
  return {
    convertTimestamp: (timestampMs) => {
      offsetMs = Math.min(offsetMs, performance.now() - timestampMs);
      return timestampMs + offsetMs;
    },
    resetOffset: () => {
      offsetMs = Infinity;
    },
  };
}
