import { existsSync } from "node:fs";
import { expect, test } from "vitest";
import { createItemRecord, createVideoRecord, storeTestFile } from "../../testing/contentFixtures";
import { createTestServer } from "../../testing/createTestServer";
import { getMediaPath } from "../media/mediaFiles";
import { deleteItem } from "./deleteItem";
import { getCatalogue } from "./getCatalogue";
import { findItemRecord, saveItem, withdrawItem } from "./itemStore";

async function createDraftVideo() {
  const { context } = createTestServer();
  const mediaKey = await storeTestFile(context, "mp4");
  await saveItem(context, createVideoRecord(mediaKey, { status: "draft" }));
  return { context, mediaKey, hasFile: () => existsSync(getMediaPath(context, mediaKey)) };
}

test("removes the record and its file", async () => {
  const { context, hasFile } = await createDraftVideo();
  await deleteItem(context, "video");
  expect([findItemRecord(context, "video"), hasFile()]).toEqual([undefined, false]);
});

test("keeps a file that another item uses", async () => {
  const { context, mediaKey, hasFile } = await createDraftVideo();
  await saveItem(context, createVideoRecord(mediaKey, { id: "copy" }));
  await deleteItem(context, "video");
  expect(hasFile()).toBe(true);
});

test("a phone that last synced while the item was published is told to drop it", async () => {
  const { context } = createTestServer();
  await saveItem(context, createItemRecord());
  const { cursor } = getCatalogue(context, { since: undefined, isEntitled: false });
  withdrawItem(context, "article");
  await deleteItem(context, "article");
  expect(getCatalogue(context, { since: cursor, isEntitled: false }).deletedItemIds).toEqual(["article"]);
});

test("refuses a published item", async () => {
  const { context } = createTestServer();
  await saveItem(context, createItemRecord());
  await expect(deleteItem(context, "article")).rejects.toMatchObject({ code: "conflict" });
  expect(findItemRecord(context, "article")?.status).toBe("published");
});

test("a deleted id cannot be saved again", async () => {
  const { context } = await createDraftVideo();
  await deleteItem(context, "video");
  await expect(saveItem(context, createItemRecord({ id: "video" }))).rejects.toMatchObject({ code: "conflict" });
});
