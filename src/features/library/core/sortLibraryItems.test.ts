import type { ContentItem } from "../../../api/types";
import { createTestItem } from "../../../testing/createTestItem";
import { sortLibraryItems } from "./sortLibraryItems";

test.each<[string, Partial<ContentItem>, Partial<ContentItem>]>([
  ["Blocks before Exits", { section: "blocks" }, { section: "exits" }],
  ["block 2 before block 10", { section: "blocks", formationCode: "2" }, { section: "blocks", formationCode: "10" }],
  ["a beginner article before an advanced one", { level: "beginner" }, { level: "advanced" }],
  [
    "Basics articles in order of publication",
    { title: "Getting started" },
    { title: "Body flight", publishedAt: "2027-01-01T00:00:00.001Z" },
  ],
  ["articles before continuity plans", { level: "advanced" }, { type: "continuity_plan", level: "beginner" }],
  ["newer training first", { section: "training", publishedAt: "2027-02-01T00:00:00.000Z" }, { section: "training" }],
  ["Dive 2 before Dive 10", { title: "Dive 2" }, { title: "Dive 10" }],
])("sorts %s", (_, first, second) => {
  const expected = [createTestItem({ ...first, id: "z" }), createTestItem({ ...second, id: "a" })];
  expect(sortLibraryItems([...expected].reverse())).toEqual(expected);
});
