import { expect, test } from "vitest";
import { saveItem } from "../../features/catalogue/itemStore";
import { createItemRecord } from "../../testing/contentFixtures";
import { createConsoleClient } from "../../testing/createConsoleClient";
import { itemFiltersSchema, searchItemIds } from "./searchItems";

const ITEMS = [
  createItemRecord({ id: "one", title: "Snowflake", formationCodes: ["1"], tags: ["Tunnel"], status: "draft" }),
  createItemRecord({ id: "thirteen", title: "Block 13 à Gap", section: "blocks", discipline: "8way" }),
  createItemRecord({ id: "later", title: "100% level", type: "chart", publishedAt: "2028-01-01T00:00:00Z" }),
];

test.each([
  [{}, ["later", "thirteen", "one"]],
  [{ query: "tunnel SNOW" }, ["one"]],
  [{ query: "À gap" }, ["thirteen"]],
  [{ query: "1" }, ["one"]],
  [{ query: "%" }, ["later"]],
  [{ discipline: "8way", section: "blocks" }, ["thirteen"]],
  [{ type: "chart" }, ["later"]],
  [{ state: "scheduled" }, ["later"]],
  [{ state: "published" }, ["thirteen"]],
  [{ state: "draft", type: "unknown" }, ["one"]],
])("the filters %j find %j", async (filters, expected) => {
  const { context } = createConsoleClient();
  for (const item of ITEMS) await saveItem(context, item);
  expect(searchItemIds(context, itemFiltersSchema.parse(filters))).toEqual(expected);
});

test("the list has 25 items a page, and its links keep the filters", async () => {
  const { context, getPage } = createConsoleClient();
  for (let index = 0; index < 26; index += 1) await saveItem(context, createItemRecord({ id: `item-${index}` }));
  const { text } = await getPage("/admin/library?query=slots&page=99");
  expect(text.match(/items\/item-\d+/g)).toEqual(["items/item-0"]);
  expect(text).toContain('href="?query=slots&amp;page=1"');
});
