import ChevronDown from "lucide-react-native/icons/chevron-down";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { goBack } from "../../../components/goBack";
import { IconButton } from "../../../components/IconButton";
import { Text } from "../../../components/Text";

export function CloseButton(): ReactElement {
  return <IconButton icon={ChevronDown} accessibilityLabel="Close player" onPress={goBack} />;
}

interface PlayerHeaderProps {
  title?: string;
  subtitle?: string;
  actions?: ReactNode;
}

export function PlayerHeader({ title, subtitle, actions }: PlayerHeaderProps): ReactElement {
  return (
    <View className="min-h-14 flex-row items-center px-1 py-1">
      <CloseButton />
      <View className="flex-1">
        {title && (
          <Text variant="label" role="heading" numberOfLines={2} maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
        )}
        {subtitle && (
          <Text variant="caption" color="secondary" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {subtitle}
          </Text>
        )}
      </View>
      <View className="flex-row">{actions}</View>
    </View>
  );
}
