import type { ContentItem } from "../../../api/types";
import { createTestItem } from "../../../testing/createTestItem";
import { listRelatedItems } from "./listRelatedItems";

const BLOCK_ITEM = createTestItem({ id: "block", formationCodes: ["6"] });

function listRelatedIds(item: ContentItem, others: Partial<ContentItem>[]) {
  return listRelatedItems(item, [item, ...others.map(createTestItem)]).map(({ id }) => id);
}

test("ranks an item about the same block above a dive that contains it", () => {
  const others = [
    { id: "dive", formationCodes: ["A", "6", "M"] },
    { id: "plan", formationCodes: ["6"] },
    { id: "unrelated", formationCodes: ["16"] },
  ];
  expect(listRelatedIds(BLOCK_ITEM, others)).toEqual(["plan", "dive"]);
});

test("ignores the same code in the other discipline", () => {
  expect(listRelatedIds(BLOCK_ITEM, [{ id: "other", discipline: "8way", formationCodes: ["6"] }])).toEqual([]);
});

test("lists equally close items in the Library's order, whatever their order in the cache", () => {
  const others = ["Tail", "Point"].map((title) => ({ id: title, title, formationCodes: ["6"] }));
  expect(listRelatedIds(BLOCK_ITEM, others)).toEqual(["Point", "Tail"]);
});

test("lists at most six items", () => {
  const others = Array.from({ length: 10 }, (_, index) => ({ id: `other-${index}`, formationCodes: ["6"] }));
  expect(listRelatedIds(BLOCK_ITEM, others)).toHaveLength(6);
});
