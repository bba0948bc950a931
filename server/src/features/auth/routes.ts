import type { Route } from "../../http/defineRoute";

export const authRoutes: Route[] = [];
