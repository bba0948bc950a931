import type { ReactElement } from "react";
import { View } from "react-native";
import type { Discipline } from "../../../api/types";
import { Card } from "../../../components/Card";
import { SlotMarker } from "../../../components/formations/SlotMarker";
import { Text } from "../../../components/Text";
import { Touchable } from "../../../components/Touchable";
import { getSlots } from "../../../core/formations/slots";
import { useSaveSlot } from "../../formations/hooks/useSaveSlot";

/** Asks for the user's slot while the round keeps flying. */
export function SlotPrompt({ discipline }: { discipline: Discipline }): ReactElement {
  const saveSlot = useSaveSlot(discipline);
  return (
    <Card className="px-1 pb-1.5 pt-2.5">
      <Text variant="label" className="px-2 pb-0.5">
        Which slot do you fly?
      </Text>
      <View className="flex-row flex-wrap">
        {getSlots(discipline).map((slot, slotIndex) => (
          <Touchable
            key={slot.name}
            accessibilityLabel={`I fly ${slot.name}`}
            onPress={() => saveSlot(slotIndex)}
            className="h-11 w-1/4 items-center justify-center"
          >
            <SlotMarker slot={slot} size={38} />
          </Touchable>
        ))}
      </View>
    </Card>
  );
}
