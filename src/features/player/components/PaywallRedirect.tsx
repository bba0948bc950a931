import { router, useFocusEffect } from "expo-router";
import { useCallback, type ReactElement } from "react";
import { useEntitlement } from "../../subscription/hooks/useEntitlement";
import { PlayerSkeleton } from "./playerStates";

/** Replaces the player with the Paywall, so that Back from there does not reopen the locked video. */
export function PaywallRedirect({ itemId }: { itemId: string }): ReactElement {
  const { refresh } = useEntitlement();
  useFocusEffect(
    useCallback(() => {
      // After a 403 the cached entitlement is out of date.
      void refresh();
      router.replace(`/paywall?itemId=${encodeURIComponent(itemId)}`);
    }, [itemId, refresh]),
  );
  return <PlayerSkeleton />;
}
