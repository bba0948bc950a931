import BetterSqlite3 from "better-sqlite3";
import { millisecondsInHour } from "date-fns/constants";
import { describe, expect, it } from "vitest";
import type { ServerContext } from "../../composition/ServerContext";
import { createDivePool, createItemRecord, storeTestFile } from "../../testing/contentFixtures";
import { createTestServer } from "../../testing/createTestServer";
import { saveDivePool } from "../formations/divePoolStore";
import { getCatalogue } from "./getCatalogue";
import { saveItem, withdrawItem } from "./itemStore";

const IN_ONE_HOUR = "2027-03-01T13:00:00.000Z";

function sync(context: ServerContext, since?: string, isEntitled = false) {
  return getCatalogue(context, { since, isEntitled });
}

describe("a complete catalogue", () => {
  it("leaves out drafts, withdrawn items and scheduled items", async () => {
    const { context } = createTestServer();
    await saveItem(context, createItemRecord({ id: "published" }));
    await saveItem(context, createItemRecord({ id: "draft", status: "draft" }));
    await saveItem(context, createItemRecord({ id: "withdrawn", status: "withdrawn" }));
    await saveItem(context, createItemRecord({ id: "scheduled", publishedAt: IN_ONE_HOUR }));
    expect(sync(context)).toMatchObject({ items: [{ id: "published" }], deletedItemIds: [], isComplete: true });
  });

  it("gives a free user no body of any kind for a locked item", async () => {
    const { context } = createTestServer();
    const row = { grips: "secret", partner: "", turn: "", key: "" };
    const record = createItemRecord({
      free: false,
      body: "secret",
      pictures: [{ mediaKey: await storeTestFile(context, "jpg"), caption: "secret", width: 1, height: 1 }],
      chart: { enteringExits: ["B"], nextExits: ["H"], cells: [["secret"]] },
      continuityPlan: {
        steps: [{ caption: "secret", pictureKey: null, diagram: null }],
        slots: [{ slotIndex: 0, rows: [row] }],
      },
    });
    await saveItem(context, record);
    expect(sync(context).items).toHaveLength(1);
    expect(JSON.stringify(sync(context))).not.toContain("secret");
  });

  it.each(["", "0", "2027-01-01T00:00:00Z", `${"a".repeat(24)}.0.0`])("answers the unknown cursor %j", (since) => {
    expect(sync(createTestServer().context, since).isComplete).toBe(true);
  });

  it("answers a cursor that a restored backup has overtaken", async () => {
    const { context } = createTestServer();
    const backup = context.database.serialize();
    await saveItem(context, createItemRecord({ id: "lost" }));
    const { cursor } = sync(context);

    const restoredContext = { ...context, database: new BetterSqlite3(backup) };
    await saveItem(restoredContext, createItemRecord({ id: "new" }));

    expect(sync(restoredContext, cursor)).toMatchObject({ items: [{ id: "new" }], isComplete: true });
  });

  it("answers a cursor that is ahead of the clock", async () => {
    const { context, advanceClock } = createTestServer();
    await saveItem(context, createItemRecord({ publishedAt: IN_ONE_HOUR }));
    advanceClock(millisecondsInHour);
    const { cursor } = sync(context);
    advanceClock(-1);
    expect(sync(context, cursor)).toMatchObject({ items: [], isComplete: true });
  });
});

describe("the changes since a cursor", () => {
  it("hold only the edited item", async () => {
    const { context } = createTestServer();
    saveDivePool(context, createDivePool("2026"));
    await saveItem(context, createItemRecord({ id: "unchanged" }));
    await saveItem(context, createItemRecord());
    const { cursor } = sync(context);
    await saveItem(context, createItemRecord({ title: "Edited" }));
    expect(sync(context, cursor)).toMatchObject({ items: [{ title: "Edited" }], classes: [], isComplete: false });
  });

  it("list a withdrawn item as deleted", async () => {
    const { context } = createTestServer();
    await saveItem(context, createItemRecord());
    const { cursor } = sync(context);
    withdrawItem(context, "article");
    expect(sync(context, cursor)).toMatchObject({ items: [], deletedItemIds: ["article"] });
  });

  it("hold a scheduled item once it falls due", async () => {
    const { context, advanceClock } = createTestServer();
    await saveItem(context, createItemRecord({ publishedAt: IN_ONE_HOUR }));
    const { cursor } = sync(context);
    advanceClock(millisecondsInHour);
    expect(sync(context, cursor)).toMatchObject({ items: [{ id: "article" }], isComplete: false });
  });

  it("hold only the locked items, with bodies, after subscribing", async () => {
    const { context } = createTestServer();
    await saveItem(context, createItemRecord({ id: "free" }));
    await saveItem(context, createItemRecord({ id: "locked", free: false, body: "Text" }));
    expect(sync(context, sync(context).cursor, true).items).toMatchObject([{ id: "locked", body: "Text" }]);
  });

  it("take back locked bodies after expiry", async () => {
    const { context } = createTestServer();
    await saveItem(context, createItemRecord({ free: false }));
    const { cursor } = sync(context, undefined, true);
    expect(sync(context, cursor, false).items).toMatchObject([{ id: "article", body: null }]);
  });

  it("hold a changed dive pool", () => {
    const { context } = createTestServer();
    saveDivePool(context, createDivePool("2026"));
    const { cursor } = sync(context);
    saveDivePool(context, createDivePool("2027"));
    expect(sync(context, cursor).classes).toMatchObject([{ edition: "2027" }]);
  });

  it("keep the cursor when the same dive pool is saved again", () => {
    const { context } = createTestServer();
    saveDivePool(context, createDivePool("2026"));
    const { cursor } = sync(context);
    expect(saveDivePool(context, createDivePool("2026"))).toBe(false);
    expect(sync(context, cursor).cursor).toBe(cursor);
  });
});
