import type { ReactElement } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { Text } from "../../../components/Text";
import { formatPlaybackTime } from "../core/formatPlaybackTime";
import type { Playback } from "../services/createPlayback";

interface TimeReadoutProps {
  playback: Playback;
  isCompact?: boolean;
  /** Pass false for a clip whose frame rate may vary, where frame numbers would be estimates. */
  showsFrameNumber?: boolean;
}

export function TimeReadout({ playback, isCompact = false, showsFrameNumber = true }: TimeReadoutProps): ReactElement {
  const { frameIndex, frameCount, frameRate, isBuffering } = useStore(playback.store);
  const lengthText = showsFrameNumber
    ? `Frame ${frameIndex + 1} of ${frameCount}`
    : `of ${formatPlaybackTime(frameCount / frameRate)}`;
  return (
    <View className={isCompact ? "min-w-32" : "flex-row flex-wrap items-baseline justify-between gap-x-3"}>
      <Text
        variant="display"
        isTabular
        className={isCompact ? "text-[20px] leading-[24px]" : "text-[32px] leading-[38px]"}
      >
        {formatPlaybackTime(frameIndex / frameRate)}
      </Text>
      <Text variant="caption" color="secondary" isTabular maxFontSizeMultiplier={1.3}>
        {isBuffering ? "Buffering…" : frameCount > 0 && lengthText}
      </Text>
    </View>
  );
}
