import { z } from "zod";
import { defineUserRoute, type Route } from "../../http/defineRoute";
import { getEntitlement } from "../entitlement/getEntitlement";
import { getCatalogue } from "./getCatalogue";
import { catalogueResponseSchema } from "./schemas";

export const catalogueRoutes: Route[] = [
  defineUserRoute({
    method: "get",
    path: "/catalogue",
    summary: "Returns the items, formations and classes that changed since a cursor.",
    query: z.object({
      since: z.string().optional().describe("The previous response's cursor. Any other value returns everything."),
    }),
    response: catalogueResponseSchema,
    handle: (context, { user, query }) =>
      getCatalogue(context, { since: query.since, isEntitled: getEntitlement(context, user.id).active }),
  }),
];
