import type { ReactElement } from "react";
import { View } from "react-native";
import { Text } from "../../../components/Text";
import { BLOCK_CODES } from "../../../core/formationCodes";
import { getElement } from "../../../core/formations/getElement";
import type { TimelineStep } from "../../../core/formations/motion/createTimeline";
import type { RehearsalDive } from "../core/RehearsalDive";

function describeStage(code: string, { kind }: TimelineStep): string {
  if (!BLOCK_CODES.includes(code)) return "Random";
  return kind === "inter" ? "Inter and close" : "First formation";
}

/** Only the code, at the dive's pace, so that the user recalls the picture. */
export function CodeDisplay({ dive, step }: { dive: RehearsalDive; step: TimelineStep }): ReactElement {
  const code = getElement(dive.codes, step.formationIndex);
  return (
    <View className="grow items-center px-4 pb-4">
      <View className="grow items-center justify-center">
        <Text variant="display" className="text-[160px] leading-[180px]">
          {code}
        </Text>
        <Text variant="subheading">{describeStage(code, step)}</Text>
      </View>
      <Text variant="caption" color="secondary" className="text-center">
        Picture your move and your grips.
      </Text>
    </View>
  );
}
