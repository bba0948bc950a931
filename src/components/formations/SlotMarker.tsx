import type { ReactElement } from "react";
import { View } from "react-native";
import type { Slot } from "../../core/formations/slots";
import { Text } from "../Text";

/** A slot's letters on its colour. It is decorative, so name the slot beside it or in its button's label. */
export function SlotMarker({ slot, size = 32 }: { slot: Slot; size?: number }): ReactElement {
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: slot.color }}
    >
      <Text variant="captionStrong" allowFontScaling={false} style={{ color: slot.labelColor }}>
        {slot.letters}
      </Text>
    </View>
  );
}
