import { calculateFingerprint, calculateSourceFingerprint } from "../cache/fingerprints";
import { getCachedFile } from "../cache/getCachedFile";
import type { LibraryItem } from "../library/LibraryItem";
import type { LibraryVideo } from "./listVideos";
import { encodeVideo } from "./rendering/encodeVideo";
import { createScene } from "./scenes/createScene";

/** The code that decides a video's pixels. Formation sources are absent: a video depends only on its own geometry. */
const RENDERER_PATHS = [
  "content/videos/scenes",
  "content/videos/rendering",
  "content/plans",
  "content/library/listBlockTechniques.ts",
  "content/rasterizeSvg.ts",
  "src/core/formations",
];

export interface RenderOptions {
  cacheDirectory: string;
  /** How many videos are rendered at once. */
  jobCount: number;
  signal?: AbortSignal;
  /** Called for each video that was not in the cache. `finishedCount` includes the cached ones. */
  onProgress?: (progress: { id: string; finishedCount: number; totalCount: number }) => void;
}

export interface VideoFile {
  item: LibraryItem;
  fileName: string;
  cachedPath: string;
}

/** Returns the file of each of `videos`, in order, and renders those that the cache lacks. */
export async function renderVideos(videos: readonly LibraryVideo[], options: RenderOptions): Promise<VideoFile[]> {
  const { cacheDirectory, jobCount, signal, onProgress } = options;
  const rendererFingerprint = calculateSourceFingerprint(RENDERER_PATHS);
  const pendingVideos = [...videos.entries()];
  const files: VideoFile[] = [];
  let finishedCount = 0;

  async function getVideoFile({ item, source }: LibraryVideo): Promise<VideoFile> {
    const fileName = `${item.id}.mp4`;
    let isRendered = false;
    const cachedPath = await getCachedFile(cacheDirectory, {
      fileName,
      fingerprint: calculateFingerprint(rendererFingerprint, source),
      writeFile: async (outputPath) => {
        await encodeVideo(createScene(source), outputPath, { signal });
        isRendered = true;
      },
    });
    finishedCount++;
    if (isRendered) onProgress?.({ id: item.id, finishedCount, totalCount: videos.length });
    return { item, fileName, cachedPath };
  }

  async function runWorker(): Promise<void> {
    for (let next = pendingVideos.shift(); next; next = pendingVideos.shift()) {
      const [index, video] = next;
      files[index] = await getVideoFile(video).catch((cause: Error) => {
        // An empty queue stops the other workers after their current video.
        pendingVideos.length = 0;
        throw new Error(`${video.item.id} cannot be rendered: ${cause.message}`, { cause });
      });
    }
  }

  await Promise.all(Array.from({ length: Math.min(jobCount, videos.length) }, runWorker));
  return files;
}
