import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { ContentItem } from "../../../api/types";
import { FormationDiagram } from "../../../components/formations/FormationDiagram";
import { Icon } from "../../../components/Icon";
import { Text } from "../../../components/Text";
import { ThemeScope } from "../../../theme/ThemeScope";
import { useFormation } from "../../catalogue/hooks/useFormation";
import { getCoverFormationCode } from "../core/getCoverFormationCode";
import { formatDuration } from "../core/itemLabels";
import { usePoster } from "../hooks/usePoster";
import { ICON_BY_TYPE } from "./typeIcons";

const ASPECT_RATIO = 16 / 9;
const BORDER_WIDTH = 1;
/** Moves a diagram clear of the duration, in points. */
const DURATION_INSET = 26;
/** On the left, where an animation's poster has its text panel and no flyer. */
const BADGE_CLASS = "absolute bottom-1 left-1 rounded-md bg-background";

interface ItemThumbnailProps {
  item: ContentItem;
  /** In points. */
  width: number;
}

/** Decorative. Shows the poster, or else the item's formation or type, so that a list is complete offline too. */
export function ItemThumbnail({ item, width }: ItemThumbnailProps): ReactElement {
  const poster = usePoster(item);
  const formation = useFormation(item.discipline, getCoverFormationCode(item));
  const innerWidth = width - 2 * BORDER_WIDTH;
  const innerHeight = Math.round(innerWidth / ASPECT_RATIO);
  const diagramInset = item.durationSec === null ? 0 : DURATION_INSET;
  const hasPicture = !poster.isUnavailable || formation !== undefined;

  return (
    <View aria-hidden className="overflow-hidden rounded-control border border-border" style={{ width }}>
      <ThemeScope
        scheme={poster.isUnavailable ? "light" : "dark"}
        className={poster.isUnavailable ? "bg-plate" : "bg-surface"}
      >
        <View className="items-center justify-center" style={{ height: innerHeight }}>
          {poster.isUnavailable && formation && (
            <View className="self-end">
              <FormationDiagram formation={formation} size={innerHeight} width={innerWidth - diagramInset} />
            </View>
          )}
          {!hasPicture && (
            <Icon icon={ICON_BY_TYPE[item.type]} size={Math.min(56, Math.round(innerHeight * 0.42))} color="accent" />
          )}
        </View>
      </ThemeScope>
      {poster.uri !== undefined && (
        <Image
          testID="item-poster"
          source={poster.uri}
          recyclingKey={item.posterKey}
          cachePolicy="memory-disk"
          contentFit="contain"
          accessibilityLabel=""
          onLoad={poster.reportLoad}
          onError={poster.reportError}
          style={StyleSheet.absoluteFill}
        />
      )}
      {item.durationSec !== null && (
        <ThemeScope scheme="dark" className={`${BADGE_CLASS} px-1`}>
          <Text variant="overline" isTabular maxFontSizeMultiplier={1.2}>
            {formatDuration(item.durationSec)}
          </Text>
        </ThemeScope>
      )}
      {item.type !== "video" && hasPicture && (
        <ThemeScope scheme="dark" className={`${BADGE_CLASS} p-[3px]`}>
          <Icon icon={ICON_BY_TYPE[item.type]} size={12} />
        </ThemeScope>
      )}
    </View>
  );
}
