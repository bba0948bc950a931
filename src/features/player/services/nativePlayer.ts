import type { VideoPlayer } from "expo-video";
import { Platform } from "react-native";
import { getSeekTargetSec, type SeekRule } from "../core/frames";
import type { PlaybackState } from "./createPlaybackStore";

const SEEK_RULE: SeekRule = Platform.OS === "android" ? "at_or_after" : "containing";

/** Also the most that playback overshoots a loop's end or the stop time before it is moved back. */
const TIME_UPDATE_INTERVAL_SEC = 1 / 30;

/** The native defaults of these properties differ between iOS and Android. */
export function configurePlayer(player: VideoPlayer): void {
  player.preservesPitch = true;
  player.audioMixingMode = "auto";
  player.keepScreenOnWhilePlaying = true;
}

export function applyPosition(player: VideoPlayer, { status, frameIndex, frameRate }: PlaybackState): void {
  if (status === "ready") player.currentTime = getSeekTargetSec(frameIndex, frameRate, SEEK_RULE);
}

export function applyTransport(player: VideoPlayer, state: PlaybackState): void {
  if (state.status !== "ready") return;
  player.muted = state.isMuted;
  player.scrubbingModeOptions = { scrubbingModeEnabled: state.isScrubbing };
  if (!state.isPlaying || state.isScrubbing) return suspendPlayer(player);

  // On iOS assigning the rate starts a paused video, so it is assigned only here.
  player.playbackRate = state.speed;
  player.play();
  player.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SEC;
}

/** Android would go on sending time updates while paused. */
export function suspendPlayer(player: VideoPlayer): void {
  player.pause();
  player.timeUpdateEventInterval = 0;
}
