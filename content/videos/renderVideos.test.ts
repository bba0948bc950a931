import { execFileSync } from "node:child_process";
import { createTemporaryDirectories } from "../testing/createTemporaryDirectories";
import { loadTestPool } from "../testing/loadTestPool";
import { listVideos, selectVideos, type LibraryVideo } from "./listVideos";
import { renderVideos } from "./renderVideos";
import { createScene } from "./scenes/createScene";
import { sumFrameCounts } from "./scenes/Scene";

const createDirectory = createTemporaryDirectories();
const cacheDirectory = createDirectory();

let videos: LibraryVideo[];
let renderedPath: string;

beforeAll(async () => {
  videos = selectVideos(listVideos(await loadTestPool()), ["4way-random-m"]);
  renderedPath = (await renderVideos(videos, { cacheDirectory, jobCount: 1 }))[0]!.cachedPath;
});

async function listRenderedIds(requestedVideos: LibraryVideo[]): Promise<string[]> {
  const ids: string[] = [];
  await renderVideos(requestedVideos, { cacheDirectory, jobCount: 1, onProgress: ({ id }) => ids.push(id) });
  return ids;
}

test("a video has every frame of its scene, at a constant 30 fps", () => {
  const probeArguments = ["-v", "error", "-show_entries", "stream=avg_frame_rate,nb_frames", "-of", "csv=p=0"];
  const expectedFrameCount = sumFrameCounts(createScene(videos[0]!.source).shots);
  expect(execFileSync("ffprobe", [...probeArguments, renderedPath], { encoding: "utf8" }).trim()).toBe(
    `30/1,${expectedFrameCount}`,
  );
});

test("an unchanged video is not rendered again, even with a new title", async () => {
  const retitledVideos = videos.map((video) => ({ ...video, item: { ...video.item, title: "Star" } }));
  expect(await listRenderedIds(retitledVideos)).toEqual([]);
});

test("an aborted render rejects", async () => {
  const options = { cacheDirectory: createDirectory(), jobCount: 1, signal: AbortSignal.abort() };
  await expect(renderVideos(videos, options)).rejects.toThrow(/aborted/);
});

test("a corrected formation is rendered again", async () => {
  const divePool = await loadTestPool();
  for (const { geometry } of divePool.formations) geometry.first.keySlots = [0];
  expect(await listRenderedIds(selectVideos(listVideos(divePool), ["4way-random-m"]))).toEqual(["4way-random-m"]);
});
