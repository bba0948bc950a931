import ChevronDown from "lucide-react-native/icons/chevron-down";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Icon } from "../../../components/Icon";
import { Text } from "../../../components/Text";
import { Touchable } from "../../../components/Touchable";
import type { TimelineStep } from "../../../core/formations/motion/createTimeline";
import type { RehearsalDive } from "../core/RehearsalDive";

interface StageHeaderProps {
  dive: RehearsalDive;
  step: TimelineStep;
  score: number;
  onPressScore: () => void;
}

/** The sequence with the current formation marked, and the score against the target. */
export function StageHeader({ dive: { codes, timeline }, step, score, onPressScore }: StageHeaderProps): ReactElement {
  const targetScore = timeline.steps.length;
  return (
    <View className="flex-row items-start pl-2.5 pr-2 pt-0.5">
      <View
        accessible
        aria-label={`${codes.join(", ")}. Now on ${codes[step.formationIndex]}`}
        className="flex-1 flex-row flex-wrap pt-1.5"
      >
        {codes.map((code, index) => {
          const isCurrent = index === step.formationIndex;
          return (
            <View
              key={index}
              className={`h-8 min-w-8 items-center justify-center rounded-full px-1.5 ${isCurrent ? "bg-primary" : "bg-transparent"}`}
            >
              <Text variant="subheading" color={isCurrent ? "background" : "secondary"} maxFontSizeMultiplier={1.3}>
                {code}
              </Text>
            </View>
          );
        })}
      </View>
      <Touchable
        accessibilityLabel={`Score ${score} of ${targetScore}. Change the target`}
        onPress={onPressScore}
        className="h-11 w-24 flex-row items-center justify-end gap-1"
      >
        <Text variant="title" isTabular maxFontSizeMultiplier={1}>
          {score}
        </Text>
        <Text variant="captionStrong" color="secondary" isTabular maxFontSizeMultiplier={1}>
          of {targetScore}
        </Text>
        <Icon icon={ChevronDown} size={16} color="secondary" />
      </Touchable>
    </View>
  );
}
