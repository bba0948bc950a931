import type { Route } from "../../http/defineRoute";

export const catalogueRoutes: Route[] = [];
