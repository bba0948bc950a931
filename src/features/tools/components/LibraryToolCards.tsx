import { router } from "expo-router";
import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import type { Discipline } from "../../../api/types";
import { TouchableCard } from "../../../components/Card";
import { Text } from "../../../components/Text";
import { FormationArtwork } from "../../formations/components/FormationArtwork";

const TOOLS = [
  { title: "Dive pool", subtitle: "Every code", artworkCode: "M", href: "/pool" },
  { title: "Flash cards", subtitle: "Self-test", artworkCode: "J", href: "/flash-cards" },
] as const;

/** Compact entries to the dive pool and the flash cards. It has no outer padding. */
export function LibraryToolCards({ discipline }: { discipline: Discipline }): ReactElement {
  const isNarrowScreen = useWindowDimensions().width < 360;
  return (
    <View className="flex-row gap-2">
      {TOOLS.map(({ title, subtitle, artworkCode, href }) => (
        <TouchableCard
          key={href}
          accessibilityLabel={title}
          onPress={() => router.push(href)}
          className="flex-1 flex-row items-center gap-2 p-2"
        >
          <FormationArtwork discipline={discipline} code={artworkCode} size={isNarrowScreen ? 36 : 52} />
          <View className="flex-1">
            <Text variant={isNarrowScreen ? "captionStrong" : "label"}>{title}</Text>
            <Text variant="caption" color="secondary" numberOfLines={1}>
              {subtitle}
            </Text>
          </View>
        </TouchableCard>
      ))}
    </View>
  );
}
