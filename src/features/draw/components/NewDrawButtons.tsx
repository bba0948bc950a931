import { router } from "expo-router";
import ClipboardPaste from "lucide-react-native/icons/clipboard-paste";
import Dices from "lucide-react-native/icons/dices";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "../../../components/Button";

export function NewDrawButtons(): ReactElement {
  return (
    <View className="flex-row gap-2">
      <Button
        label="Paste"
        accessibilityLabel="Paste a draw"
        icon={ClipboardPaste}
        className="flex-1"
        onPress={() => router.push("/draws/paste")}
      />
      <Button
        label="Generate"
        accessibilityLabel="Generate a draw"
        icon={Dices}
        variant="secondary"
        className="flex-1"
        onPress={() => router.push("/draws/new")}
      />
    </View>
  );
}
