import { mkdir, readdir } from "node:fs/promises";
import { join } from "node:path";
import { addDays } from "date-fns/addDays";
import { describe, expect, it } from "vitest";
import { createVideoRecord, storeTestFile } from "../../testing/contentFixtures";
import { createTestServer } from "../../testing/createTestServer";
import { saveItem } from "../catalogue/itemStore";
import { deleteOrphanFiles } from "./deleteOrphanFiles";
import { getMediaDirectory } from "./mediaFiles";
import { getTemporaryRoot } from "./temporaryDirectories";

/** File times come from the system clock, so the context's clock is set relative to it. */
function createContextAhead(dayCount: number) {
  return createTestServer({ getCurrentTime: () => addDays(new Date(), dayCount) }).context;
}

describe("deleteOrphanFiles", () => {
  it("deletes an old file that no item uses and keeps a draft's file", async () => {
    const context = createContextAhead(3);
    const usedKey = await storeTestFile(context, "mp4");
    await saveItem(context, createVideoRecord(usedKey, { status: "draft" }));
    await storeTestFile(context, "mp4");
    await deleteOrphanFiles(context);
    expect(await readdir(getMediaDirectory(context))).toEqual([usedKey]);
  });

  it("keeps a recent file, which a running import may be about to use", async () => {
    const context = createContextAhead(1);
    const mediaKey = await storeTestFile(context, "mp4");
    await deleteOrphanFiles(context);
    expect(await readdir(getMediaDirectory(context))).toEqual([mediaKey]);
  });

  it("deletes an old temporary directory", async () => {
    const context = createContextAhead(3);
    await mkdir(join(getTemporaryRoot(context), "job-killed"), { recursive: true });
    await deleteOrphanFiles(context);
    expect(await readdir(getTemporaryRoot(context))).toEqual([]);
  });
});
