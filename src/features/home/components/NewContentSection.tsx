import { useMemo, type ReactElement } from "react";
import { ScrollView, View } from "react-native";
import type { ContentItem } from "../../../api/types";
import { Notice } from "../../../components/Notice";
import { Skeleton, SkeletonBlock } from "../../../components/Skeleton";
import { usePreferences } from "../../../services/usePreferences";
import { useItemsQuery } from "../../catalogue/hooks/useItemsQuery";
import { selectNewestItems } from "../core/selectNewestItems";
import { HomeSection } from "./HomeSection";
import { NewItemCard } from "./NewItemCard";

const MAX_ITEM_COUNT = 8;

function CardSkeletons(): ReactElement {
  return (
    <Skeleton>
      <View className="-mr-4 flex-row gap-3 overflow-hidden">
        {[0, 1, 2].map((index) => (
          <View key={index} className="gap-2">
            <SkeletonBlock className="h-[90px] w-[160px]" />
            <SkeletonBlock className="h-4 w-32" />
            <SkeletonBlock className="h-3 w-20" />
          </View>
        ))}
      </View>
    </Skeleton>
  );
}

function NewItemCards({ items }: { items: ContentItem[] }): ReactElement {
  const [{ discipline }] = usePreferences();
  const newestItems = useMemo(() => selectNewestItems(items, discipline, MAX_ITEM_COUNT), [items, discipline]);
  if (newestItems.length === 0) {
    return <Notice message="New videos and articles appear here when the coaches publish them." />;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={{ marginHorizontal: -16, flexGrow: 0 }}
      contentContainerStyle={{ gap: 12, paddingHorizontal: 16 }}
    >
      {newestItems.map((item) => (
        <NewItemCard key={item.id} item={item} />
      ))}
    </ScrollView>
  );
}

export function NewContentSection(): ReactElement {
  return (
    <HomeSection
      title="New in the library"
      link={{ label: "See all", href: { pathname: "/library", params: { section: "all" } } }}
      query={useItemsQuery()}
      errorMessage="Couldn't load the library."
      skeleton={<CardSkeletons />}
    >
      {(items) => <NewItemCards items={items} />}
    </HomeSection>
  );
}
