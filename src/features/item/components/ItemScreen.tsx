import { router, useFocusEffect } from "expo-router";
import { useCallback, type ReactElement } from "react";
import { NotFoundScreen } from "../../../components/NotFoundScreen";
import { Screen } from "../../../components/Screen";
import { useCatalogueItem } from "../../catalogue/hooks/useCatalogueItem";
import { useCanAccessItem } from "../../subscription/hooks/useCanAccessItem";
import { useEntitlement } from "../../subscription/hooks/useEntitlement";
import { ItemContent } from "./ItemContent";
import { ItemSkeleton } from "./ItemSkeleton";
import { UnsyncedItem } from "./UnsyncedItem";

export function ItemScreen({ itemId }: { itemId: string }): ReactElement {
  const { item, isLoading, error } = useCatalogueItem(itemId);
  const { isLoading: isEntitlementLoading } = useEntitlement();
  const canAccessItem = useCanAccessItem();
  const isAccessible = item !== undefined && canAccessItem(item);
  const isLocked = item !== undefined && !isAccessible && !isEntitlementLoading;

  // Only while focused: `replace` acts on the top screen, which can be the player.
  useFocusEffect(
    useCallback(() => {
      if (isLocked) router.replace(`/paywall?itemId=${encodeURIComponent(itemId)}`);
    }, [isLocked, itemId]),
  );

  if (isAccessible) return <ItemContent item={item} />;
  if (!item && !isLoading && !error) return <NotFoundScreen message="The coaches may have withdrawn it." />;
  return <Screen title="Library">{!item && error ? <UnsyncedItem /> : <ItemSkeleton />}</Screen>;
}
