import type { StatusChangeEventPayload } from "expo-video";
import { clampFrameIndex, getFrameCount, getFrameIndex, getValidFrameRate } from "../core/frames";
import type { Playback } from "./createPlayback";
import { isAdvancing } from "./createPlaybackStore";
import { applyPosition, applyTransport } from "./nativePlayer";

/** Native states shorter than this are ignored: Android buffers on every seek, and iOS stops briefly on a rate change. */
const TRANSIENT_STATE_MS = 400;

/** Follows the native player's readiness, stalls, errors and interruptions. Returns the unsubscriber. */
export function trackStatus(playback: Playback): () => void {
  const { player, store } = playback;
  const isLengthGiven = store.getState().frameCount > 0;
  let bufferingTimeout: ReturnType<typeof setTimeout> | undefined;
  let interruptionTimeout: ReturnType<typeof setTimeout> | undefined;

  function readLength(durationSec: number, trackFrameRate: number | null | undefined): void {
    if (isLengthGiven) return;
    const previous = store.getState();
    const frameRate = getValidFrameRate(trackFrameRate ?? previous.frameRate);
    const frameCount = getFrameCount(durationSec, frameRate) || previous.frameCount;
    const frameIndex = clampFrameIndex(getFrameIndex(previous.frameIndex / previous.frameRate, frameRate), frameCount);
    store.setState({ frameRate, frameCount, frameIndex });
  }

  function handleStatusChange({ status, error }: StatusChangeEventPayload): void {
    clearTimeout(bufferingTimeout);
    store.setState({ isBuffering: false });
    // Read after the update, on which `connectSource` begins to replace an expired URL.
    const playbackStatus = store.getState().status;
    if (playbackStatus === "idle" || playbackStatus === "error") return;

    if (status === "error") {
      store.setState({ status: "error", error: new Error(error?.message) });
    } else if (status === "loading") {
      bufferingTimeout = setTimeout(() => store.setState({ isBuffering: true }), TRANSIENT_STATE_MS);
    } else if (status === "readyToPlay" && playbackStatus === "loading") {
      readLength(player.duration, player.videoTrack?.frameRate);
      store.setState({ status: "ready" });
      applyPosition(player, store.getState());
      applyTransport(player, store.getState());
    }
  }

  /** A call or unplugged headphones pause the native player with no other event. */
  function pauseIfInterrupted(): void {
    if (isAdvancing(store.getState()) && player.status === "readyToPlay" && !player.playing) playback.pause();
  }

  const subscriptions = [
    player.addListener("statusChange", handleStatusChange),
    player.addListener("sourceLoad", ({ duration, availableVideoTracks }) =>
      readLength(duration, availableVideoTracks[0]?.frameRate),
    ),
    player.addListener("playingChange", ({ isPlaying }) => {
      clearTimeout(interruptionTimeout);
      // After a requested pause, the timeout could fall between the next `play()` and its effect.
      const isUnrequestedPause = !isPlaying && isAdvancing(store.getState());
      if (isUnrequestedPause) interruptionTimeout = setTimeout(pauseIfInterrupted, TRANSIENT_STATE_MS);
    }),
  ];
  return () => {
    subscriptions.forEach((subscription) => subscription.remove());
    clearTimeout(bufferingTimeout);
    clearTimeout(interruptionTimeout);
  };
}
