import fc from "fast-check";
import type { ContentItem } from "../../api/types";
import { createUserStorage } from "../../services/storage/createUserStorage";
import { createMemoryStorage } from "../../testing/createMemoryStorage";
import { createTestFormation } from "../../testing/createTestFormation";
import { createTestItem } from "../../testing/createTestItem";
import { createCatalogueResponse } from "../../testing/serveCatalogue";
import { mergeCatalogue, type Catalogue, type SyncedCatalogue } from "./core/mergeCatalogue";
import { createCatalogueCache } from "./createCatalogueCache";

const FIRST_PART_KEY = "user/user-1/cache/catalogue/items-0";

function createCatalogue(itemCount: number, body = ""): SyncedCatalogue {
  const items = Array.from({ length: itemCount }, (_, index) => createTestItem({ id: `item-${index}`, body }));
  return { items, formations: [createTestFormation("A")], classes: [], cursor: "1" };
}

function sortById(items: ContentItem[]) {
  return [...items].sort((first, second) => first.id.localeCompare(second.id));
}

function editFirstItem(catalogue: Catalogue) {
  const items = [createTestItem({ id: "item-0", title: "Edited" })];
  return mergeCatalogue(catalogue, createCatalogueResponse({ isComplete: false, items, cursor: "2" }));
}

function createEmptyStorage() {
  const storage = createMemoryStorage();
  return { storage, openCache: () => createCatalogueCache(createUserStorage(storage, "user-1")) };
}

async function setUp(catalogue = createCatalogue(200)) {
  const { storage, openCache } = createEmptyStorage();
  const cache = openCache();
  await cache.write(catalogue);
  return { storage, cache, catalogue, openCache };
}

test("reads back 2,500 articles of 4 KB from values below 1 MB", async () => {
  const { storage, openCache } = await setUp(createCatalogue(2500, "x".repeat(4096)));
  expect((await openCache().read()).items).toHaveLength(2500);
  expect(Math.max(...[...storage.values.values()].map((value) => value.length))).toBeLessThan(1_000_000);
});

test("writes one part and the manifest for one edit after a restart", async () => {
  const { storage, openCache } = await setUp();
  const cache = openCache();
  const saved = await cache.read();
  const setItem = jest.spyOn(storage, "setItem");

  await cache.write(editFirstItem(saved));

  expect(setItem).toHaveBeenCalledTimes(2);
});

test("writes nothing when nothing changed", async () => {
  const { storage, cache, catalogue } = await setUp();
  const setItem = jest.spyOn(storage, "setItem");
  await cache.write({ ...catalogue });
  expect(setItem).not.toHaveBeenCalled();
});

test.each([
  ["missing", (values: Map<string, string>) => values.delete(FIRST_PART_KEY)],
  ["unreadable", (values: Map<string, string>) => values.set(FIRST_PART_KEY, '{"version":1,"val')],
])("returns the other parts and no cursor when a part is %s", async (_, damagePart) => {
  const { storage, openCache } = await setUp();
  const lostCount = JSON.parse(storage.values.get(FIRST_PART_KEY) ?? "").value.records.length;
  damagePart(storage.values);

  const saved = await openCache().read();

  expect(saved.items).toHaveLength(200 - lostCount);
  expect(saved.cursor).toBeUndefined();
});

test("returns no cursor when a part was written and the manifest was not", async () => {
  const { storage, cache, catalogue, openCache } = await setUp();
  const { setItem } = storage;
  storage.setItem = (key, value) =>
    key.endsWith("/catalogue") ? Promise.reject(new Error("killed")) : setItem(key, value);

  await cache.write(editFirstItem(catalogue));

  expect((await openCache().read()).cursor).toBeUndefined();
});

test("restores an evicted cache at the next write", async () => {
  const { storage, cache, catalogue, openCache } = await setUp();
  storage.values.clear();

  await cache.write(catalogue);

  const saved = await openCache().read();
  expect({ itemCount: saved.items.length, cursor: saved.cursor }).toEqual({ itemCount: 200, cursor: "1" });
});

test("never pairs a cursor with another revision's items, whatever fails or restarts", async () => {
  const itemIds = fc.uniqueArray(fc.nat(40).map(String), { maxLength: 8 });
  const step = fc.record({
    savedIds: itemIds,
    withdrawnIds: itemIds,
    allowedWriteCount: fc.oneof(fc.constant(Infinity), fc.nat(8)),
    isEvicted: fc.constantFrom(false, false, false, true),
    isRestarted: fc.boolean(),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 1, maxLength: 10 }), async (steps) => {
      const { storage, openCache } = createEmptyStorage();
      const { setItem } = storage;
      const serverItems = new Map<string, ContentItem>();
      const itemsByRevision: ContentItem[][] = [];
      let cache = openCache();
      let catalogue = await cache.read();

      for (const [revision, { savedIds, withdrawnIds, allowedWriteCount, isEvicted, isRestarted }] of steps.entries()) {
        savedIds.forEach((id) => serverItems.set(id, createTestItem({ id, title: `Revision ${revision}` })));
        withdrawnIds.forEach((id) => serverItems.delete(id));
        const currentItems = sortById([...serverItems.values()]);
        itemsByRevision.push(currentItems);
        const knownItems = itemsByRevision[Number(catalogue.cursor)];
        const changes = createCatalogueResponse({
          cursor: String(revision),
          isComplete: !knownItems,
          items: currentItems.filter((item) => !knownItems?.includes(item)),
          deletedItemIds: (knownItems ?? []).map(({ id }) => id).filter((id) => !serverItems.has(id)),
        });
        const merged = mergeCatalogue(catalogue, changes);
        expect(sortById(merged.items)).toEqual(currentItems);

        let writeCount = 0;
        storage.setItem = (key, value) =>
          writeCount++ < allowedWriteCount ? setItem(key, value) : Promise.reject(new Error("disk is full"));
        if (isEvicted) storage.values.clear();
        await cache.write(merged);

        const restartedCache = openCache();
        const saved = await restartedCache.read();
        if (allowedWriteCount === Infinity) expect(saved.cursor).toBe(String(revision));
        if (saved.cursor !== undefined) expect(sortById(saved.items)).toEqual(itemsByRevision[Number(saved.cursor)]);
        [cache, catalogue] = isRestarted ? [restartedCache, saved] : [cache, merged];
      }
    }),
    { seed: 1, numRuns: 200 },
  );
});
