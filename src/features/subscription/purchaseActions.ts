import { getResponseData } from "../../api/createApiClient";
import type { UserScope } from "../../composition/createUserScope";
import type { Plan } from "../../core/entitlement/plans";
import { sendProof } from "./api/sendProof";
import type { PaywallStatus } from "./core/paywallNotices";
import { createEntitlementStore } from "./createEntitlementStore";
import { createPurchaseQueue } from "./createPurchaseQueue";

/** What the Paywall should say about the attempt. Undefined when the entitlement or the queue already shows it. */
export type AttemptStatus = PaywallStatus | undefined;

/** The user may have subscribed on another phone, so nothing is sold unless the server says that they have not. */
export async function buyPlan(scope: UserScope, plan: Plan): Promise<AttemptStatus> {
  const entitlementStore = scope.getService(createEntitlementStore);
  await entitlementStore.applyAnswer(await getResponseData(scope.api.GET("/entitlement")));
  if (entitlementStore.getState().hasAccess) return undefined;

  const status = await scope.getService(createPurchaseQueue).purchase(plan);
  if (status === "cancelled" || status === "refused") return status;
  return status === "purchased" && !entitlementStore.getState().hasAccess ? "inactive" : undefined;
}

/** Sends every proof, so that one that is refused does not hide another. */
export async function restorePurchases(scope: UserScope): Promise<AttemptStatus> {
  const entitlementStore = scope.getService(createEntitlementStore);
  const failures: unknown[] = [];
  for (const proof of await scope.billing.restore()) {
    await sendProof(scope, proof).catch((error: unknown) => failures.push(error));
  }
  if (entitlementStore.getState().hasAccess) return undefined;
  if (failures.length > 0) throw failures[0];

  await entitlementStore.refresh();
  return "nothing_to_restore";
}
