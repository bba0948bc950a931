import type { Route } from "../../http/defineRoute";

export const mediaRoutes: Route[] = [];
