import { useIsFocused } from "expo-router";
import { useVideoPlayer } from "expo-video";
import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { createPlayback, type Playback } from "../services/createPlayback";
import type { PlaybackOptions } from "../services/createPlaybackStore";
import { configurePlayer } from "../services/nativePlayer";
import { trackPosition } from "../services/trackPosition";
import { trackStatus } from "../services/trackStatus";

/**
 * Creates the playback of one video; give it a source with `usePlaybackSource`. `options` is read once, so give the
 * component a `key` per video. Time updates do not re-render the caller.
 */
export function usePlayback(options: PlaybackOptions = {}): Playback {
  // A source passed here would create a new player, at position zero, whenever its URL changed.
  const player = useVideoPlayer(null, configurePlayer);
  const [playback] = useState(() => createPlayback(player, options));

  useEffect(() => trackStatus(playback), [playback]);
  useEffect(() => trackPosition(playback), [playback]);

  // Not in a cleanup: on unmount the native player is released first, and any call to it throws.
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) playback.pause();
  }, [isFocused, playback]);

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "background") playback.pause();
    });
    return () => subscription.remove();
  }, [playback]);

  return playback;
}
