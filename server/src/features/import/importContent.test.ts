import { readFileSync, rmSync } from "node:fs";
import { describe, expect, it, onTestFinished, vi } from "vitest";
import { createTemporaryDirectory } from "../../testing/createTemporaryDirectory";
import { deleteItem } from "../catalogue/deleteItem";
import { saveItem, withdrawItem } from "../catalogue/itemStore";
import { getDivePool } from "../formations/divePoolStore";
import { getMediaDirectory } from "../media/mediaFiles";
import { createClip } from "../../testing/testClips";
import { importContent } from "./importContent";
import { createImportFixture, createItemsCsv, createPng, HEADER } from "../../testing/createImportFixture";

async function createImportedArticle() {
  const files = { "items.csv": createItemsCsv("a.md"), "a.md": "![](a.png)", "a.png": await createPng() };
  const fixture = createImportFixture(files);
  await fixture.runImport();
  return { ...fixture, files };
}

describe("first run", () => {
  it("keeps the good rows around a bad one", async () => {
    const { runImport } = createImportFixture({ "items.csv": createItemsCsv("a.md", "b.md", "a.md"), "a.md": "Text" });
    expect(await runImport()).toEqual(["created", 'failed: "b.md" does not exist', "created"]);
  });

  it("reads a file as Excel saves it in Europe", async () => {
    const csv =
      "\ufeffLibrary;;;;\r\n;;;;\r\nID;File;Title;Discipline;Section;Free\r\nitem1;a.md;Übung;4-way;Basics;TRUE\r\n";
    const { runImport, getItem } = createImportFixture({ "items.csv": csv, "a.md": "Text" });
    await runImport();
    expect(getItem()).toMatchObject({ title: "Übung", discipline: "4way", section: "basics", free: true });
  });

  it.each(["latin1", "utf16le"] as const)("says how to save a %s file", async (encoding) => {
    const { runImport } = createImportFixture({ "items.csv": Buffer.from(createItemsCsv("é.md"), encoding) });
    await expect(runImport()).rejects.toThrow(/items\.csv: .*"CSV UTF-8"/);
  });

  it("refuses more rows than the limit", async () => {
    const { runImport } = createImportFixture({ "items.csv": createItemsCsv(...Array(10_001).fill("a.md")) });
    await expect(runImport()).rejects.toThrow("the limit is 10000");
  });

  it("refuses a second row with the same identity", async () => {
    const csv = `${HEADER}\n,a.md,A,4way,basics\n,./a.md,A,8way,basics`;
    const { runImport } = createImportFixture({ "items.csv": csv, "a.md": "Text" });
    expect(await runImport()).toEqual(["created", "failed: row 2 has the same file; give each row its own id"]);
  });

  it("imports the other rows when ffmpeg is missing", async () => {
    const { runImport } = createImportFixture({
      "items.csv": createItemsCsv("a.mp4", "a.md"),
      "a.mp4": "",
      "a.md": "A",
    });
    vi.stubEnv("PATH", createTemporaryDirectory());
    onTestFinished(() => void vi.unstubAllEnvs());
    expect(await runImport()).toEqual([expect.stringContaining("install ffmpeg"), "created"]);
  });

  it("stores the classes of formations.json", async () => {
    const openClass = {
      id: "open",
      discipline: "4way",
      name: "Open",
      edition: "2026",
      minPoints: 5,
      formationCodes: [],
    };
    const divePool = { formations: [], classes: [openClass] };
    const { context, runImport } = createImportFixture({
      "items.csv": HEADER,
      "formations.json": JSON.stringify(divePool),
    });
    await runImport();
    expect(getDivePool(context)).toEqual(divePool);
  });

  it("reports a bad formations.json and still imports the rows", async () => {
    const files = { "items.csv": createItemsCsv("a.md"), "a.md": "Text", "formations.json": "{}" };
    const { context, directory } = createImportFixture(files);
    const report = await importContent(context, directory);
    expect(report).toMatchObject({ divePool: { status: "failed" }, rows: [{ status: "created" }] });
  });

  it("keeps the finished rows and stores nothing of the current one when aborted", async () => {
    const files = { "items.csv": createItemsCsv("a.md", "a.mp4"), "a.md": "Text", "a.mp4": readFileSync(createClip()) };
    const { runImport, getItem, listMediaFiles } = createImportFixture(files);
    const controller = new AbortController();
    const onProgress = ({ rowIndex }: { rowIndex: number }) => rowIndex === 1 && controller.abort();

    await expect(runImport({ signal: controller.signal, onProgress })).rejects.toThrow("aborted");

    expect([getItem("item1")?.type, getItem("item2"), listMediaFiles()]).toEqual(["article", undefined, []]);
  });
});

