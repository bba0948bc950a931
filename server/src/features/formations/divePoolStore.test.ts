import { expect, test } from "vitest";
import { createTestServer } from "../../testing/createTestServer";
import { saveDivePool } from "./divePoolStore";

test("refuses an empty pool, which a sync could not tell from an unchanged one", () => {
  const { context } = createTestServer();
  expect(() => saveDivePool(context, { formations: [], classes: [] })).toThrow("must have a formation or a class");
});
