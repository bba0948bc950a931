// Renders the library videos that the development server seeds without ffmpeg.
// Usage: npx tsx content/videos/renderDevClips.ts
import { writeFile } from "node:fs/promises";
import path from "node:path";
import sharp from "sharp";
import { DEFAULT_CACHE_DIRECTORY } from "../cache/getCachedFile";
import { loadCachedDivePool } from "../cache/loadCachedDivePool";
import { listVideos, selectVideos } from "./listVideos";
import { createShotRenderer } from "./rendering/createShotRenderer";
import { encodeVideo } from "./rendering/encodeVideo";
import { BYTES_PER_PIXEL, VIDEO_HEIGHT, VIDEO_WIDTH } from "./rendering/layout";
import { createScene } from "./scenes/createScene";
import { FRAME_RATE, sumFrameCounts, type Scene } from "./scenes/Scene";
import { getPosterShot } from "./scenes/shots";

const OUTPUT_DIRECTORY = path.join(__dirname, "../../server/dev/clips");
const CLIP_IDS = ["4way-block-21", "4way-random-j"];
const POSTER_WIDTH = 960;
/** Small enough to commit. Without B-frames, a backward step decodes at most one second. */
const X264_ARGUMENTS = ["-preset", "slow", "-crf", "33", "-g", "30", "-bf", "0"];

async function writePoster(scene: Scene, outputPath: string): Promise<void> {
  const renderShot = await createShotRenderer(scene);
  const raw = { width: VIDEO_WIDTH, height: VIDEO_HEIGHT, channels: BYTES_PER_PIXEL } as const;
  const image = sharp(await renderShot(getPosterShot(scene.shots)), { raw }).resize(POSTER_WIDTH);
  await image.jpeg({ quality: 78, mozjpeg: true }).toFile(outputPath);
}

async function renderDevClips(): Promise<void> {
  const videos = selectVideos(listVideos(await loadCachedDivePool(DEFAULT_CACHE_DIRECTORY)), CLIP_IDS);
  const manifest = [];
  for (const { item, source } of videos) {
    const scene = createScene(source);
    await encodeVideo(scene, path.join(OUTPUT_DIRECTORY, `${item.id}.mp4`), { x264Arguments: X264_ARGUMENTS });
    await writePoster(scene, path.join(OUTPUT_DIRECTORY, `${item.id}.jpg`));
    manifest.push({ ...item, frameRate: FRAME_RATE, frameCount: sumFrameCounts(scene.shots) });
  }
  await writeFile(path.join(OUTPUT_DIRECTORY, "clips.json"), `${JSON.stringify(manifest, null, 2)}\n`);
}

void renderDevClips();
