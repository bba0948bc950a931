import { createStore, type StoreApi } from "zustand/vanilla";
import { clampFrameIndex, getFrameIndex, getValidFrameRate } from "../core/frames";
import type { Loop } from "../core/loop";

export interface PlaybackOptions {
  /** Omit both for a clip that the catalogue does not describe; they are then read from the file. */
  frameRate?: number | null;
  frameCount?: number | null;
  startSec?: number;
  shouldAutoplay?: boolean;
}

export interface PlaybackState {
  /** `idle` has no source. Commands reach the native player only when `ready`, and until then change this state alone. */
  status: "idle" | "loading" | "ready" | "error";
  error: unknown;
  /** What the user asked for. The native flag is also false during a stall or a scrub. */
  isPlaying: boolean;
  isBuffering: boolean;
  isScrubbing: boolean;
  isMuted: boolean;
  speed: number;
  /** The authority while paused; it follows the native position while playing. */
  frameIndex: number;
  /** For a clip with a variable rate this is the average, and frames are a grid of that spacing. */
  frameRate: number;
  /** 0 until the length is known. */
  frameCount: number;
  loop: Loop | null;
  /** Playback pauses on crossing this position. */
  stopTimeSec: number | null;
}

export type PlaybackStore = StoreApi<PlaybackState>;

/** Whether the native player has been told to play. */
export function isAdvancing({ status, isPlaying, isScrubbing }: PlaybackState): boolean {
  return status === "ready" && isPlaying && !isScrubbing;
}

export function createPlaybackStore(options: PlaybackOptions): PlaybackStore {
  const frameRate = getValidFrameRate(options.frameRate);
  const frameCount = options.frameCount ?? 0;
  return createStore<PlaybackState>(() => ({
    status: "idle",
    error: null,
    isPlaying: options.shouldAutoplay ?? false,
    isBuffering: false,
    isScrubbing: false,
    isMuted: false,
    speed: 1,
    frameIndex: clampFrameIndex(getFrameIndex(options.startSec ?? 0, frameRate), frameCount),
    frameRate,
    frameCount,
    loop: null,
    stopTimeSec: null,
  }));
}
