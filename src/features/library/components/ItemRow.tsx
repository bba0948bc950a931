import Lock from "lucide-react-native/icons/lock";
import { memo, type ReactElement } from "react";
import { View } from "react-native";
import type { ContentItem } from "../../../api/types";
import { Icon } from "../../../components/Icon";
import { Text } from "../../../components/Text";
import { Touchable } from "../../../components/Touchable";
import { DownloadButton } from "../../downloads/components/DownloadButton";
import { useCanAccessItem } from "../../subscription/hooks/useCanAccessItem";
import { getItemAccessibilityLabel, getItemSubtitle, getTypeLabel } from "../core/itemLabels";
import { useOpenItem } from "../hooks/useOpenItem";
import { useRowThumbnailWidth } from "../hooks/useRowThumbnailWidth";
import { ItemThumbnail } from "./ItemThumbnail";

/** A block's videos differ only in the last words of their titles, such as "as Tail". */
const MAX_TITLE_LINE_COUNT = 5;

interface ItemRowProps {
  item: ContentItem;
  /** Replaces opening the item's screen. A locked item still opens the Paywall. */
  onOpen?: (item: ContentItem) => void;
}

/** Opens the item, or the Paywall if it is locked. A video has a download button. It has no horizontal padding. */
export const ItemRow = memo(function ItemRow({ item, onOpen }: ItemRowProps): ReactElement {
  const openItem = useOpenItem();
  const canAccessItem = useCanAccessItem();
  const isLocked = !canAccessItem(item);
  const isFreeSample = item.type === "video" && item.free && !canAccessItem({ free: false });
  const thumbnailWidth = useRowThumbnailWidth();
  return (
    <View className="flex-row items-center">
      <Touchable
        accessibilityLabel={getItemAccessibilityLabel(item, isLocked)}
        onPress={() => (onOpen && !isLocked ? onOpen(item) : openItem(item))}
        className="flex-1 flex-row items-center gap-3 py-1.5"
      >
        <ItemThumbnail item={item} width={thumbnailWidth} />
        <View className="flex-1 gap-0.5">
          <Text variant="label" numberOfLines={MAX_TITLE_LINE_COUNT}>
            {item.title}
          </Text>
          <Text variant="caption" color="secondary" numberOfLines={2}>
            {isFreeSample ? `${getTypeLabel(item)} · Free` : getItemSubtitle(item)}
          </Text>
        </View>
        {isLocked && <Icon icon={Lock} color="secondary" />}
      </Touchable>
      {!isLocked && item.type === "video" && <DownloadButton item={item} />}
    </View>
  );
});
