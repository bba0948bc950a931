import { createTestItem } from "../../../testing/createTestItem";
import { selectNewestItems } from "./selectNewestItems";

const ITEMS = [
  createTestItem({ id: "old", publishedAt: "2027-01-01T09:00:00.000Z" }),
  createTestItem({ id: "morning", publishedAt: "2027-02-01T09:00:00.000Z" }),
  createTestItem({ id: "evening", publishedAt: "2027-02-01T18:00:00.000Z", discipline: "8way" }),
];

test("returns the newest items, up to maxCount", () => {
  expect(selectNewestItems(ITEMS, "8way", 2).map(({ id }) => id)).toEqual(["evening", "morning"]);
});

test("puts the user's discipline first within a day", () => {
  expect(selectNewestItems(ITEMS, "4way", 3).map(({ id }) => id)).toEqual(["morning", "evening", "old"]);
});
