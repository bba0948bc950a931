import { createTestFormation } from "../../../testing/createTestFormation";
import { createTestItem } from "../../../testing/createTestItem";
import { createCatalogueResponse } from "../../../testing/serveCatalogue";
import { mergeCatalogue, type Catalogue } from "./mergeCatalogue";

const CATALOGUE: Catalogue = {
  items: [createTestItem({ id: "a" }), createTestItem({ id: "b" })],
  formations: [createTestFormation("A")],
  classes: [],
  cursor: "1",
};

test("applies additions, edits and withdrawals", () => {
  const items = [createTestItem({ id: "a", title: "Edited" }), createTestItem({ id: "c" })];
  const changes = createCatalogueResponse({ isComplete: false, items, deletedItemIds: ["b"] });
  expect(mergeCatalogue(CATALOGUE, changes).items).toEqual(items);
});

test("replaces everything with a complete response", () => {
  const merged = mergeCatalogue(CATALOGUE, createCatalogueResponse({ cursor: "2" }));
  expect(merged).toEqual({ items: [], formations: [], classes: [], cursor: "2" });
});

test("replaces the dive pool when one is sent", () => {
  const formations = [createTestFormation("B")];
  expect(mergeCatalogue(CATALOGUE, createCatalogueResponse({ isComplete: false, formations })).formations).toBe(
    formations,
  );
});

test("replaces the dive pool when the new one has only classes", () => {
  const openClass = { id: "open", name: "Open", edition: "2028", minPoints: 5, formationCodes: [] };
  const classes = [{ ...openClass, discipline: "4way" as const }];
  const merged = mergeCatalogue(CATALOGUE, createCatalogueResponse({ isComplete: false, classes }));
  expect(merged).toMatchObject({ formations: [], classes });
});

test("keeps the identity of its arrays when nothing changed", () => {
  const merged = mergeCatalogue(CATALOGUE, createCatalogueResponse({ isComplete: false }));
  expect(merged.items).toBe(CATALOGUE.items);
  expect(merged.formations).toBe(CATALOGUE.formations);
});
