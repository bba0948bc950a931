import { createTestItem } from "../../../testing/createTestItem";
import { getCoverFormationCode } from "./getCoverFormationCode";

test("prefers the item's own formation", () => {
  expect(getCoverFormationCode(createTestItem({ formationCode: "J", body: "![Star](formation:4way/M)" }))).toBe("J");
});

test("uses the article's first diagram of its own discipline", () => {
  const body = "![Hourglass](formation:8way/C) ![Block](formation:4way/13) ![Star](formation:4way/M)";

  expect(getCoverFormationCode(createTestItem({ body }))).toBe("13");
});

test("returns null for an article without a diagram", () => {
  expect(getCoverFormationCode(createTestItem({ body: "Stay on level." }))).toBeNull();
});
