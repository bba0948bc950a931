import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { useUserService } from "../../../composition/UserScopeContext";
import { createEntitlementStore, type EntitlementState, type EntitlementStore } from "../createEntitlementStore";

export interface EntitlementView extends Pick<EntitlementState, "entitlement" | "hasAccess" | "isLoading"> {
  refresh: EntitlementStore["refresh"];
}

export function useEntitlement(): EntitlementView {
  const store = useUserService(createEntitlementStore);
  return useStore(
    store,
    useShallow(({ entitlement, hasAccess, isLoading }) => ({
      entitlement,
      hasAccess,
      isLoading,
      refresh: store.refresh,
    })),
  );
}
