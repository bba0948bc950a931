import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Icon } from "../../../components/Icon";
import { Text } from "../../../components/Text";

const BENEFITS = ["Every video, frame by frame", "Downloads for the dropzone", "New content as it is released"];

export function PlanBenefits(): ReactElement {
  return (
    <View className="gap-2.5">
      {BENEFITS.map((benefit) => (
        <View key={benefit} className="flex-row gap-3">
          <View className="h-6 w-6 items-center justify-center rounded-full bg-accent-soft">
            <Icon icon={Check} size={14} color="accent" />
          </View>
          <Text className="flex-1">{benefit}</Text>
        </View>
      ))}
    </View>
  );
}
