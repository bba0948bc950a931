import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import { useStore } from "zustand";
import { Text } from "../../../components/Text";
import { formatCount } from "../../../core/formatCount";
import type { Playback } from "../../player/services/createPlayback";
import { TapArea } from "../../timer/components/TapArea";
import { PART_SUFFIXES } from "../../timer/core/labels";
import { getStep, listSequenceSteps } from "../../timer/core/sequenceSteps";
import type { TimerSetup } from "../../timer/core/TimerSession";
import type { MarkRefusal } from "../core/videoMarks";
import type { VideoRunStore } from "../services/createVideoRunStore";

const MESSAGE_BY_REFUSAL: Record<MarkRefusal, string> = {
  before_exit: "That frame is before the exit",
  after_working_time: "That frame is after working time",
  same_frame: "That frame is already marked",
  too_many_taps: "No more points fit in one result",
};

interface MarkPadProps {
  run: VideoRunStore;
  playback: Playback;
  setup: TimerSetup;
}

/** The large target under the video: its first tap marks the exit and each later one a point. */
export function MarkPad({ run, playback, setup }: MarkPadProps): ReactElement {
  const { marks, refusal, isGuarded } = useStore(run);
  const { exitSec, loggedTaps } = marks;
  const earlierTapCount = useStore(playback.store, ({ frameIndex, frameRate }) => {
    const frameEndMs = ((frameIndex + 1) / frameRate - (exitSec ?? 0)) * 1000;
    return loggedTaps.filter((tapMs) => tapMs < frameEndMs).length;
  });
  const nextStep = getStep(listSequenceSteps(setup), earlierTapCount);
  const action =
    exitSec === null ? "Mark exit" : `Log ${nextStep ? nextStep.code + PART_SUFFIXES[nextStep.part] : "point"}`;
  const status =
    exitSec === null ? "On the frame where the clock starts" : `${formatCount(loggedTaps.length, "point")} so far`;
  const isShortScreen = useWindowDimensions().height < 700;
  const color = isGuarded ? "background" : "on-accent";

  return (
    <TapArea
      accessibilityLabel={action}
      onTap={run.logMark}
      onActivate={run.logMark}
      className={isShortScreen ? "h-[76px]" : "h-[140px]"}
    >
      <View
        className={`flex-1 items-center justify-center rounded-card px-2 ${isGuarded ? "bg-primary" : "bg-accent"}`}
      >
        <Text variant="title" color={color} maxFontSizeMultiplier={1.2}>
          {isGuarded ? "TIME" : action}
        </Text>
        <Text variant="captionStrong" color={color} maxFontSizeMultiplier={1.2} numberOfLines={1}>
          {refusal ? MESSAGE_BY_REFUSAL[refusal] : status}
        </Text>
      </View>
    </TapArea>
  );
}
