import type { ReactElement } from "react";
import { View } from "react-native";
import { Text } from "../../../components/Text";
import { DISCIPLINE_LABELS } from "../../../core/disciplines";
import type { CardFront } from "../core/cardLabels";
import type { CardFaceProps } from "./AnswerFace";
import { PanelGrid } from "./PanelGrid";

/** The heading and the hint. */
const TEXT_HEIGHT = 64;

export function QuestionFace({
  formation,
  slot,
  width,
  height,
  front,
}: CardFaceProps & { front: CardFront }): ReactElement {
  return (
    <View className="flex-1 p-4">
      <Text variant="overline" color="secondary" maxFontSizeMultiplier={1.3} className="text-center">
        {front === "code" ? `${DISCIPLINE_LABELS[formation.discipline]} ${formation.kind}` : "Which formation is this?"}
      </Text>
      <View className="flex-1 justify-center">
        {front === "code" ? (
          <Text variant="display" className="text-center text-[144px] leading-[160px]">
            {formation.code}
          </Text>
        ) : (
          <PanelGrid isAnonymous formation={formation} slot={slot} width={width} height={height - TEXT_HEIGHT} />
        )}
      </View>
      <Text variant="caption" color="secondary" maxFontSizeMultiplier={1.3} className="text-center">
        {"Tap to flip\nSwipe left for again, right for known"}
      </Text>
    </View>
  );
}
