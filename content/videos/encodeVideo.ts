import { spawn } from "node:child_process";
import { once } from "node:events";
import { pipeline } from "node:stream/promises";
import { rasterizeSvg, registerFonts } from "../rasterizeSvg";

export const VIDEO_WIDTH = 1280;
export const VIDEO_HEIGHT = 720;
export const FRAME_RATE = 30;

export interface Scene {
  durationMs: number;
  /** The SVG elements of the whole picture at `timeMs`. */
  renderAt: (timeMs: number) => string;
  posterTimeMs: number;
}

// A keyframe every 15 frames and no B-frames keep backward frame steps fast in the player.
// prettier-ignore
const FFMPEG_ARGUMENTS = [
  "-y", "-loglevel", "error",
  "-f", "rawvideo", "-pix_fmt", "rgb24", "-s", `${VIDEO_WIDTH}x${VIDEO_HEIGHT}`, "-r", String(FRAME_RATE), "-i", "pipe:0",
  "-vf", "scale=out_color_matrix=bt709", "-colorspace", "bt709", "-color_primaries", "bt709", "-color_trc", "bt709",
  "-c:v", "libx264", "-preset", "slow", "-crf", "32", "-pix_fmt", "yuv420p", "-g", "15", "-bf", "0", "-movflags", "+faststart",
];

export function getFrameCount(scene: Scene): number {
  return Math.round((scene.durationMs * FRAME_RATE) / 1000);
}

async function* generateFrames(scene: Scene): AsyncGenerator<Buffer> {
  for (let frameIndex = 0; frameIndex < getFrameCount(scene); frameIndex++) {
    const svg = scene.renderAt((frameIndex * 1000) / FRAME_RATE);
    yield await rasterizeSvg(svg, VIDEO_WIDTH, VIDEO_HEIGHT).removeAlpha().raw().toBuffer();
  }
}

/** Writes `scene` as H.264 at a constant frame rate. Needs `ffmpeg` on PATH. */
export async function encodeVideo(scene: Scene, outputPath: string): Promise<void> {
  await registerFonts();
  const ffmpeg = spawn("ffmpeg", [...FFMPEG_ARGUMENTS, outputPath], { stdio: ["pipe", "ignore", "inherit"] });
  const [[exitCode]] = await Promise.all([once(ffmpeg, "close"), pipeline(generateFrames(scene), ffmpeg.stdin)]);
  if (exitCode !== 0) throw new Error(`ffmpeg exited with code ${exitCode} while writing ${outputPath}`);
}

export async function writePoster(scene: Scene, outputPath: string): Promise<void> {
  await registerFonts();
  const image = rasterizeSvg(scene.renderAt(scene.posterTimeMs), VIDEO_WIDTH, VIDEO_HEIGHT);
  await image.jpeg({ quality: 78, mozjpeg: true }).toFile(outputPath);
}
