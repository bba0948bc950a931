import Lock from "lucide-react-native/icons/lock";
import type { ReactElement } from "react";
import { View } from "react-native";
import type { ContentItem } from "../../../api/types";
import { Card } from "../../../components/Card";
import { Icon } from "../../../components/Icon";
import { Text } from "../../../components/Text";
import { ItemThumbnail } from "../../library/components/ItemThumbnail";
import { getItemSubtitle } from "../../library/core/itemLabels";

/** The locked item that led to the Paywall. */
export function PaywallItem({ item }: { item: ContentItem }): ReactElement {
  return (
    <Card className="flex-row items-center gap-3 p-3">
      <ItemThumbnail item={item} width={108} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-1">
          <Icon icon={Lock} size={12} color="accent" />
          <Text variant="overline" color="accent" className="shrink">
            For subscribers
          </Text>
        </View>
        <Text variant="label" numberOfLines={3}>
          {item.title}
        </Text>
        <Text variant="caption" color="secondary">
          {getItemSubtitle(item)}
        </Text>
      </View>
    </Card>
  );
}
