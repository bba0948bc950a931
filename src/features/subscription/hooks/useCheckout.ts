import { useMutation, useQuery } from "@tanstack/react-query";
import { useStore } from "zustand";
import { ApiError } from "../../../api/ApiError";
import { getErrorMessage } from "../../../api/getErrorMessage";
import { useUserScope, useUserService } from "../../../composition/UserScopeContext";
import type { Plan } from "../../../core/entitlement/plans";
import type { PlanOffer } from "../../../ports/BillingService";
import { StorageError } from "../../../services/storage/StorageError";
import { NOTICE_BY_STATUS, type PaywallNotice, type PaywallStatus } from "../core/paywallNotices";
import { createEntitlementStore } from "../createEntitlementStore";
import { createPurchaseQueue } from "../createPurchaseQueue";
import { buyPlan, restorePurchases, type AttemptStatus } from "../purchaseActions";

type CheckoutAction = { type: "buy"; plan: Plan } | { type: "restore" | "check" };

export interface Checkout {
  /** Undefined until the store has answered. */
  offers: PlanOffer[] | undefined;
  isLoadingOffers: boolean;
  /** Why nothing can be bought now. */
  blocker: PaywallStatus | undefined;
  notice: PaywallNotice | undefined;
  runningAction: CheckoutAction["type"] | undefined;
  runAction: (action: CheckoutAction) => void;
}

function describeFailure(error: unknown): PaywallNotice {
  const isFromStore = !(error instanceof ApiError || error instanceof StorageError);
  return isFromStore ? NOTICE_BY_STATUS.store_failed : { tone: "danger", message: getErrorMessage(error) };
}

export function useCheckout(): Checkout {
  const scope = useUserScope();
  const queue = useUserService(createPurchaseQueue);
  const pendingStatus = useStore(queue.store, (state) => state.value.status);
  const isOffline = useStore(scope.connectivity.store, (state) => state.isOffline);
  const entitlementStore = useUserService(createEntitlementStore);
  const isUnconfirmed = useStore(entitlementStore, ({ entitlement, hasAccess }) => entitlement?.active && !hasAccess);
  const offers = useQuery({ queryKey: ["plans"], queryFn: () => scope.billing.getPlans() });

  async function checkAgain(): Promise<AttemptStatus> {
    await Promise.all([offers.refetch(), entitlementStore.refresh(), queue.resume()]);
    return undefined;
  }

  const attempt = useMutation({
    mutationFn: (action: CheckoutAction) => {
      if (action.type === "buy") return buyPlan(scope, action.plan);
      return action.type === "restore" ? restorePurchases(scope) : checkAgain();
    },
  });
  const runningAction = attempt.isPending ? attempt.variables.type : undefined;

  function getBlocker(): PaywallStatus | undefined {
    if (runningAction === "buy") return undefined;
    if (pendingStatus === "paid" || pendingStatus === "awaiting_payment") return pendingStatus;
    if (isUnconfirmed) return "unconfirmed";
    if (offers.data?.length === 0) return "unavailable";
    if (isOffline) return "offline";
    return !offers.data && offers.errorUpdateCount > 0 ? "prices_failed" : undefined;
  }

  const blocker = getBlocker();
  const status = blocker ?? attempt.data;
  const failureNotice = attempt.isError ? describeFailure(attempt.error) : undefined;
  return {
    offers: offers.data,
    isLoadingOffers: offers.isLoading && !blocker,
    blocker,
    notice: status ? NOTICE_BY_STATUS[status] : failureNotice,
    runningAction,
    runAction: (action) => !runningAction && attempt.mutate(action),
  };
}
