/** Marks A and B as frame indexes. `endIndex` is null while only A is set. */
export interface Loop {
  startIndex: number;
  endIndex: number | null;
}

/** Sets A, then B, then clears. B before A swaps the marks, and B on A is ignored. */
export function getNextLoop(loop: Loop | null, frameIndex: number): Loop | null {
  if (!loop) return { startIndex: frameIndex, endIndex: null };
  if (loop.endIndex !== null) return null;
  if (frameIndex === loop.startIndex) return loop;
  return { startIndex: Math.min(loop.startIndex, frameIndex), endIndex: Math.max(loop.startIndex, frameIndex) };
}

/** Returns A if playback at `frameIndex` has reached B, otherwise null. */
export function getLoopRestartIndex(loop: Loop | null, frameIndex: number): number | null {
  return loop && loop.endIndex !== null && frameIndex >= loop.endIndex ? loop.startIndex : null;
}
