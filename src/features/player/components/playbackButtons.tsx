import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import StepBack from "lucide-react-native/icons/step-back";
import StepForward from "lucide-react-native/icons/step-forward";
import Volume2 from "lucide-react-native/icons/volume-2";
import VolumeX from "lucide-react-native/icons/volume-x";
import { useCallback, type ReactElement } from "react";
import { useStore } from "zustand";
import { IconButton } from "../../../components/IconButton";
import { useHoldToRepeat } from "../hooks/useHoldToRepeat";
import type { Playback } from "../services/createPlayback";

export function PlayButton({ playback, size = 56 }: { playback: Playback; size?: number }): ReactElement {
  const isPlaying = useStore(playback.store, (state) => state.isPlaying);
  return (
    <IconButton
      icon={isPlaying ? Pause : Play}
      accessibilityLabel={isPlaying ? "Pause" : "Play"}
      variant="primary"
      size={size}
      onPress={isPlaying ? playback.pause : playback.play}
    />
  );
}

export function StepButton({ playback, direction }: { playback: Playback; direction: 1 | -1 }): ReactElement {
  const isPlaying = useStore(playback.store, (state) => state.isPlaying);
  const pressProps = useHoldToRepeat(useCallback(() => playback.stepFrame(direction), [playback, direction]));
  return (
    <IconButton
      icon={direction === 1 ? StepForward : StepBack}
      accessibilityLabel={direction === 1 ? "Next frame" : "Previous frame"}
      accessibilityHint="Hold to keep stepping"
      variant="filled"
      size={52}
      disabled={isPlaying}
      {...pressProps}
    />
  );
}

export function MuteButton({ playback }: { playback: Playback }): ReactElement {
  const isMuted = useStore(playback.store, (state) => state.isMuted);
  return (
    <IconButton
      icon={isMuted ? VolumeX : Volume2}
      accessibilityLabel={isMuted ? "Unmute" : "Mute"}
      variant={isMuted ? "active" : "filled"}
      onPress={() => playback.setMuted(!isMuted)}
    />
  );
}
