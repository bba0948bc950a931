import type { VideoPlayer } from "expo-video";
import { clampFrameIndex, getFrameIndex } from "../core/frames";
import { getLoopRestartIndex, getNextLoop } from "../core/loop";
import {
  createPlaybackStore,
  isAdvancing,
  type PlaybackOptions,
  type PlaybackState,
  type PlaybackStore,
} from "./createPlaybackStore";
import { applyPosition, applyTransport } from "./nativePlayer";

/** One video's state and commands. Its identity never changes; read the state with `useStore(playback.store, selector)`. */
export interface Playback {
  player: VideoPlayer;
  store: PlaybackStore;
  /** The exact position now. The store's `frameIndex` trails it while playing. */
  getPositionSec: () => number;
  play: () => void;
  pause: () => void;
  /** Does nothing while playing. */
  stepFrame: (direction: 1 | -1) => void;
  seekToFrame: (frameIndex: number) => void;
  seekToTime: (positionSec: number) => void;
  setScrubbing: (isScrubbing: boolean) => void;
  setSpeed: (speed: number) => void;
  setMuted: (isMuted: boolean) => void;
  setStopTime: (stopTimeSec: number | null) => void;
  /** Sets A, then B, then clears. */
  markLoop: () => void;
}

export function createPlayback(player: VideoPlayer, options: PlaybackOptions): Playback {
  const store = createPlaybackStore(options);
  const { getState, setState } = store;

  function updateTransport(changes: Partial<PlaybackState>): void {
    setState(changes);
    applyTransport(player, getState());
  }

  function getPositionSec(): number {
    const state = getState();
    return isAdvancing(state) ? player.currentTime : state.frameIndex / state.frameRate;
  }

  function getCurrentFrameIndex(): number {
    return clampFrameIndex(getFrameIndex(getPositionSec(), getState().frameRate), getState().frameCount);
  }

  function seekToFrame(frameIndex: number): void {
    setState({ frameIndex: clampFrameIndex(frameIndex, getState().frameCount) });
    applyPosition(player, getState());
  }

  function play(): void {
    const { isPlaying, frameIndex, frameCount, loop } = getState();
    if (isPlaying) return;
    const restartIndex = getLoopRestartIndex(loop, frameIndex) ?? (frameIndex === frameCount - 1 ? 0 : null);
    if (restartIndex !== null) seekToFrame(restartIndex);
    updateTransport({ isPlaying: true });
  }

  function pause(): void {
    if (!getState().isPlaying) return;
    updateTransport({ isPlaying: false, frameIndex: getCurrentFrameIndex() });
    // Android's picture can differ from its reported position after a pause; a seek makes both match the index.
    applyPosition(player, getState());
  }

  function setScrubbing(isScrubbing: boolean): void {
    if (isScrubbing === getState().isScrubbing) return;
    updateTransport({ isScrubbing });
    // iOS drops some seeks in scrubbing mode, so the last one is repeated after leaving it.
    if (!isScrubbing) applyPosition(player, getState());
  }

  return {
    player,
    store,
    getPositionSec,
    play,
    pause,
    stepFrame: (direction) => {
      if (!getState().isPlaying) seekToFrame(getState().frameIndex + direction);
    },
    seekToFrame,
    seekToTime: (positionSec) => seekToFrame(getFrameIndex(positionSec, getState().frameRate)),
    setScrubbing,
    setSpeed: (speed) => updateTransport({ speed }),
    setMuted: (isMuted) => updateTransport({ isMuted }),
    setStopTime: (stopTimeSec) => setState({ stopTimeSec }),
    markLoop: () => setState({ loop: getNextLoop(getState().loop, getCurrentFrameIndex()) }),
  };
}
