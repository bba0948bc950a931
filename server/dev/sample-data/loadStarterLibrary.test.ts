import { describe, expect, it, onTestFinished, vi } from "vitest";
import { getCatalogue } from "../../src/features/catalogue/getCatalogue";
import { createTestServer } from "../../src/testing/createTestServer";
import { loadLibraryVideos } from "./loadLibraryVideos";
import { loadStarterLibrary } from "./loadStarterLibrary";

describe("loadStarterLibrary", () => {
  it("imports every plan and article, and no video", async () => {
    const { context } = createTestServer();

    await loadStarterLibrary(context, { videos: "none" });

    const types = getCatalogue(context, { since: undefined, isEntitled: true }).items.map(({ type }) => type);
    expect(types.sort()).toEqual([...Array(16).fill("article"), ...Array(50).fill("continuity_plan")]);
  });

  it("changes no item on a second load", async () => {
    const { context } = createTestServer();
    await loadStarterLibrary(context, { videos: "none" });

    const { rows } = await loadStarterLibrary(context, { videos: "none" });

    expect(new Set(rows.map(({ status }) => status))).toEqual(new Set(["unchanged"]));
  });
});

describe("loadLibraryVideos", () => {
  it("prints one line when ffmpeg is missing", async () => {
    const printLine = vi.fn();
    vi.stubEnv("PATH", "");
    onTestFinished(() => void vi.unstubAllEnvs());

    await loadLibraryVideos(createTestServer().context, {
      videos: "sample",
      signal: new AbortController().signal,
      printLine,
    });

    expect(printLine.mock.calls).toEqual([[expect.stringContaining("ffmpeg is not on PATH")]]);
  });

  it("stops silently and imports nothing when it is aborted", async () => {
    const { context } = createTestServer();
    const printLine = vi.fn();

    await loadLibraryVideos(context, { videos: "all", signal: AbortSignal.timeout(200), printLine });

    expect(printLine.mock.calls).toEqual([["Videos: loading all of them in the background."]]);
    expect(getCatalogue(context, { since: undefined, isEntitled: true }).items).toEqual([]);
  });
});
