// Renders the sample exit videos in this directory. Usage, from server/: npx tsx dev/clips/renderExitClips.ts
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import sharp from "sharp";
import { disciplineSchema, type Discipline } from "../../src/features/formations/schemas";
import { runMediaTool } from "../../src/features/transcoding/runMediaTool";
import { drawExitMockUp, MOCK_UP_SIZE, MOCK_UP_VIEWS, type MockUpView } from "../sample-data/drawExitMockUp";
import { getExitClip } from "../sample-data/sampleExits";

const CLIP_WIDTH = 960;
/** The flyers reach the door after this fraction of a view, and the rest is held. */
const MOVING_FRACTION = 0.45;

function drawLabel(view: MockUpView): Buffer {
  const { width, height } = MOCK_UP_SIZE;
  return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <rect y="${height - 64}" width="${width}" height="64" fill="#0f172a"/>
    <text x="${width / 2}" y="${height - 21}" text-anchor="middle" font-family="sans-serif" font-size="32" font-weight="700"
      fill="#ffffff">From ${view} · Sample animation, not exit advice</text>
  </svg>`);
}

async function renderExitClip(discipline: Discipline, frameDirectory: string): Promise<void> {
  const { id, frameRate, frameCount } = getExitClip(discipline);
  const viewFrameCount = frameCount / MOCK_UP_VIEWS.length;
  for (const [viewIndex, view] of MOCK_UP_VIEWS.entries()) {
    for (let index = 0; index < viewFrameCount; index++) {
      const remainingFraction = Math.max(0, 1 - index / (viewFrameCount * MOVING_FRACTION));
      await sharp(Buffer.from(drawExitMockUp(discipline, view, remainingFraction ** 2)))
        .composite([{ input: drawLabel(view) }])
        .jpeg({ quality: 95 })
        .toFile(join(frameDirectory, `${viewIndex * viewFrameCount + index}.jpg`));
    }
  }
  await runMediaTool("ffmpeg", [
    ...["-y", "-framerate", String(frameRate), "-i", join(frameDirectory, "%d.jpg")],
    ...["-vf", `scale=${CLIP_WIDTH}:-2:out_range=tv,format=yuv420p`, "-c:v", "libx264", "-crf", "32", "-g", "30"],
    ...["-bf", "0", "-movflags", "+faststart", join(import.meta.dirname, `${id}.mp4`)],
  ]);
}

const frameDirectory = await mkdtemp(join(tmpdir(), "onlevel-exit-frames-"));
try {
  for (const discipline of disciplineSchema.options) await renderExitClip(discipline, frameDirectory);
} finally {
  await rm(frameDirectory, { recursive: true });
}
