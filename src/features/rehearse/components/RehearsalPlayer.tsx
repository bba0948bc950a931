import type { ReactElement, ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useDerivedValue } from "react-native-reanimated";
import { getElement } from "../../../core/formations/getElement";
import { getStepIndex } from "../../../core/formations/motion/getTimelineFrame";
import { ThemeScope } from "../../../theme/ThemeScope";
import { getScore } from "../core/pacing";
import type { RehearsalDive, RehearsalView } from "../core/RehearsalDive";
import { useHapticBeat } from "../hooks/useHapticBeat";
import { useReactValue } from "../hooks/useReactValue";
import { useRehearsalPlayback } from "../hooks/useRehearsalPlayback";
import { CodeDisplay } from "./CodeDisplay";
import { CueCard } from "./CueCard";
import { PlaybackControls } from "./PlaybackControls";
import { RoundScrubber } from "./RoundScrubber";
import { SlotPrompt } from "./SlotPrompt";
import { Stage } from "./Stage";
import { StageCaptions } from "./StageCaptions";
import { StageHeader } from "./StageHeader";

export interface PlayerControls {
  view: RehearsalView;
  onChangeView: (view: RehearsalView) => void;
  onOpenSettings: () => void;
  /** Shown under the playback controls. */
  footer: ReactNode;
}

interface RehearsalPlayerProps extends PlayerControls {
  dive: RehearsalDive;
  hasHapticBeat: boolean;
}

/** It renders twice per point: when the point scores, and when the next motion starts. */
export function RehearsalPlayer({
  dive,
  view,
  hasHapticBeat,
  onChangeView,
  onOpenSettings,
  footer,
}: RehearsalPlayerProps): ReactElement {
  const { timeline, discipline, flyer } = dive;
  const playback = useRehearsalPlayback(timeline);
  const { timeMs } = playback;
  const targetScore = timeline.steps.length;
  // Both values lag a lowered target score by one render.
  const score = Math.min(targetScore, useReactValue(useDerivedValue(() => getScore(timeline, timeMs.get()))));
  const stepIndex = Math.min(
    targetScore - 1,
    useReactValue(useDerivedValue(() => getStepIndex(timeline, timeMs.get()))),
  );
  const step = getElement(timeline.steps, stepIndex);
  const isCodesOnly = view === "codesOnly";
  const isMyView = view === "myView" && flyer !== undefined;
  useHapticBeat(score, hasHapticBeat && playback.isPlaying);

  return (
    <>
      <ScrollView contentContainerStyle={{ flexGrow: 1, gap: 8, paddingHorizontal: 16, paddingTop: 12 }}>
        <ThemeScope scheme="light" className="min-h-[200px] grow overflow-hidden rounded-card bg-plate">
          <StageHeader dive={dive} step={step} score={score} onPressScore={onOpenSettings} />
          {isCodesOnly ? (
            <CodeDisplay dive={dive} step={step} />
          ) : (
            <>
              <Stage timeline={timeline} timeMs={timeMs} discipline={discipline} flyer={flyer} isMyView={isMyView} />
              <StageCaptions dive={dive} step={step} />
            </>
          )}
        </ThemeScope>
        {!isCodesOnly &&
          (flyer === undefined ? (
            <SlotPrompt discipline={discipline} />
          ) : (
            <CueCard dive={dive} flyer={flyer} score={score} />
          ))}
      </ScrollView>
      <View className="px-4 pb-2">
        <RoundScrubber playback={playback} score={score} targetScore={targetScore} />
        <PlaybackControls playback={playback} view={view} hasSlot={flyer !== undefined} onChangeView={onChangeView} />
        {footer && <View className="pb-1 pt-3">{footer}</View>}
      </View>
    </>
  );
}
