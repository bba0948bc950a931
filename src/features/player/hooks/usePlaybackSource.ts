import { useEffect, useEffectEvent, useReducer } from "react";
import { useServices } from "../../../composition/ServicesContext";
import { connectSource, type VideoSource } from "../services/connectSource";
import type { Playback } from "../services/createPlayback";

/**
 * Plays what `resolveSource` returns. It is called on mount, on recovery and on retry, never because it changed, so a
 * download that finishes does not restart the video. Returns the retry function; reconnecting also retries a failure.
 */
export function usePlaybackSource(playback: Playback, resolveSource: () => Promise<VideoSource>): () => void {
  const { connectivity, getCurrentTime } = useServices();
  const [attemptCount, retry] = useReducer((count: number) => count + 1, 1);
  const resolveLatestSource = useEffectEvent(resolveSource);

  useEffect(
    () => connectSource(playback, { resolveSource: () => resolveLatestSource(), getCurrentTime }),
    [playback, getCurrentTime, attemptCount],
  );

  useEffect(
    () =>
      connectivity.subscribeToReconnect(() => {
        if (playback.store.getState().status === "error") retry();
      }),
    [connectivity, playback],
  );

  return retry;
}
