import type { ReactElement } from "react";
import { View } from "react-native";
import { useDerivedValue } from "react-native-reanimated";
import { AnimationScrubber } from "../../../components/formations/AnimationScrubber";
import { Text } from "../../../components/Text";
import { useReactValue } from "../hooks/useReactValue";
import type { RehearsalPlayback } from "../hooks/useRehearsalPlayback";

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
      <AnimationScrubber
        playback={playback}
        label="Position in the round"
        value={score}
        maximum={targetScore}
        valueText={`Point ${score} of ${targetScore}`}
        onStep={(direction) => (direction === 1 ? playback.stepForward() : playback.stepBack())}
      />
      <ElapsedTime playback={playback} />
    </View>
  );
}
