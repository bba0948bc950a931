import Lock from "lucide-react-native/icons/lock";
import type { ReactElement } from "react";
import { View } from "react-native";
import type { ContentItem } from "../../../api/types";
import { Icon } from "../../../components/Icon";
import { Text } from "../../../components/Text";
import { Touchable } from "../../../components/Touchable";
import { DISCIPLINE_LABELS } from "../../../core/disciplines";
import { ItemThumbnail } from "../../library/components/ItemThumbnail";
import { getItemAccessibilityLabel, getTypeLabel } from "../../library/core/itemLabels";
import { useOpenItem } from "../../library/hooks/useOpenItem";
import { useCanAccessItem } from "../../subscription/hooks/useCanAccessItem";

const CARD_WIDTH = 160;

export function NewItemCard({ item }: { item: ContentItem }): ReactElement {
  const openItem = useOpenItem();
  const isLocked = !useCanAccessItem()(item);
  return (
    <Touchable
      accessibilityLabel={getItemAccessibilityLabel(item, isLocked)}
      onPress={() => openItem(item)}
      style={{ width: CARD_WIDTH }}
    >
      <ItemThumbnail item={item} width={CARD_WIDTH} />
      <Text variant="label" numberOfLines={2} className="mt-2">
        {item.title}
      </Text>
      <View className="mt-0.5 flex-row items-center gap-1">
        {isLocked && <Icon icon={Lock} size={13} color="secondary" />}
        <Text variant="caption" color="secondary" numberOfLines={1} className="shrink">
          {DISCIPLINE_LABELS[item.discipline]} · {getTypeLabel(item)}
        </Text>
      </View>
    </Touchable>
  );
}
