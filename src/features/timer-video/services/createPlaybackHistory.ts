import type { Playback } from "../../player/services/createPlayback";
import { isAdvancing, type PlaybackState } from "../../player/services/createPlaybackStore";

interface PositionSample {
  /** On the clock of `performance.now()`. */
  timeMs: number;
  positionSec: number;
}

export interface PlaybackHistory {
  /** Returns where the moving video was at the recent `timeMs`, or undefined if it was not known to be moving. */
  findMovingPositionSec: (timeMs: number) => number | undefined;
  /** Starts following the playback. Returns the function that stops it. */
  connect: () => () => void;
}

/** The native player goes on while JavaScript is stalled, so a past position is a later one less the time between. */
export function createPlaybackHistory({ store, player, getPositionSec }: Playback): PlaybackHistory {
  // The latest interval of playback at one speed. It has no end sample while it lasts.
  let startMs = 0;
  let endSample: PositionSample | undefined;

  function recordChange(state: PlaybackState, previous: PlaybackState): void {
    const { frameIndex, frameRate, frameCount, speed } = state;
    if (isAdvancing(state) && (!isAdvancing(previous) || speed !== previous.speed)) {
      startMs = performance.now();
      endSample = undefined;
    }
    // A video at its last frame has been still for an unknown time.
    if (isAdvancing(previous) && !state.isPlaying && frameIndex < frameCount - 1) {
      endSample = { timeMs: performance.now(), positionSec: frameIndex / frameRate };
    }
  }

  function findMovingPositionSec(timeMs: number): number | undefined {
    const state = store.getState();
    const isMoving = isAdvancing(state) && player.playing;
    const sample = isMoving ? { timeMs: performance.now(), positionSec: getPositionSec() } : endSample;
    if (!sample || (!isMoving && timeMs >= sample.timeMs)) return undefined;
    return sample.positionSec - ((sample.timeMs - Math.max(timeMs, startMs)) / 1000) * state.speed;
  }

  return { findMovingPositionSec, connect: () => store.subscribe(recordChange) };
}
