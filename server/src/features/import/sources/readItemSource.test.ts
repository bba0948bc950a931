import { readFileSync, symlinkSync, writeFileSync } from "node:fs";
import { join, relative } from "node:path";
import { describe, expect, it } from "vitest";
import { createTemporaryDirectory } from "../../../testing/createTemporaryDirectory";
import { createClip } from "../../../testing/testClips";
import { createImportFixture, createItemsCsv, createPng } from "../../../testing/createImportFixture";

const SLOT_ROW = { grips: "Both wrists", partner: "Tail", turn: "None", key: "" };

async function importOne(fileName: string, files: Record<string, string | Buffer>) {
  const fixture = createImportFixture({ "items.csv": createItemsCsv(fileName), ...files });
  const [outcome] = await fixture.runImport();
  return { ...fixture, outcome, item: fixture.getItem() };
}

function createPlanJson(slotIndexes: number[], row: object = SLOT_ROW): string {
  const slots = slotIndexes.map((slotIndex) => ({ slotIndex, rows: [row] }));
  return JSON.stringify({ steps: [{ caption: "Build" }], slots });
}

describe("item types", () => {
  it("imports a video with both qualities and a poster", async () => {
    const { item, listMediaFiles } = await importOne("a.MP4", { "a.MP4": readFileSync(createClip()) });
    expect(item).toMatchObject({ type: "video", frameRate: 30, frameCount: 30, durationSec: 1 });
    expect(item?.renditions.map(({ quality }) => quality)).toEqual(["standard", "high"]);
    expect(listMediaFiles().sort()).toEqual([item?.posterKey, item?.renditions[0]?.mediaKey].sort());
  });

  it("imports an article with the pictures beside it", async () => {
    const { item, listMediaFiles } = await importOne("text/a.md", {
      "text/a.md": "![Grip](my%20grip.png) ![Unipod](formation:4way/A)",
      "text/my grip.png": await createPng(),
    });
    expect(item?.body).toBe(`![Grip](media:${listMediaFiles()[0]}) ![Unipod](formation:4way/A)`);
  });

  it("orders a gallery by its captions file, then by name", async () => {
    const { item } = await importOne("exit", {
      "exit/captions.csv": "File;Caption\nz.png;Inside, from the door",
      "exit/z.png": await createPng(1),
      "exit/2.png": await createPng(2),
      "exit/10.png": await createPng(3),
      "exit/._2.png": "macOS resource fork",
    });
    expect(item?.pictures?.map(({ width, caption }) => [width, caption])).toEqual([
      [1, "Inside, from the door"],
      [2, ""],
      [3, ""],
    ]);
  });

  it("imports a plan whose steps have a picture or a diagram", async () => {
    const diagram = { formationCode: "1", technique: "on_level", progress: 0.5 };
    const steps = [
      { caption: "Start", picture: "start.png" },
      { caption: "Inter", diagram },
    ];
    const { item, listMediaFiles } = await importOne("plan.json", {
      "plan.json": JSON.stringify({ steps, slots: [{ slotIndex: 0, rows: [SLOT_ROW, SLOT_ROW] }] }),
      "start.png": await createPng(),
    });
    expect(item?.continuityPlan?.steps).toEqual([
      { caption: "Start", pictureKey: listMediaFiles()[0], diagram: null },
      { caption: "Inter", pictureKey: null, diagram },
    ]);
  });

  it("imports a chart", async () => {
    const chart = { enteringExits: ["A"], nextExits: ["B", "C"], cells: [["Direct", ""]] };
    const { item } = await importOne("chart.json", { "chart.json": JSON.stringify(chart) });
    expect(item).toMatchObject({ type: "chart", chart });
  });

  it("reads a plan's null and omitted cells as empty", async () => {
    const { item } = await importOne("plan.json", { "plan.json": createPlanJson([0], { grips: "Wrist", key: null }) });
    expect(item?.continuityPlan?.slots[0]?.rows).toEqual([{ grips: "Wrist", partner: "", turn: "", key: "" }]);
  });

  it("reads a chart whose block codes are numbers", async () => {
    const json = JSON.stringify({ enteringExits: [13], nextExits: ["B", 6], cells: [["Direct", null]] });
    const { item } = await importOne("chart.json", { "chart.json": json });
    expect(item?.chart).toEqual({ enteringExits: ["13"], nextExits: ["B", "6"], cells: [["Direct", ""]] });
  });

  it("finds a file whose accents macOS decomposed", async () => {
    expect((await importOne("caf\u00e9.md", { "cafe\u0301.md": "Text" })).outcome).toBe("created");
  });
});

describe("bad sources", () => {
  it.each([
    ["a.pdf", "%PDF", "file must be a video"],
    ["a.md", " \n", "the article is empty"],
    ["a.md", "![](missing.png)", '"missing.png" does not exist'],
    ["a.md", "x".repeat(110_000), "the limit is 0.1 MB"],
    ["a.json", '{\n"steps": [],\n}', "not valid JSON at line 3"],
    ["a.json", "null", 'must be an object with "steps"'],
    ["a.json", '{"steps": [{"caption": "A", "pictrue": "a.png"}]}', "pictrue"],
    ["a.json", createPlanJson([0], { grip: "Wrist" }), 'Unrecognized key: "grip"'],
    ["a.json", createPlanJson([1, 4]), "must be 0 to 3 for discipline 4way; received 4"],
    ["a.json", createPlanJson([1, 1]), "an earlier slot also has slotIndex 1"],
    ["a.json", '{"enteringExits": ["A"], "nextExits": ["B"], "cells": []}', "one row per entering exit"],
    ["a.mp4", "not a video", "is not an MP4"],
  ])("names the cause for %s (case %#)", async (fileName, content, expectedCause) => {
    expect((await importOne(fileName, { [fileName]: content })).outcome).toContain(expectedCause);
  });

  it("leaves no file behind when a gallery's second picture is damaged", async () => {
    const files = { "exit/captions.csv": "file,caption", "exit/1.png": await createPng(), "exit/2.png": "damaged" };
    const { outcome, listMediaFiles } = await importOne("exit", files);
    expect(outcome).toContain("exit/2.png: the file is damaged");
    expect(listMediaFiles()).toEqual([]);
  });

  it("refuses every way of naming a file outside the directory", async () => {
    const outsideDirectory = createTemporaryDirectory();
    const outsidePath = join(outsideDirectory, "private.md");
    writeFileSync(outsidePath, "Private");
    const { directory, writeFiles, runImport } = createImportFixture({});
    const relativePath = relative(directory, outsidePath);
    symlinkSync(outsidePath, join(directory, "link.md"));
    symlinkSync(outsideDirectory, join(directory, "linked"));
    writeFiles({
      "items.csv": createItemsCsv(outsidePath, relativePath, "link.md", "linked/private.md", "a.md", "exit"),
      "a.md": `![](${relativePath})`,
      "exit/captions.csv": "file,caption\n../link.md,Caption",
    });

    expect(await runImport()).toEqual(Array(6).fill(expect.stringContaining("is outside the import directory")));
  });
});
