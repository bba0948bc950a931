import { hasErrorCode } from "../../../api/ApiError";
import { getResponseData } from "../../../api/createApiClient";
import type { UserScope } from "../../../composition/createUserScope";
import { createEntitlementStore } from "../createEntitlementStore";

/** Has the server verify and record a purchase, and applies its answer. */
export async function sendProof(scope: UserScope, proof: string): Promise<void> {
  const entitlement = await getResponseData(scope.api.POST("/purchases", { body: { proof } }));
  await scope.getService(createEntitlementStore).applyAnswer(entitlement);
}

/** True when sending the same proof again cannot succeed. */
export function isProofRefusal(error: unknown): boolean {
  return hasErrorCode(error, "invalid_request", "invalid_purchase", "purchase_owned_by_another_user");
}
