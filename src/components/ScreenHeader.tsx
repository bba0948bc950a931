import ChevronLeft from "lucide-react-native/icons/chevron-left";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { goBack } from "./goBack";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

const MAX_FONT_SCALE = 1.3;

export interface ScreenHeaderProps {
  title: string;
  /** A second line, for what would not fit in `title` on a small phone. */
  subtitle?: string;
  /** A tab has a larger title and no back button. */
  isTab?: boolean;
  actions?: ReactNode;
  onBack?: () => void;
}

export function ScreenHeader({
  title,
  subtitle,
  isTab = false,
  actions,
  onBack = goBack,
}: ScreenHeaderProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View className="border-b border-border bg-surface" style={{ paddingTop: insets.top }}>
      <View className={`min-h-[60px] flex-row items-center gap-1 pr-4 ${isTab ? "pl-4" : "pl-1"}`}>
        {!isTab && <IconButton icon={ChevronLeft} accessibilityLabel="Back" size={48} onPress={onBack} />}
        <View className="flex-1 py-1">
          <Text
            variant={isTab ? "title" : "heading"}
            role="heading"
            numberOfLines={subtitle === undefined ? 2 : 1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="caption" color="secondary" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {subtitle}
            </Text>
          )}
        </View>
        <View className="flex-row items-center gap-2">{actions}</View>
      </View>
    </View>
  );
}
