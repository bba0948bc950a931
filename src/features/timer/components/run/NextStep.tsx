import type { ReactElement } from "react";
import { View } from "react-native";
import type { Discipline } from "../../../../api/types";
import { Text } from "../../../../components/Text";
import { useFormation } from "../../../catalogue/hooks/useFormation";
import { PART_SUFFIXES } from "../../core/labels";
import type { SequenceStep } from "../../core/sequenceSteps";
import { StepDiagram } from "../StepDiagram";

interface NextStepProps {
  discipline: Discipline;
  step: SequenceStep;
  label: string;
  size: number;
}

export function NextStep({ discipline, step: { code, part }, label, size }: NextStepProps): ReactElement {
  const geometry = useFormation(discipline, code)?.geometry;
  const name = part === "second" ? geometry?.block?.second.name : geometry?.first.name;
  return (
    <View className="flex-row items-center justify-center gap-4" style={{ height: size }}>
      <StepDiagram discipline={discipline} code={code} part={part} size={size} />
      <View className={geometry ? "w-[128px]" : "items-center"}>
        <Text variant="overline" color="secondary" maxFontSizeMultiplier={1.2}>
          {label + PART_SUFFIXES[part]}
        </Text>
        <Text variant="display" className="text-[60px] leading-[66px]">
          {code}
        </Text>
        {name && (
          <Text variant="subheading" numberOfLines={2} maxFontSizeMultiplier={1.2}>
            {name}
          </Text>
        )}
      </View>
    </View>
  );
}
