import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import type { Playback } from "../services/createPlayback";
import { MuteButton, PlayButton, StepButton } from "./playbackButtons";

interface TransportControlsProps {
  playback: Playback;
  /** A 44-point control at the start of the row, opposite Mute. */
  leadingControl?: ReactNode;
}

export function TransportControls({ playback, leadingControl }: TransportControlsProps): ReactElement {
  return (
    <View className="flex-row items-center justify-between">
      <View className="w-[44px]">{leadingControl}</View>
      <StepButton playback={playback} direction={-1} />
      <PlayButton playback={playback} size={64} />
      <StepButton playback={playback} direction={1} />
      <MuteButton playback={playback} />
    </View>
  );
}
