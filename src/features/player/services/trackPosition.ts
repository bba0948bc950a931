import { clampFrameIndex, getFrameIndex } from "../core/frames";
import { getLoopRestartIndex } from "../core/loop";
import type { Playback } from "./createPlayback";
import { isAdvancing } from "./createPlaybackStore";
import { applyTransport } from "./nativePlayer";

/** Follows the native position while playing, and applies the loop, the stop time and the end. Returns the unsubscriber. */
export function trackPosition(playback: Playback): () => void {
  const { player, store } = playback;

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
      if (!isAdvancing(store.getState())) return;
      const { frameRate, frameCount } = store.getState();
      advanceToFrame(clampFrameIndex(getFrameIndex(currentTime, frameRate), frameCount), false);
    }),
    player.addListener("playToEnd", () => {
      if (!isAdvancing(store.getState())) return;
      const { frameIndex, frameCount } = store.getState();
      advanceToFrame(Math.max(frameIndex, frameCount - 1), true);
    }),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
