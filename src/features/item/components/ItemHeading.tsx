import type { ReactElement } from "react";
import { View } from "react-native";
import type { ContentItem } from "../../../api/types";
import { Text } from "../../../components/Text";
import { DISCIPLINE_LABELS } from "../../../core/disciplines";
import { listItemFacts } from "../core/listItemFacts";
import { SECTION_LABELS } from "../../library/core/itemLabels";

export function ItemHeading({ item }: { item: ContentItem }): ReactElement {
  return (
    <View className="gap-1">
      <Text variant="overline" color="accent">
        {`${DISCIPLINE_LABELS[item.discipline]} · ${SECTION_LABELS[item.section]}`}
      </Text>
      <Text variant={item.type === "article" ? "title" : "heading"} role="heading">
        {item.title}
      </Text>
      <Text variant="caption" color="secondary">
        {listItemFacts(item).join(" · ")}
      </Text>
    </View>
  );
}
