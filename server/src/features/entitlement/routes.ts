import { createIpRateLimiter } from "../../http/createIpRateLimiter";
import { defineUserRoute, type Route } from "../../http/defineRoute";
import { getEntitlement } from "./getEntitlement";
import { recordPurchase } from "./recordPurchase";
import { refreshPurchases } from "./refreshPurchases";
import { entitlementSchema, purchaseProofSchema } from "./schemas";

/** Each one costs a request to the store. */
const MAX_PURCHASE_REQUESTS_PER_IP = 600;

export const entitlementRoutes: Route[] = [
  defineUserRoute({
    method: "get",
    path: "/entitlement",
    summary:
      "Returns the user's plan, after asking the store about their purchases. Any active plan unlocks every item.",
    response: entitlementSchema,
    handle: async (context, { user }) => {
      await refreshPurchases(context, user.id);
      return getEntitlement(context, user.id);
    },
  }),
  defineUserRoute({
    method: "post",
    path: "/purchases",
    summary: "Verifies a new or restored purchase with the store and records it for the user. It is safe to repeat.",
    body: purchaseProofSchema,
    response: entitlementSchema,
    errorCodes: ["invalid_purchase", "purchase_owned_by_another_user", "billing_unavailable", "rate_limited"],
    createMiddleware: () => [createIpRateLimiter(MAX_PURCHASE_REQUESTS_PER_IP)],
    handle: (context, { user, body }) => recordPurchase(context, { userId: user.id, proof: body.proof }),
  }),
];
