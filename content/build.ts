import { availableParallelism } from "node:os";
import { parseArgs } from "node:util";
import { DEFAULT_CACHE_DIRECTORY } from "./cache/getCachedFile";
import { buildLibrary } from "./library/buildLibrary";
import { SAMPLE_VIDEO_IDS } from "./videos/featuredVideos";

const USAGE =
  "Usage: npm run content:build -- <outputDirectory> [--skip-videos | --sample | --video <id>...] [--jobs <count>]";
const INTERRUPTED_EXIT_CODE = 130;

function parseCommandLine(): { outputDirectory: string; videoIds?: string[]; jobCount: number } {
  const { positionals, values: flags } = parseArgs({
    allowPositionals: true,
    options: {
      "skip-videos": { type: "boolean" },
      sample: { type: "boolean" },
      video: { type: "string", multiple: true },
      jobs: { type: "string", default: String(availableParallelism()) },
    },
  });
  const [outputDirectory] = positionals;
  const selections = [flags["skip-videos"] && [], flags.sample && SAMPLE_VIDEO_IDS, flags.video].filter(Array.isArray);
  if (outputDirectory === undefined || positionals.length > 1 || selections.length > 1) throw new Error(USAGE);
  if (!/^[1-9]\d*$/.test(flags.jobs)) throw new Error(`--jobs must be a positive integer; received "${flags.jobs}"`);
  return { outputDirectory, videoIds: selections[0], jobCount: Number(flags.jobs) };
}

async function runBuild(signal: AbortSignal): Promise<void> {
  const options = parseCommandLine();
  const { formationCount, documentCount, videoCount } = await buildLibrary({
    ...options,
    cacheDirectory: DEFAULT_CACHE_DIRECTORY,
    signal,
    onProgress: ({ id, finishedCount, totalCount }) => console.log(`[${finishedCount}/${totalCount}] rendered ${id}`),
  });
  const contents = `${formationCount} formations, ${documentCount} articles and plans, and ${videoCount} videos`;
  console.log(`Wrote ${contents} to ${options.outputDirectory}`);
}

// Aborting, instead of exiting at once, stops ffmpeg and removes its unfinished files.
const controller = new AbortController();
for (const signalName of ["SIGINT", "SIGTERM"]) process.on(signalName, () => controller.abort());

runBuild(controller.signal).catch((error: Error) => {
  const isInterrupted = controller.signal.aborted;
  console.error(isInterrupted ? "Interrupted. Finished videos are cached; run it again to continue." : error.message);
  process.exitCode = isInterrupted ? INTERRUPTED_EXIT_CODE : 1;
});
