import { accountRoutes } from "../features/account/routes";
import { authRoutes } from "../features/auth/routes";
import { catalogueRoutes } from "../features/catalogue/routes";
import { entitlementRoutes } from "../features/entitlement/routes";
import { eventRoutes } from "../features/events/routes";
import { healthRoutes } from "../features/health/routes";
import { mediaRoutes } from "../features/media/routes";
import { newsRoutes } from "../features/news/routes";
import { questionRoutes } from "../features/questions/routes";
import type { Route } from "./defineRoute";

export const apiRoutes: Route[] = [
  ...healthRoutes,
  ...authRoutes,
  ...accountRoutes,
  ...catalogueRoutes,
  ...entitlementRoutes,
  ...mediaRoutes,
  ...questionRoutes,
  ...newsRoutes,
  ...eventRoutes,
];
