import type { ReactElement } from "react";
import { View } from "react-native";
import type { Formation } from "../../../api/types";
import { FormationDiagram } from "../../../components/formations/FormationDiagram";
import { Text } from "../../../components/Text";
import { describeSlotSteps, describeSlotSwitch } from "../../formations/core/describeSlotSteps";

/** The words keep this width, and the diagram takes the rest. */
const TEXT_WIDTH = 176;
const ROW_PADDING = 4;

interface BlockStepsProps {
  formation: Formation;
  slot: number;
  width: number;
  height: number;
}

/** A block's panels, one to a row, each beside the job of `slot`. */
export function BlockSteps({ formation, slot, width, height }: BlockStepsProps): ReactElement {
  const steps = describeSlotSteps(formation, slot);
  const switchText = describeSlotSwitch(formation, slot);
  const diagramHeight = Math.max(0, height / steps.length - 2 * ROW_PADDING - 1);
  return (
    <View className="grow">
      {steps.map(({ panel, name, text }, index) => (
        <View
          key={panel}
          className={`grow flex-row items-center ${index > 0 ? "border-t border-border" : ""}`}
          style={{ paddingVertical: ROW_PADDING }}
        >
          <FormationDiagram
            formation={formation}
            panel={panel}
            highlightedSlot={slot}
            width={Math.max(0, width - TEXT_WIDTH)}
            size={diagramHeight}
          />
          <View className="flex-1 pl-2">
            <Text variant="label">{name}</Text>
            <Text variant="caption" color="secondary">
              {text}
            </Text>
            {panel === "second" && switchText !== undefined && <Text variant="captionStrong">{switchText}</Text>}
          </View>
        </View>
      ))}
    </View>
  );
}
