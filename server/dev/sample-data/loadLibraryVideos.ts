import { spawnSync } from "node:child_process";
import type { ServerContext } from "../../src/composition/ServerContext";
import { loadStarterLibrary } from "./loadStarterLibrary";

/** A line for every video would scroll Expo's QR code and the sign-in codes away. */
const PROGRESS_INTERVAL = 5;
const LOAD_ALL_HINT = "To load the rest: npm run dev -- --all-videos";

interface LoadVideosOptions {
  videos: "sample" | "all";
  signal: AbortSignal;
  printLine: (line: string) => void;
}

function isFfmpegInstalled(): boolean {
  return ["ffmpeg", "ffprobe"].every((tool) => !spawnSync(tool, ["-version"]).error);
}

/** Renders and imports library videos while the server runs. Never rejects: a failure is printed, an abort is silent. */
export async function loadLibraryVideos(context: ServerContext, options: LoadVideosOptions): Promise<void> {
  const { videos, signal, printLine } = options;
  if (!isFfmpegInstalled()) {
    printLine("Videos: ffmpeg is not on PATH, so only the committed clips are loaded. Install it and start again.");
    return;
  }

  printLine(`Videos: loading ${videos === "all" ? "all of them" : "a sample"} in the background.`);
  let importedCount = 0;
  try {
    const { rows } = await loadStarterLibrary(context, {
      videos,
      signal,
      onRenderProgress: (finishedCount, totalCount) => {
        if (finishedCount % PROGRESS_INTERVAL === 0) printLine(`Videos: rendered ${finishedCount} of ${totalCount}`);
      },
      onProgress: ({ outcome }) => {
        if (outcome?.status !== "created" && outcome?.status !== "updated") return;
        if (++importedCount % PROGRESS_INTERVAL === 0) printLine(`Videos: imported ${importedCount}`);
      },
    });
    const videoCount = rows.filter(({ file }) => file.endsWith(".mp4")).length;
    printLine(
      videos === "all" ? `Videos: all ${videoCount} are ready.` : `Videos: ${videoCount} are ready. ${LOAD_ALL_HINT}`,
    );
  } catch (error) {
    if (!signal.aborted) printLine(`Videos: ${error instanceof Error ? error.message : String(error)}`);
  }
}
