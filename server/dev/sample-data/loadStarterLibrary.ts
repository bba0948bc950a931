import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { constants, setPriority, tmpdir } from "node:os";
import { join } from "node:path";
import { createInterface } from "node:readline";
import { text } from "node:stream/consumers";
import type { ServerContext } from "../../src/composition/ServerContext";
import { importContent, type ImportOptions, type ImportReport } from "../../src/features/import/importContent";

const ROOT_DIRECTORY = join(import.meta.dirname, "../../..");
const BUILD_FLAGS = { none: ["--skip-videos"], sample: ["--sample"], all: [] };

export interface LoadOptions extends ImportOptions {
  /** A build with videos runs at the lowest priority. */
  videos: keyof typeof BUILD_FLAGS;
  onRenderProgress?: (finishedCount: number, totalCount: number) => void;
}

async function buildLibrary(directory: string, { videos, signal, onRenderProgress }: LoadOptions): Promise<void> {
  signal?.throwIfAborted();
  const child = spawn(process.execPath, ["--import", "tsx", "content/build.ts", directory, ...BUILD_FLAGS[videos]], {
    cwd: ROOT_DIRECTORY,
    stdio: ["ignore", "pipe", "pipe"],
  });
  if (videos !== "none" && child.pid !== undefined) setPriority(child.pid, constants.priority.PRIORITY_LOW);
  // The `signal` option of `spawn` would reject before the build has removed its unfinished files.
  const stopBuild = (): boolean => child.kill();
  signal?.addEventListener("abort", stopBuild);
  createInterface({ input: child.stdout }).on("line", (line) => {
    const counts = /^\[(\d+)\/(\d+)\]/.exec(line);
    if (counts) onRenderProgress?.(Number(counts[1]), Number(counts[2]));
  });

  const [errorText] = await Promise.all([text(child.stderr), once(child, "close")]);
  signal?.removeEventListener("abort", stopBuild);
  signal?.throwIfAborted();
  if (child.exitCode !== 0) throw new Error(`The content build failed: ${errorText.trim()}`);
}

/**
 * Builds the starter library and imports it as a coach's directory is imported. Each call has its own import
 * directory; the build's cache is shared, so only the first one solves formations or renders videos.
 */
export async function loadStarterLibrary(context: ServerContext, options: LoadOptions): Promise<ImportReport> {
  const directory = await mkdtemp(join(tmpdir(), "onlevel-library-"));
  try {
    await buildLibrary(directory, options);
    const report = await importContent(context, directory, options);
    for (const outcome of [report.divePool, ...report.rows]) {
      if (outcome?.status !== "failed") continue;
      const file = "file" in outcome ? outcome.file : "formations.json";
      throw new Error(`The import of ${file} failed: ${outcome.cause}`);
    }
    return report;
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
}
