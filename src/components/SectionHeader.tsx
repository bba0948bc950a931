import type { ReactElement } from "react";
import { View } from "react-native";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface SectionHeaderProps {
  title: string;
  action?: { label: string; onPress: () => void };
}

export function SectionHeader({ title, action }: SectionHeaderProps): ReactElement {
  return (
    <View className="flex-row items-center justify-between gap-3">
      <Text variant="subheading" role="heading" className="shrink">
        {title}
      </Text>
      {action && (
        <Touchable
          accessibilityLabel={`${action.label}: ${title}`}
          onPress={action.onPress}
          className="-my-2.5 min-h-11 min-w-11 items-end justify-center"
        >
          <Text variant="label" color="accent">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
