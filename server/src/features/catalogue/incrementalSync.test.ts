import { addHours } from "date-fns/addHours";
import { millisecondsInHour } from "date-fns/constants";
import fc from "fast-check";
import { expect, it } from "vitest";
import { createDivePool, createItemRecord } from "../../testing/contentFixtures";
import { createTestServer, type TestServer } from "../../testing/createTestServer";
import { getEntitlement } from "../entitlement/getEntitlement";
import { grantPlan, revokeGrants } from "../entitlement/planGrants";
import { saveDivePool } from "../formations/divePoolStore";
import type { CompetitionClass } from "../formations/schemas";
import { getCatalogue } from "./getCatalogue";
import { findItemRecord, saveItem, withdrawItem } from "./itemStore";
import type { CatalogueResponse, ContentItem } from "./schemas";

interface ClientCache {
  itemsById: Record<string, ContentItem>;
  classes: CompetitionClass[];
  cursor?: string;
}

type Change = (server: TestServer, userId: string) => unknown;

const EMPTY_CACHE: ClientCache = { itemsById: {}, classes: [] };

function applyResponse(cache: ClientCache, response: CatalogueResponse): ClientCache {
  const base = response.isComplete ? EMPTY_CACHE : cache;
  const keptItems = Object.values(base.itemsById).filter(({ id }) => !response.deletedItemIds.includes(id));
  return {
    itemsById: Object.fromEntries([...keptItems, ...response.items].map((item) => [item.id, item])),
    classes: response.classes.length > 0 ? response.classes : base.classes,
    cursor: response.cursor,
  };
}

const idArbitrary = fc.constantFrom("a", "b", "c", "d");
const hourCountArbitrary = fc.integer({ min: -12, max: 36 });

const editArbitrary = fc
  .record({
    id: idArbitrary,
    free: fc.boolean(),
    body: fc.string(),
    status: fc.constantFrom("published", "published", "draft"),
    delayHourCount: hourCountArbitrary,
  })
  .map(({ delayHourCount, ...fields }): Change => ({ context }) => {
    const publishedAt = addHours(context.getCurrentTime(), delayHourCount).toISOString();
    return saveItem(context, createItemRecord({ ...fields, publishedAt }));
  });

const changeArbitrary = fc.oneof(
  { weight: 3, arbitrary: editArbitrary },
  idArbitrary.map(
    (id): Change =>
      ({ context }) =>
        findItemRecord(context, id) && withdrawItem(context, id),
  ),
  hourCountArbitrary.map(
    (hourCount): Change =>
      ({ advanceClock }) =>
        advanceClock(hourCount * millisecondsInHour),
  ),
  fc.constantFrom("2026", "2027").map(
    (edition): Change =>
      ({ context }) =>
        saveDivePool(context, createDivePool(edition)),
  ),
  fc.constantFrom<Change>(
    ({ context }, userId) => grantPlan(context, { userId, plan: "four_way", dayCount: 1 }),
    ({ context }, userId) => revokeGrants(context, userId),
  ),
);

it("leaves an incrementally synced client equal to a complete response after any sequence of changes", async () => {
  const changeBatchesArbitrary = fc.array(fc.array(changeArbitrary, { maxLength: 4 }), { minLength: 5, maxLength: 20 });
  const property = fc.asyncProperty(changeBatchesArbitrary, async (changeBatches) => {
    const server = createTestServer();
    const { user } = await server.signIn();
    let cache = EMPTY_CACHE;

    for (const changes of changeBatches) {
      for (const applyChange of changes) await applyChange(server, user.id);
      const isEntitled = getEntitlement(server.context, user.id).active;
      cache = applyResponse(cache, getCatalogue(server.context, { since: cache.cursor, isEntitled }));
      expect(cache).toEqual(applyResponse(EMPTY_CACHE, getCatalogue(server.context, { since: undefined, isEntitled })));
    }
  });
  await fc.assert(property, { seed: 20270301, numRuns: 200 });
});
