import { useCallback } from "react";
import { useStore } from "zustand";
import type { ContentItem } from "../../../api/types";
import { useUserService } from "../../../composition/UserScopeContext";
import { canAccessItem } from "../../../core/entitlement/canAccessItem";
import { createEntitlementStore } from "../createEntitlementStore";

/** The returned function changes identity only when access changes. */
export function useCanAccessItem(): (item: Pick<ContentItem, "free">) => boolean {
  const hasAccess = useStore(useUserService(createEntitlementStore), (state) => state.hasAccess);
  return useCallback((item) => canAccessItem(item, hasAccess), [hasAccess]);
}
