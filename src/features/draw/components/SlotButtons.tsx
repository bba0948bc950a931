import type { ReactElement } from "react";
import { View } from "react-native";
import type { Discipline } from "../../../api/types";
import { SlotMarker } from "../../../components/formations/SlotMarker";
import { Text } from "../../../components/Text";
import { Touchable } from "../../../components/Touchable";
import { getSlots } from "../../../core/formations/slots";

interface SlotButtonsProps {
  discipline: Discipline;
  /** Precedes the slot's name in each button's accessibility label. */
  labelPrefix: string;
  onPress: (slotIndex: number) => void;
}

/** One button per slot. The two rows of 8-way leave no room for the names. */
export function SlotButtons({ discipline, labelPrefix, onPress }: SlotButtonsProps): ReactElement {
  const hasNames = discipline === "4way";
  return (
    <View className="flex-row flex-wrap">
      {getSlots(discipline).map((slot, slotIndex) => (
        <Touchable
          key={slot.name}
          accessibilityLabel={`${labelPrefix} ${slot.name}`}
          onPress={() => onPress(slotIndex)}
          className="min-h-11 w-1/4 items-center gap-0.5 py-[3px]"
        >
          <SlotMarker slot={slot} size={38} />
          {hasNames && (
            <Text variant="caption" color="secondary" maxFontSizeMultiplier={1.2} numberOfLines={1}>
              {slot.name.replace(" Center", "")}
            </Text>
          )}
        </Touchable>
      ))}
    </View>
  );
}
