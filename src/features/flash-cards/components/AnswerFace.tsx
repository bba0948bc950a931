import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";
import type { Formation } from "../../../api/types";
import { FormationDiagram } from "../../../components/formations/FormationDiagram";
import { listFormationPanels } from "../../../components/formations/listFormationPanels";
import { Text } from "../../../components/Text";
import { getSlot, type Slot } from "../../../core/formations/slots";
import { describeSlotSteps } from "../../formations/core/describeSlotSteps";

export interface CardFaceProps {
  /** Already mirrored, if the user mirrors diagrams. */
  formation: Formation;
  slot: number | undefined;
  /** The card's size in points. */
  width: number;
  height: number;
}

/** The card's border and padding, and with them its code. */
const RESERVED_WIDTH = 34;
const RESERVED_HEIGHT = 110;
/** A random's name and up to four lines of grips. */
const RANDOM_TEXT_HEIGHT = 100;
const MIN_DIAGRAM_SIZE = 88;

function SlotBadge({ slot }: { slot: Slot }): ReactElement {
  return (
    <View className="shrink rounded-full px-2.5 py-1" style={{ backgroundColor: slot.color }}>
      <Text variant="captionStrong" style={{ color: slot.labelColor }}>{`You: ${slot.name}`}</Text>
    </View>
  );
}

/** A random fills the card above its name. A block's panels run down the card, each beside its name. */
export function AnswerFace({ formation, slot, width, height }: CardFaceProps): ReactElement {
  const isBlock = formation.kind === "block";
  const steps = slot === undefined ? [] : describeSlotSteps(formation, slot);
  const contentWidth = width - RESERVED_WIDTH;
  const contentHeight = height - RESERVED_HEIGHT;
  const diagramHeight = Math.max(isBlock ? contentHeight / 3 : contentHeight - RANDOM_TEXT_HEIGHT, MIN_DIAGRAM_SIZE);
  const blockDiagramWidth = contentWidth * (slot === undefined ? 0.62 : 0.46);

  return (
    <ScrollView contentContainerStyle={{ flexGrow: 1, gap: 6, padding: 16 }}>
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="display" className="text-[48px] leading-[52px]">
          {formation.code}
        </Text>
        {slot !== undefined && <SlotBadge slot={getSlot(formation.discipline, slot)} />}
      </View>
      {listFormationPanels(formation).map(({ panel, name }, index) => (
        <View key={panel} className={isBlock ? "grow flex-row items-center gap-2" : "grow"}>
          <View className={isBlock ? "" : "grow justify-center"}>
            <FormationDiagram
              formation={formation}
              panel={panel}
              highlightedSlot={slot}
              width={isBlock ? blockDiagramWidth : contentWidth}
              size={diagramHeight}
            />
          </View>
          <View className={`gap-0.5 ${isBlock ? "flex-1" : ""}`}>
            <Text variant={isBlock ? "label" : "title"}>{name}</Text>
            {steps[index] && (
              <Text variant="caption" color="secondary">
                {steps[index].text}
              </Text>
            )}
          </View>
        </View>
      ))}
    </ScrollView>
  );
}
