import { authRoutes } from "../features/auth/routes";
import { catalogueRoutes } from "../features/catalogue/routes";
import { entitlementRoutes } from "../features/entitlement/routes";
import { healthRoutes } from "../features/health/routes";
import { mediaRoutes } from "../features/media/routes";
import type { Route } from "./defineRoute";

export const apiRoutes: Route[] = [
  ...healthRoutes,
  ...authRoutes,
  ...catalogueRoutes,
  ...entitlementRoutes,
  ...mediaRoutes,
];
