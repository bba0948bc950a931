import type { ReactElement } from "react";
import { View } from "react-native";
import { useDerivedValue } from "react-native-reanimated";
import { Text } from "../../../components/Text";
import { InterScrubber } from "../../formations/components/InterScrubber";
import { useReactValue } from "../hooks/useReactValue";
import type { RehearsalPlayback } from "../hooks/useRehearsalPlayback";

const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

interface RoundScrubberProps {
  playback: RehearsalPlayback;
  score: number;
  targetScore: number;
}

function ElapsedTime({ playback: { progress, workingTimeMs } }: Pick<RoundScrubberProps, "playback">): ReactElement {
  const elapsedSec = useReactValue(useDerivedValue(() => Math.floor((progress.get() * workingTimeMs) / 1000)));
  return (
    <Text
      variant="captionStrong"
      color="secondary"
      isTabular
      maxFontSizeMultiplier={1.3}
      className="min-w-16 text-right"
    >
      {elapsedSec} / {workingTimeMs / 1000} s
    </Text>
  );
}

/** A finger scrubs through time, and a screen reader steps by point. */
export function RoundScrubber({ playback, score, targetScore }: RoundScrubberProps): ReactElement {
  return (
    <View className="-my-0.5 flex-row items-center gap-1">
      <View
        accessible
        role="slider"
        aria-label="Position in the round"
        aria-valuemin={0}
        aria-valuemax={targetScore}
        aria-valuenow={score}
        aria-valuetext={`Point ${score} of ${targetScore}`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === "increment" ? playback.stepForward() : playback.stepBack()
        }
        className="flex-1"
      >
        <View aria-hidden className="flex-row">
          <InterScrubber playback={{ ...playback, pausedProgress: undefined }} />
        </View>
      </View>
      <ElapsedTime playback={playback} />
    </View>
  );
}
