import { clampFrameIndex, getFrameIndex } from "../core/frames";
import { getLoopRestartIndex } from "../core/loop";
import type { Playback } from "./createPlayback";
import { applyTransport } from "./nativePlayer";

/** Follows the native position while playing, and applies the loop, the stop time and the end. Returns the unsubscriber. */
export function trackPosition(playback: Playback): () => void {
  const { player, store } = playback;

  function isAdvancing(): boolean {
    const { status, isPlaying, isScrubbing } = store.getState();
    return status === "ready" && isPlaying && !isScrubbing;
  }

  function pauseAtFrame(frameIndex: number): void {
    playback.pause();
    playback.seekToFrame(frameIndex);
  }

  function advanceToFrame(frameIndex: number, hasEnded: boolean): void {
    const { frameIndex: previousIndex, frameRate, loop, stopTimeSec } = store.getState();
    const stopIndex = stopTimeSec === null ? Infinity : getFrameIndex(stopTimeSec, frameRate);
    const restartIndex = getLoopRestartIndex(loop, frameIndex);

    if (previousIndex < stopIndex && frameIndex >= stopIndex) {
      pauseAtFrame(stopIndex);
    } else if (restartIndex !== null) {
      playback.seekToFrame(restartIndex);
      // iOS pauses itself at the end of the file.
      if (hasEnded) applyTransport(player, store.getState());
    } else if (hasEnded) {
      pauseAtFrame(frameIndex);
    } else {
      store.setState({ frameIndex });
    }
  }

  const subscriptions = [
    player.addListener("timeUpdate", ({ currentTime }) => {
      const { frameRate, frameCount } = store.getState();
      if (isAdvancing()) advanceToFrame(clampFrameIndex(getFrameIndex(currentTime, frameRate), frameCount), false);
    }),
    player.addListener("playToEnd", () => {
      const { frameIndex, frameCount } = store.getState();
      if (isAdvancing()) advanceToFrame(Math.max(frameIndex, frameCount - 1), true);
    }),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
