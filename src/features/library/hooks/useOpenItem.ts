import { router } from "expo-router";
import { useCallback } from "react";
import type { ContentItem } from "../../../api/types";
import { useCanAccessItem } from "../../subscription/hooks/useCanAccessItem";

/** Returns a function that opens an item's screen, or the Paywall if the item is locked. */
export function useOpenItem(): (item: Pick<ContentItem, "id" | "free">) => void {
  const canAccessItem = useCanAccessItem();
  return useCallback(
    (item) => {
      const encodedId = encodeURIComponent(item.id);
      router.push(canAccessItem(item) ? `/item/${encodedId}` : `/paywall?itemId=${encodedId}`);
    },
    [canAccessItem],
  );
}