describe("second run", () => {
  it("creates no revision, even for files written again with the same content", async () => {
    const { context, files, writeFiles, runImport } = await createImportedArticle();
    const countRevisions = () => context.database.prepare("SELECT count(*) FROM catalogue_revisions").pluck().get();
    const revisionCount = countRevisions();
    writeFiles(files);
    expect(await runImport()).toEqual(["unchanged"]);
    expect(countRevisions()).toBe(revisionCount);
  });

  it("changes a video's title without transcoding it or changing its date", async () => {
    const fixture = createImportFixture({ "items.csv": createItemsCsv("a.mp4"), "a.mp4": readFileSync(createClip()) });
    await fixture.runImport();
    const firstRecord = fixture.getItem();
    fixture.advanceClock(60_000);
    fixture.writeFiles({ "items.csv": createItemsCsv("a.mp4").replace("Title", "Donut") });

    expect(await fixture.runImport()).toEqual(["updated"]);
    expect(fixture.getItem()).toEqual({ ...firstRecord, title: "Donut" });
  });

  it("replaces a changed picture and deletes the old file", async () => {
    const { writeFiles, runImport, listMediaFiles } = await createImportedArticle();
    const [oldMediaKey] = listMediaFiles();
    writeFiles({ "a.png": await createPng(300) });
    expect(await runImport()).toEqual(["updated"]);
    expect(listMediaFiles()).toEqual([expect.not.stringContaining(oldMediaKey!)]);
  });

  it("keeps the stored item when its new source is bad", async () => {
    const { writeFiles, runImport, getItem } = await createImportedArticle();
    const firstRecord = getItem();
    writeFiles({ "a.png": "damaged" });
    await runImport();
    expect(getItem()).toEqual(firstRecord);
  });

  it("restores media files that were lost", async () => {
    const { context, runImport, listMediaFiles } = await createImportedArticle();
    rmSync(getMediaDirectory(context), { recursive: true });
    await runImport();
    expect(listMediaFiles()).toHaveLength(1);
  });

  it("leaves an item published when the directory no longer lists it", async () => {
    const { writeFiles, runImport, getItem } = await createImportedArticle();
    writeFiles({ "items.csv": HEADER });
    await runImport();
    expect(getItem()?.status).toBe("published");
  });

  it("does not overwrite a coach's edit", async () => {
    const { context, runImport, getItem } = await createImportedArticle();
    await saveItem(context, { ...getItem()!, title: "Edited", isCoachEdited: true });
    expect(await runImport()).toEqual(["skipped: a coach edited this item in the console"]);
    expect(getItem()?.title).toBe("Edited");
  });

  it("does not revive an item that a coach has deleted", async () => {
    const { context, runImport, getItem, listMediaFiles } = await createImportedArticle();
    withdrawItem(context, "item1");
    await deleteItem(context, "item1");
    expect(await runImport()).toEqual([expect.stringContaining("skipped: a coach deleted this item")]);
    expect([getItem(), listMediaFiles()]).toEqual([undefined, []]);
  });

  it("does not revive an item that a coach withdraws while its video is transcoding", async () => {
    const { context, writeFiles, runImport, getItem } = await createImportedArticle();
    writeFiles({ "items.csv": createItemsCsv("a.mp4"), "a.mp4": readFileSync(createClip()) });
    const outcomes = await runImport({ onProgress: ({ fraction }) => fraction > 0 && withdrawItem(context, "item1") });
    expect(outcomes).toEqual(["skipped: a coach withdrew this item in the console"]);
    expect(getItem()).toMatchObject({ status: "withdrawn", type: "article" });
  });
});
