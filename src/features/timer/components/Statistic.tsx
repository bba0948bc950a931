import type { ReactElement } from "react";
import { View } from "react-native";
import { Text } from "../../../components/Text";

interface StatisticProps {
  label: string;
  value: string;
  className?: string;
}

export function Statistic({ label, value, className }: StatisticProps): ReactElement {
  return (
    <View accessible aria-label={`${label}: ${value}`} className={className}>
      <Text variant="overline" color="secondary">
        {label}
      </Text>
      <Text variant="subheading" isTabular>
        {value}
      </Text>
    </View>
  );
}
