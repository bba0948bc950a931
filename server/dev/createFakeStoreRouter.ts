import { json, Router } from "express";
import type { Logger } from "pino";
import { z } from "zod";
import { planSchema } from "../src/features/entitlement/schemas";
import { createErrorHandler } from "../src/http/createErrorHandler";
import { parseInput } from "../src/http/parseInput";
import { storeActionSchema, type FakeStore } from "./createFakeStore";

const OFFERS = planSchema.options.map((plan) => ({ plan, price: "$49.99" }));

const accountSchema = z.object({ accountId: z.uuid() });
const orderSchema = accountSchema.extend({ plan: planSchema, isPending: z.boolean().default(false) });

/** Serves `/fake-store`, which the app's `FakeBilling` calls where a store adapter would call the store. */
export function createFakeStoreRouter(store: FakeStore, logger: Logger): Router {
  const routes = Router()
    .get("/offers", (_request, response) => void response.json({ offers: OFFERS }))
    .get("/purchases", (request, response) => {
      const { accountId } = parseInput(accountSchema, request.query, "query");
      response.set("Cache-Control", "no-store").json({ purchases: store.listPurchases(accountId) });
    })
    .post("/purchases", json(), (request, response) => {
      response.json({ proof: store.addPurchase(parseInput(orderSchema, request.body, "body")) });
    })
    .post("/purchases/:proof/:action", (request, response) => {
      store.applyAction(request.params.proof, parseInput(storeActionSchema, request.params.action, "action"));
      response.json({});
    });
  return Router().use("/fake-store", routes, createErrorHandler(logger));
}
