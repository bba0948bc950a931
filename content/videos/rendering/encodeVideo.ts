import { spawn } from "node:child_process";
import { once } from "node:events";
import { text } from "node:stream/consumers";
import { pipeline } from "node:stream/promises";
import which from "which";
import { FRAME_RATE, sumFrameCounts, type Scene } from "../scenes/Scene";
import { createShotRenderer } from "./createShotRenderer";
import { VIDEO_HEIGHT, VIDEO_WIDTH } from "./layout";

export interface EncodeOptions {
  /** The x264 options. The default is fast and near lossless, because the import encodes every video again. */
  x264Arguments?: string[];
  signal?: AbortSignal;
}

const MASTER_X264_ARGUMENTS = ["-preset", "ultrafast", "-crf", "17"];

/** Input frame N is shot N. Its timestamp skips the holds before it, and the `fps` filter fills the gaps with copies. */
function createHoldFilter({ shots }: Scene): string {
  const delays = shots.flatMap(({ frameCount }, index) => (frameCount > 1 ? `+${frameCount - 1}*gt(N,${index})` : []));
  return `setpts='N${delays.join("")}',fps=${FRAME_RATE}`;
}

function createArguments(scene: Scene, outputPath: string, x264Arguments: string[]): string[] {
  return [
    ...["-y", "-loglevel", "error", "-f", "rawvideo", "-pix_fmt", "rgba", "-s", `${VIDEO_WIDTH}x${VIDEO_HEIGHT}`],
    ...["-framerate", String(FRAME_RATE), "-i", "pipe:0"],
    ...["-filter_threads", "1", "-vf", `scale=out_color_matrix=bt709,format=yuv420p,${createHoldFilter(scene)}`],
    ...["-colorspace", "bt709", "-color_primaries", "bt709", "-color_trc", "bt709", "-color_range", "tv"],
    // With one thread the bytes do not depend on the core count, so the import recognises an unchanged video.
    ...["-c:v", "libx264", "-threads", "1", ...x264Arguments],
    ...["-frames:v", String(sumFrameCounts(scene.shots)), "-movflags", "+faststart", `file:${outputPath}`],
  ];
}

async function* generatePixels(scene: Scene): AsyncGenerator<Buffer> {
  const renderShot = await createShotRenderer(scene);
  // The last shot is sent twice, because its hold is filled only up to the timestamp of a later frame.
  for (const shot of [...scene.shots, ...scene.shots.slice(-1)]) yield await renderShot(shot);
}

/** Writes `scene` as H.264 at a constant frame rate, and settles once ffmpeg has exited. */
export async function encodeVideo(scene: Scene, outputPath: string, options: EncodeOptions = {}): Promise<void> {
  const { x264Arguments = MASTER_X264_ARGUMENTS, signal } = options;
  if (!(await which("ffmpeg", { nothrow: true }))) {
    throw new Error("ffmpeg was not found on PATH; install it, or build with --skip-videos");
  }
  const ffmpeg = spawn("ffmpeg", createArguments(scene, outputPath, x264Arguments), {
    stdio: ["pipe", "ignore", "pipe"],
  });
  const exit = Promise.all([text(ffmpeg.stderr), once(ffmpeg, "close")]);
  await pipeline(generatePixels(scene), ffmpeg.stdin, { signal }).catch(async (error: unknown) => {
    ffmpeg.kill("SIGKILL");
    const [errorText] = await exit;
    // A failed ffmpeg closes its input, and its own message says more than the broken pipe does.
    throw ffmpeg.exitCode ? new Error(`ffmpeg failed: ${errorText.trim()}`, { cause: error }) : error;
  });
  const [errorText] = await exit;
  if (ffmpeg.exitCode !== 0) throw new Error(`ffmpeg failed: ${errorText.trim()}`);
}
