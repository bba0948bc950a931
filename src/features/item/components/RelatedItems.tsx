import { useMemo, type ReactElement } from "react";
import { View } from "react-native";
import type { ContentItem } from "../../../api/types";
import { SectionHeader } from "../../../components/SectionHeader";
import { useCatalogue } from "../../catalogue/hooks/useCatalogue";
import { ItemRow } from "../../library/components/ItemRow";
import { listFollowingItems } from "../core/listFollowingItems";
import { listRelatedItems } from "../core/listRelatedItems";

function TitledItemRows({ title, items }: { title: string; items: ContentItem[] }): ReactElement | null {
  if (items.length === 0) return null;
  return (
    <View className="mt-2 gap-1.5">
      <SectionHeader title={title} />
      <View>
        {items.map((item) => (
          <ItemRow key={item.id} item={item} />
        ))}
      </View>
    </View>
  );
}

export function RelatedItems({ item }: { item: ContentItem }): ReactElement {
  const { items } = useCatalogue();
  const followingItems = useMemo(() => listFollowingItems(item, items), [item, items]);
  const relatedItems = useMemo(() => listRelatedItems(item, items), [item, items]);
  return (
    <>
      <TitledItemRows title="Up next" items={followingItems} />
      <TitledItemRows title="Related" items={relatedItems.filter((other) => !followingItems.includes(other))} />
    </>
  );
}
