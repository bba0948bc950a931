import type { Route } from "../../http/defineRoute";

export const entitlementRoutes: Route[] = [];
