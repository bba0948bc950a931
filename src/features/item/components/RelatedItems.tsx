import { useMemo, type ReactElement } from "react";
import { View } from "react-native";
import type { ContentItem } from "../../../api/types";
import { SectionHeader } from "../../../components/SectionHeader";
import { useCatalogue } from "../../catalogue/hooks/useCatalogue";
import { ItemRow } from "../../library/components/ItemRow";
import { listRelatedItems } from "../core/listRelatedItems";

export function RelatedItems({ item }: { item: ContentItem }): ReactElement | null {
  const { items } = useCatalogue();
  const relatedItems = useMemo(() => listRelatedItems(item, items), [item, items]);
  if (relatedItems.length === 0) return null;
  return (
    <View className="mt-2 gap-1.5">
      <SectionHeader title="Related" />
      <View>
        {relatedItems.map((relatedItem) => (
          <ItemRow key={relatedItem.id} item={relatedItem} />
        ))}
      </View>
    </View>
  );
}
