import type { ContentItem } from "../../../api/types";
import { createTestItem, createTestVideo } from "../../../testing/createTestItem";
import { listFollowingItems } from "./listFollowingItems";

function createArticle(day: number, overrides: Partial<ContentItem> = {}) {
  return createTestItem({ id: String(day), publishedAt: `2027-01-0${day}T00:00:00.000Z`, ...overrides });
}

function listFollowingIds(item: ContentItem, others: ContentItem[]) {
  return listFollowingItems(item, [...others, item]).map(({ id }) => id);
}

test("leads from an article to the next three", () => {
  const others = [6, 1, 4, 3, 5].map((day) => createArticle(day));
  expect(listFollowingIds(createArticle(2), others)).toEqual(["3", "4", "5"]);
});

test("stays within the item's section and discipline", () => {
  const others = [createArticle(2, { section: "exits" }), createArticle(3, { discipline: "8way" })];
  expect(listFollowingIds(createArticle(1), others)).toEqual([]);
});

test("lists nothing after a video of a formation", () => {
  const nextVideo = createTestVideo({ id: "b", formationCode: "B" });
  expect(listFollowingIds(createTestVideo({ formationCode: "A" }), [nextVideo])).toEqual([]);
});
