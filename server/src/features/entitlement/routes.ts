import { defineUserRoute, type Route } from "../../http/defineRoute";
import { getEntitlement } from "./getEntitlement";
import { entitlementSchema } from "./schemas";

export const entitlementRoutes: Route[] = [
  defineUserRoute({
    method: "get",
    path: "/entitlement",
    summary: "Returns the user's plan. Any active plan unlocks every item.",
    response: entitlementSchema,
    handle: (context, { user }) => getEntitlement(context, user.id),
  }),
];
