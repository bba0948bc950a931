import { router, type Href } from "expo-router";
import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import { TouchableCard } from "../../../components/Card";
import { Text } from "../../../components/Text";
import { ThemeScope } from "../../../theme/ThemeScope";

const ARTWORK_WIDTH_RATIO = 0.32;
const MAX_ARTWORK_SIZE = 180;

interface ToolTileProps {
  title: string;
  subtitle: string;
  href: Href;
  /** Renders artwork that is `size` points high and at most a quarter wider. */
  children: (size: number) => ReactElement;
}

/** Half of a row in the launcher. */
export function ToolTile({ title, subtitle, href, children: renderArtwork }: ToolTileProps): ReactElement {
  const { width } = useWindowDimensions();
  const isNarrowScreen = width < 360;
  const size = Math.min(Math.round(width * ARTWORK_WIDTH_RATIO), MAX_ARTWORK_SIZE);
  return (
    <TouchableCard
      accessibilityLabel={title}
      accessibilityHint={subtitle}
      onPress={() => router.push(href)}
      className="flex-1"
    >
      <View aria-hidden>
        <ThemeScope scheme="light" className="items-center bg-plate py-2">
          {renderArtwork(size)}
        </ThemeScope>
      </View>
      <View className={`gap-0.5 pb-3 pt-2.5 ${isNarrowScreen ? "pl-2.5 pr-1" : "px-3"}`}>
        <Text variant={isNarrowScreen ? "label" : "subheading"}>{title}</Text>
        <Text variant="caption" color="secondary">
          {subtitle}
        </Text>
      </View>
    </TouchableCard>
  );
}
