import type { ReactElement } from "react";
import { View } from "react-native";
import { FormationDiagram } from "../../../components/formations/FormationDiagram";
import { listFormationPanels } from "../../../components/formations/listFormationPanels";
import { Text } from "../../../components/Text";
import { DISCIPLINE_LABELS } from "../../../core/disciplines";
import type { CardFront } from "../core/cardLabels";
import type { CardFaceProps } from "./AnswerFace";

/** The card's padding, heading and hint. */
const RESERVED_HEIGHT = 104;
const RESERVED_WIDTH = 34;

export function QuestionFace({
  formation,
  slot,
  width,
  height,
  front,
}: CardFaceProps & { front: CardFront }): ReactElement {
  const panels = listFormationPanels(formation);
  return (
    <View className="flex-1 items-center p-4">
      <Text variant="overline" color="secondary" maxFontSizeMultiplier={1.3}>
        {front === "code" ? `${DISCIPLINE_LABELS[formation.discipline]} ${formation.kind}` : "Which formation is this?"}
      </Text>
      <View className="flex-1 items-center justify-center">
        {front === "code" ? (
          <Text variant="display" className="text-[144px] leading-[160px]">
            {formation.code}
          </Text>
        ) : (
          panels.map(({ panel }) => (
            <FormationDiagram
              key={panel}
              formation={formation}
              panel={panel}
              highlightedSlot={slot}
              accessibilityLabel="Diagram"
              width={width - RESERVED_WIDTH}
              size={Math.max(0, height - RESERVED_HEIGHT) / panels.length}
            />
          ))
        )}
      </View>
      <Text variant="caption" color="secondary" maxFontSizeMultiplier={1.3} className="text-center">
        {"Tap to flip\nSwipe left for again, right for known"}
      </Text>
    </View>
  );
}
