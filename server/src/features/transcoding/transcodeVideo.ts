import { stat } from "node:fs/promises";
import { resolve } from "node:path";
import { ApplicationError } from "../../errors";
import { assertSizeWithinLimit, MEBIBYTE } from "./assertSizeWithinLimit";
import { calculateRenditionSize, type RenditionQuality } from "./calculateRenditionSize";
import { createEncodeArguments } from "./createEncodeArguments";
import { probeVideo, type VideoProbe } from "./probeVideo";
import { createInputArguments, runMediaTool } from "./runMediaTool";
import { selectFrameRate } from "./selectFrameRate";

export const VIDEO_EXTENSIONS = ".mp4 .m4v .mov .3gp .mkv .webm .avi .mts .m2ts .ts .mpg .mpeg .wmv".split(" ");
export const MAX_VIDEO_SIZE_BYTES = 4096 * MEBIBYTE;
const MAX_DURATION_SEC = 2 * 60 * 60;
const MAX_EDGE_PIXELS = 8192;

export interface TranscodeOptions {
  /** Aborting kills ffmpeg and rejects with the signal's reason. */
  signal?: AbortSignal;
  /** Receives the encoded fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  /** For each of the decoder, the filters and the encoders. The default, 0, lets ffmpeg use every core. */
  threadCount?: number;
}

export interface TranscodedVideo {
  /** Both qualities have the same path when the source fits the standard size. */
  renditionPaths: Record<RenditionQuality, string>;
  /** A PNG of the frame at one third of the duration. */
  posterFramePath: string;
  frameRate: number;
  frameCount: number;
}

function assertVideoWithinLimits({ width, height }: VideoProbe, durationSec: number): void {
  if (Math.max(width, height) > MAX_EDGE_PIXELS) {
    const message = `the video is ${width}x${height}; the limit is ${MAX_EDGE_PIXELS} pixels on an edge`;
    throw new ApplicationError("payload_too_large", message);
  }
  if (durationSec > MAX_DURATION_SEC) {
    throw new ApplicationError("payload_too_large", `the video is longer than ${MAX_DURATION_SEC / 60} minutes`);
  }
}

/** ffmpeg exits with 0 when a file ends before its index says it does, as after an interrupted copy. */
function assertVideoComplete({ streamDurationSec }: VideoProbe, encodedDurationSec: number): void {
  const expectedDurationSec = streamDurationSec ?? 0;
  if (encodedDurationSec > 0 && encodedDurationSec >= expectedDurationSec - 1) return;
  throw new ApplicationError(
    "unsupported_media_type",
    `the file is incomplete: ${encodedDurationSec.toFixed(1)} s of ${expectedDurationSec.toFixed(1)} s can be decoded`,
  );
}

/** Writes the renditions and the poster frame of a recording into `outputDirectory`, which must exist. */
export async function transcodeVideo(
  inputPath: string,
  outputDirectory: string,
  { signal, onProgress, threadCount = 0 }: TranscodeOptions = {},
): Promise<TranscodedVideo> {
  assertSizeWithinLimit((await stat(inputPath)).size, MAX_VIDEO_SIZE_BYTES);
  const probe = await probeVideo(inputPath, signal);
  const statedDurationSec = probe.streamDurationSec ?? probe.containerDurationSec ?? 0;
  assertVideoWithinLimits(probe, statedDurationSec);

  const frameRate = selectFrameRate(probe);
  const standard = { ...calculateRenditionSize(probe, "standard"), path: resolve(outputDirectory, "standard.mp4") };
  const high = { ...calculateRenditionSize(probe, "high"), path: resolve(outputDirectory, "high.mp4") };
  const hasHighRendition = high.width > standard.width;
  const encodeArguments = createEncodeArguments({
    inputPath,
    probe,
    frameRate,
    // Bounds a file that states a false duration or none; the check after encoding then refuses it.
    maxDurationSec: MAX_DURATION_SEC + 1,
    threadCount,
    outputs: hasHighRendition ? [high, standard] : [standard],
  });
  await runMediaTool("ffmpeg", encodeArguments, {
    signal,
    onOutputLine: (line) => {
      const [key, value] = line.split("=");
      if (key !== "frame" || statedDurationSec <= 0) return;
      onProgress?.(Math.min(1, Number(value) / frameRate / statedDurationSec));
    },
  });

  const frameCount = (await probeVideo(standard.path, signal)).frameCount ?? 0;
  assertVideoWithinLimits(probe, frameCount / frameRate);
  assertVideoComplete(probe, frameCount / frameRate);

  const posterFramePath = resolve(outputDirectory, "poster.png");
  const posterTime = (Math.max(0, Math.floor(frameCount / 3) - 0.5) / frameRate).toFixed(6);
  const posterOutput = ["-frames:v", "1", "-update", "1", `file:${posterFramePath}`];
  await runMediaTool("ffmpeg", ["-y", "-ss", posterTime, ...createInputArguments(standard.path), ...posterOutput], {
    signal,
  });
  onProgress?.(1);

  const renditionPaths = { standard: standard.path, high: hasHighRendition ? high.path : standard.path };
  return { renditionPaths, posterFramePath, frameRate, frameCount };
}
