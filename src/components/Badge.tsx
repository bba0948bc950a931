import type { ReactElement } from "react";
import { View } from "react-native";
import { Text } from "./Text";
import { STYLE_BY_TONE, type Tone } from "./tones";

export function Badge({ label, tone = "accent" }: { label: string; tone?: Tone }): ReactElement {
  const { className, color } = STYLE_BY_TONE[tone];
  return (
    <View className={`rounded-full px-2.5 py-0.5 ${className}`}>
      <Text variant="captionStrong" color={color} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}
