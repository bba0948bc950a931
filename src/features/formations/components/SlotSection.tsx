import { useState, type ReactElement } from "react";
import { View } from "react-native";
import type { Discipline } from "../../../api/types";
import { SlotMarker } from "../../../components/formations/SlotMarker";
import { SectionHeader } from "../../../components/SectionHeader";
import { Text } from "../../../components/Text";
import { Touchable } from "../../../components/Touchable";
import { getSlot, getSlots } from "../../../core/formations/slots";
import { useDiagramOptions } from "../hooks/useDiagramOptions";
import { SlotSheet } from "./SlotSheet";

interface SlotSectionProps {
  discipline: Discipline;
  /** The slot being viewed, which need not be the user's. */
  slot: number | undefined;
  onChange: (slot: number | undefined) => void;
}

/** Selects the slot to view. Tapping the selected slot again shows the whole team. */
export function SlotSection({ discipline, slot, onChange }: SlotSectionProps): ReactElement {
  const { highlightedSlot: userSlot } = useDiagramOptions(discipline);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = slot === undefined ? "Slots" : `${slot === userSlot ? "You:" : "As"} ${getSlot(discipline, slot).name}`;
  return (
    <View className="gap-3">
      <SectionHeader
        title={title}
        action={{ label: userSlot === undefined ? "Choose my slot" : "My slot", onPress: () => setIsSheetOpen(true) }}
      />
      <View className="-m-1 flex-row flex-wrap">
        {getSlots(discipline).map((candidate, index) => (
          <View key={candidate.name} className="w-1/4 p-1">
            <Touchable
              accessibilityLabel={`View ${candidate.name}`}
              aria-selected={index === slot}
              onPress={() => onChange(index === slot ? undefined : index)}
              className={`h-12 items-center justify-center rounded-control border ${index === slot ? "border-accent bg-accent-soft" : "border-border bg-surface"}`}
            >
              <SlotMarker slot={candidate} />
            </Touchable>
          </View>
        ))}
      </View>
      {slot === undefined && (
        <Text variant="caption" color="secondary">
          Tap a slot to see its job in words.
        </Text>
      )}
      <SlotSheet discipline={discipline} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </View>
  );
}
