import type { ReactElement } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { Text } from "../../../components/Text";
import { TimeReadout } from "../../player/components/TimeReadout";
import { getFrameIndex } from "../../player/core/frames";
import type { Playback } from "../../player/services/createPlayback";
import { formatSeconds } from "../../timer/core/labels";

interface VideoClockProps {
  playback: Playback;
  exitSec: number | null;
  workingTimeSec: number;
}

/** Shows the video's position until the exit is marked, and then the time from the exit. */
export function VideoClock({ playback, exitSec, workingTimeSec }: VideoClockProps): ReactElement {
  const { frameIndex, frameRate, stopTimeSec } = useStore(playback.store);
  if (exitSec === null || stopTimeSec === null) return <TimeReadout playback={playback} showsFrameNumber={false} />;

  const stopIndex = getFrameIndex(stopTimeSec, frameRate);
  const isAtTime = frameIndex >= stopIndex;
  const timeLabel = frameIndex === stopIndex ? "End of working time" : "After working time";
  const elapsedMs = ((frameIndex - getFrameIndex(exitSec, frameRate)) / frameRate) * 1000;
  return (
    <View className="flex-row items-baseline justify-between gap-3">
      <Text variant="display" color={isAtTime ? "warning" : "primary"} isTabular className="text-[32px] leading-[38px]">
        {formatSeconds(elapsedMs)}
      </Text>
      <Text variant="caption" color={isAtTime ? "warning" : "secondary"} maxFontSizeMultiplier={1.3}>
        {isAtTime ? timeLabel : `of ${workingTimeSec} s from exit`}
      </Text>
    </View>
  );
}
