import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";
import type { Formation } from "../../../api/types";
import { Text } from "../../../components/Text";
import { describeGrips } from "../../../core/formations/describeGrips";
import { getSlot, type Slot } from "../../../core/formations/slots";
import { BlockSteps } from "./BlockSteps";
import { PanelGrid } from "./PanelGrid";

export interface CardFaceProps {
  /** Already mirrored, if the user mirrors diagrams. */
  formation: Formation;
  slot: number | undefined;
  /** The space inside the card's border and padding, in points. */
  width: number;
  height: number;
}

const CODE_HEIGHT = 52;
/** A random's name and up to three lines of grips. */
const RANDOM_TEXT_HEIGHT = 90;

function SlotBadge({ slot }: { slot: Slot }): ReactElement {
  return (
    <View className="shrink rounded-full px-2.5 py-1" style={{ backgroundColor: slot.color }}>
      <Text variant="captionStrong" style={{ color: slot.labelColor }}>{`You: ${slot.name}`}</Text>
    </View>
  );
}

function RandomAnswer({ formation, slot, width, height }: CardFaceProps): ReactElement {
  return (
    <>
      <PanelGrid formation={formation} slot={slot} width={width} height={height - RANDOM_TEXT_HEIGHT} />
      <Text variant="title">{formation.name}</Text>
      {slot !== undefined && (
        <Text variant="caption" color="secondary" className="mt-0.5">
          {describeGrips(formation.geometry.first.grips, formation.discipline, slot)}
        </Text>
      )}
    </>
  );
}

/** It scrolls when large text or a long description does not fit. */
export function AnswerFace({ formation, slot, width, height }: CardFaceProps): ReactElement {
  const content = { formation, width, height: height - CODE_HEIGHT };
  const blockAnswer =
    slot === undefined ? <PanelGrid {...content} slot={slot} /> : <BlockSteps {...content} slot={slot} />;
  return (
    <ScrollView contentContainerStyle={{ flexGrow: 1, padding: 16 }}>
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="display" className="text-[48px]" style={{ lineHeight: CODE_HEIGHT }}>
          {formation.code}
        </Text>
        {slot !== undefined && <SlotBadge slot={getSlot(formation.discipline, slot)} />}
      </View>
      {formation.kind === "block" ? blockAnswer : <RandomAnswer {...content} slot={slot} />}
    </ScrollView>
  );
}
