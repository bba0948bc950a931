import { Image } from "expo-image";
import type { LucideIcon } from "lucide-react-native";
import Clapperboard from "lucide-react-native/icons/clapperboard";
import FileText from "lucide-react-native/icons/file-text";
import Grid3x3 from "lucide-react-native/icons/grid-3x3";
import Images from "lucide-react-native/icons/images";
import ListOrdered from "lucide-react-native/icons/list-ordered";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import type { ContentItem } from "../../../api/types";
import { FormationDiagram } from "../../../components/formations/FormationDiagram";
import { Icon } from "../../../components/Icon";
import { Text } from "../../../components/Text";
import { useServices } from "../../../composition/ServicesContext";
import { ThemeScope } from "../../../theme/ThemeScope";
import { useFormation } from "../../catalogue/hooks/useFormation";
import { useSavedPosterUri } from "../../downloads/hooks/useSavedPosterUri";
import { getPosterUrl } from "../../media/api/getPosterUrl";
import { getCoverFormationCode } from "../core/getCoverFormationCode";
import { formatDuration, type ItemType } from "../core/itemLabels";

const ICON_BY_TYPE: Record<ItemType, LucideIcon> = {
  video: Clapperboard,
  article: FileText,
  pictures: Images,
  continuity_plan: ListOrdered,
  chart: Grid3x3,
};

interface ItemThumbnailProps {
  item: ContentItem;
  /** In points. */
  width: number;
  /** In points; 16:9 by default. */
  height?: number;
}

function FallbackArtwork({ item, width, height }: Required<ItemThumbnailProps>): ReactElement {
  const formation = useFormation(item.discipline, getCoverFormationCode(item));
  if (formation) return <FormationDiagram formation={formation} size={height} width={width} />;
  return (
    <ThemeScope scheme="light" className="flex-1 items-center justify-center">
      <Icon icon={ICON_BY_TYPE[item.type]} size={Math.min(56, Math.round(height * 0.42))} color="accent" />
    </ThemeScope>
  );
}

/** Decorative. Shows the poster, or else the item's formation or type, so that a list is complete offline too. */
export function ItemThumbnail({
  item,
  width,
  height = Math.round((width * 9) / 16),
}: ItemThumbnailProps): ReactElement {
  const { apiUrl, connectivity } = useServices();
  const isOffline = useStore(connectivity.store, (state) => state.isOffline);
  const savedUri = useSavedPosterUri(item);
  const posterUri = savedUri === null ? item.posterKey && getPosterUrl(apiUrl, item.posterKey) : savedUri;
  // A failure holds for one poster and one connection state: rows are recycled, and a reconnect deserves a new attempt.
  const attemptKey = `${posterUri}/${isOffline}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState<string>();
  const hasPoster = item.posterKey !== null && failedAttemptKey !== attemptKey;

  return (
    <View aria-hidden className="overflow-hidden rounded-control bg-plate" style={{ width, height }}>
      {/* Offline, a poster that is not on disk can take long to fail, so the fallback waits underneath it. */}
      {(!hasPoster || (isOffline && savedUri === null)) && (
        <FallbackArtwork item={item} width={width} height={height} />
      )}
      {hasPoster && posterUri && (
        <Image
          testID="item-poster"
          source={posterUri}
          recyclingKey={item.posterKey}
          cachePolicy="memory-disk"
          contentFit="cover"
          accessibilityLabel=""
          onError={() => setFailedAttemptKey(attemptKey)}
          style={StyleSheet.absoluteFill}
        />
      )}
      {/* The dark half of a poster would otherwise merge with the dark background. */}
      <View className="absolute inset-0 rounded-control border border-border" />
      {item.durationSec !== null && (
        <ThemeScope scheme="dark" className="absolute bottom-1 right-1 rounded-md bg-background px-1">
          <Text variant="overline" isTabular maxFontSizeMultiplier={1.2}>
            {formatDuration(item.durationSec)}
          </Text>
        </ThemeScope>
      )}
    </View>
  );
}
