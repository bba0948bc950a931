import type { RequestHandler } from "express";
import { z } from "zod";
import type { ServerContext } from "../../composition/ServerContext";
import { requireUser, type Route } from "../../http/defineRoute";
import { parseInput } from "../../http/parseInput";
import { getEntitlement } from "../entitlement/getEntitlement";
import { getCatalogue } from "./getCatalogue";
import { catalogueResponseSchema } from "./schemas";
import { sendCompressedJson } from "./sendCompressedJson";

const querySchema = z.object({
  since: z.string().optional().describe("The previous response's cursor. Any other value returns everything."),
});

/** Not built by `defineUserRoute`, which sends every response uncompressed. */
function createCatalogueHandler(context: ServerContext): RequestHandler {
  return async (request, response) => {
    const { since } = parseInput(querySchema, request.query, "query");
    const isEntitled = getEntitlement(context, response.locals.user.id).active;
    await sendCompressedJson(request, response, getCatalogue(context, { since, isEntitled }));
  };
}

export const catalogueRoutes: Route[] = [
  {
    contract: {
      method: "get",
      path: "/catalogue",
      summary: "Returns the items, formations and classes that changed since a cursor.",
      query: querySchema,
      response: catalogueResponseSchema,
    },
    requiresUser: true,
    createHandlers: (context) => [requireUser(context), createCatalogueHandler(context)],
  },
];
