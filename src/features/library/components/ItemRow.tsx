import Lock from "lucide-react-native/icons/lock";
import { memo, type ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import type { ContentItem } from "../../../api/types";
import { Icon } from "../../../components/Icon";
import { Text } from "../../../components/Text";
import { Touchable } from "../../../components/Touchable";
import { DownloadButton } from "../../downloads/components/DownloadButton";
import { useCanAccessItem } from "../../subscription/hooks/useCanAccessItem";
import { getItemAccessibilityLabel, getItemSubtitle } from "../core/itemLabels";
import { useOpenItem } from "../hooks/useOpenItem";
import { ItemThumbnail } from "./ItemThumbnail";

/** Opens the item, or the Paywall if it is locked. A video has a download button. It has no horizontal padding. */
export const ItemRow = memo(function ItemRow({ item }: { item: ContentItem }): ReactElement {
  const openItem = useOpenItem();
  const isLocked = !useCanAccessItem()(item);
  const isNarrowScreen = useWindowDimensions().width < 360;
  return (
    <View className="flex-row items-center">
      <Touchable
        accessibilityLabel={getItemAccessibilityLabel(item, isLocked)}
        onPress={() => openItem(item)}
        className="flex-1 flex-row items-center gap-3 py-1.5"
      >
        <ItemThumbnail item={item} width={isNarrowScreen ? 104 : 124} />
        <View className="flex-1 gap-0.5">
          <Text variant="label" numberOfLines={2}>
            {item.title}
          </Text>
          <Text variant="caption" color="secondary" numberOfLines={2}>
            {getItemSubtitle(item)}
          </Text>
        </View>
        {isLocked && <Icon icon={Lock} color="secondary" />}
      </Touchable>
      {!isLocked && item.type === "video" && <DownloadButton item={item} />}
    </View>
  );
});
