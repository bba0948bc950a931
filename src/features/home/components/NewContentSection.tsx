import { router } from "expo-router";
import { useMemo, type ReactElement } from "react";
import { ScrollView, View } from "react-native";
import { getErrorMessage } from "../../../api/getErrorMessage";
import { Notice } from "../../../components/Notice";
import { SectionHeader } from "../../../components/SectionHeader";
import { Skeleton, SkeletonBlock } from "../../../components/Skeleton";
import { usePreferences } from "../../../services/usePreferences";
import { SyncFailureNotice } from "../../catalogue/components/SyncFailureNotice";
import { useCatalogue } from "../../catalogue/hooks/useCatalogue";
import { selectNewestItems } from "../core/selectNewestItems";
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

function NewItemCards(): ReactElement {
  const { items, isLoading, hasData, error, refresh } = useCatalogue();
  const [{ discipline }] = usePreferences();
  const newestItems = useMemo(() => selectNewestItems(items, discipline, MAX_ITEM_COUNT), [items, discipline]);

  if (isLoading) return <CardSkeletons />;
  if (!hasData) {
    return (
      <Notice
        tone="warning"
        message={getErrorMessage(error)}
        action={{ label: "Retry", onPress: () => void refresh() }}
      />
    );
  }
  if (newestItems.length === 0)
    return <Notice message="New videos and articles appear here when the coaches publish them." />;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={{ marginHorizontal: -16 }}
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
    <View className="gap-3">
      <SectionHeader
        title="New in the library"
        action={{ label: "See all", onPress: () => router.navigate("/library") }}
      />
      <SyncFailureNotice />
      <NewItemCards />
    </View>
  );
}
