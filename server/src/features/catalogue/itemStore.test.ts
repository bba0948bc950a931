import { existsSync } from "node:fs";
import { describe, expect, it } from "vitest";
import { createItemRecord, createVideoRecord, storeTestFile } from "../../testing/contentFixtures";
import { createTestServer } from "../../testing/createTestServer";
import { getMediaPath } from "../media/mediaFiles";
import { getCatalogue } from "./getCatalogue";
import { findItemRecord, saveItem, withdrawItem } from "./itemStore";

describe("saveItem", () => {
  it("stores a record that findItemRecord returns unchanged", async () => {
    const { context } = createTestServer();
    const record = createItemRecord({ status: "draft", isCoachEdited: true, sourceFingerprints: { file: "abc" } });
    await saveItem(context, record);
    expect(findItemRecord(context, record.id)).toEqual(record);
  });

  it("derives formationCode, mediaKeys and sizeBytes", async () => {
    const { context } = createTestServer();
    const mediaKey = await storeTestFile(context, "mp4");
    await saveItem(context, createVideoRecord(mediaKey, { formationCodes: ["21", "B"] }));
    expect(getCatalogue(context, { since: undefined, isEntitled: true }).items).toMatchObject([
      { formationCode: "21", mediaKeys: [mediaKey], sizeBytes: 10 },
    ]);
  });

  it("counts an article's images as its media", async () => {
    const { context } = createTestServer();
    const mediaKey = await storeTestFile(context, "jpg");
    await saveItem(context, createItemRecord({ body: `![Grips](media:${mediaKey}) ![Again](media:${mediaKey})` }));
    expect(getCatalogue(context, { since: undefined, isEntitled: true }).items[0]?.mediaKeys).toEqual([mediaKey]);
  });

  it("normalises publishedAt to UTC", async () => {
    const { context } = createTestServer();
    await saveItem(context, createItemRecord({ publishedAt: "2027-03-01T14:00:00+02:00" }));
    expect(findItemRecord(context, "article")?.publishedAt).toBe("2027-03-01T12:00:00.000Z");
  });

  it("deletes a file that the item no longer uses", async () => {
    const { context } = createTestServer();
    const oldKey = await storeTestFile(context, "mp4");
    await saveItem(context, createVideoRecord(oldKey));
    await saveItem(context, createVideoRecord(await storeTestFile(context, "mp4")));
    expect(existsSync(getMediaPath(context, oldKey))).toBe(false);
  });

  it("keeps a replaced file that another item uses", async () => {
    const { context } = createTestServer();
    const sharedKey = await storeTestFile(context, "mp4");
    await saveItem(context, createVideoRecord(sharedKey));
    await saveItem(context, createVideoRecord(sharedKey, { id: "copy", status: "draft" }));
    await saveItem(context, createVideoRecord(await storeTestFile(context, "mp4")));
    expect(existsSync(getMediaPath(context, sharedKey))).toBe(true);
  });

  it.each([`${"0".repeat(32)}.mp4`, "../onlevel.sqlite"])("refuses the unstored media key %s", async (mediaKey) => {
    const { context } = createTestServer();
    await expect(saveItem(context, createVideoRecord(mediaKey))).rejects.toThrow("names no stored file");
  });

  it("names the invalid field of a record", async () => {
    const { context } = createTestServer();
    await expect(saveItem(context, createItemRecord({ title: "" }))).rejects.toThrow("item.title");
  });

  it("keeps the previous item and its file when the last write of the transaction fails", async () => {
    const { context } = createTestServer();
    const oldKey = await storeTestFile(context, "mp4");
    await saveItem(context, createVideoRecord(oldKey));
    context.database.exec("CREATE TRIGGER fail BEFORE INSERT ON item_media BEGIN SELECT RAISE(ABORT, 'full'); END");

    await expect(saveItem(context, createVideoRecord(await storeTestFile(context, "mp4")))).rejects.toThrow("full");

    expect(findItemRecord(context, "video")).toEqual(createVideoRecord(oldKey));
    expect(existsSync(getMediaPath(context, oldKey))).toBe(true);
  });
});

describe("withdrawItem", () => {
  it("keeps the files, so that the item can be published again", async () => {
    const { context } = createTestServer();
    const mediaKey = await storeTestFile(context, "mp4");
    await saveItem(context, createVideoRecord(mediaKey));
    withdrawItem(context, "video");
    expect(findItemRecord(context, "video")?.status).toBe("withdrawn");
    expect(existsSync(getMediaPath(context, mediaKey))).toBe(true);
  });

  it("refuses an unknown id", () => {
    expect(() => withdrawItem(createTestServer().context, "missing")).toThrow('No item has id "missing"');
  });
});
