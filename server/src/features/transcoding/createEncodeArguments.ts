import type { FrameSize } from "./calculateRenditionSize";
import type { VideoProbe } from "./probeVideo";
import { createInputArguments } from "./runMediaTool";

export interface EncodeOutput extends FrameSize {
  path: string;
}

export interface EncodePlan {
  inputPath: string;
  probe: VideoProbe;
  frameRate: number;
  maxDurationSec: number;
  threadCount: number;
  /** The largest output comes first. */
  outputs: [EncodeOutput, ...EncodeOutput[]];
}

/**
 * A backward step decodes from the previous keyframe, so its cost is the keyframe interval times the cost of a frame.
 * Without B-frames, decode order is display order. `benchmarks/frameStepping.benchmark.ts` measures these settings.
 */
const H264_ARGUMENTS = [
  ...["-c:v", "libx264", "-preset", "medium", "-tune", "fastdecode", "-crf", "23"],
  ...["-g", "20", "-bf", "0", "-refs", "2"],
  ...["-colorspace", "bt709", "-color_primaries", "bt709", "-color_trc", "bt709", "-color_range", "tv"],
];
const AAC_ARGUMENTS = ["-c:a", "aac", "-b:a", "96k", "-ac", "2"];
const MP4_ARGUMENTS = ["-map_metadata", "-1", "-map_chapters", "-1", "-movflags", "+faststart", "-f", "mp4"];

const HDR_TRANSFERS = ["arib-std-b67", "smpte2084"];
/** Tone mapping works on linear RGB. The Hable curve keeps detail in a bright sky. */
const TONE_MAP_FILTERS = [
  "zscale=transfer=linear:npl=100",
  "format=gbrpf32le",
  "zscale=primaries=bt709",
  "tonemap=hable:desat=0",
  "zscale=transfer=bt709:matrix=bt709:range=tv",
];

function createColorFilters(probe: VideoProbe, { width, height }: FrameSize): string[] {
  if (HDR_TRANSFERS.includes(probe.colorTransfer)) return [`scale=${width}:${height}`, ...TONE_MAP_FILTERS];
  // Players read untagged HD video as BT.709, where the scale filter would assume BT.601.
  const isUntaggedHd = probe.colorSpace === "unknown" && Math.min(probe.width, probe.height) >= 720;
  const inputMatrix = isUntaggedHd ? "bt709" : "auto";
  const conversion = `in_color_matrix=${inputMatrix}:out_color_matrix=bt709:out_range=tv`;
  // With its default rounding, a matrix conversion darkens the picture and tints greys.
  return [`scale=${width}:${height}:${conversion}:flags=bicubic+accurate_rnd+full_chroma_int`];
}

function createFilterGraph({ probe, frameRate, outputs }: EncodePlan): string {
  const sharedFilters = [
    ...(probe.isInterlaced ? ["yadif"] : []),
    "setpts=PTS-STARTPTS",
    `fps=${frameRate}`,
    ...createColorFilters(probe, outputs[0]),
    "format=yuv420p",
    `split=${outputs.length}${outputs.map((_, index) => `[split${index}]`).join("")}`,
  ];
  return [
    `[0:${probe.videoStreamIndex}]${sharedFilters.join(",")}`,
    ...outputs.map(({ width, height }, index) => `[split${index}]scale=${width}:${height},setsar=1[video${index}]`),
  ].join(";");
}

/** Cuts the sound to the picture's time span, so that both start at 0 and stay in sync. */
function createAudioArguments({ audioStreamIndex, startOffsetSec, streamDurationSec }: VideoProbe): string[] {
  if (audioStreamIndex === null) return [];
  const duration = streamDurationSec === null ? "" : `:duration=${streamDurationSec.toFixed(6)}`;
  const filters = [
    "aresample=48000:async=1:first_pts=0",
    `atrim=start=${startOffsetSec.toFixed(6)}${duration}`,
    "asetpts=PTS-STARTPTS",
  ];
  return ["-map", `0:${audioStreamIndex}`, "-af", filters.join(","), ...AAC_ARGUMENTS];
}

/** The ffmpeg arguments that decode the input once and write every output. ffmpeg applies the rotation itself. */
export function createEncodeArguments(plan: EncodePlan): string[] {
  const threads = String(plan.threadCount);
  return [
    ...["-y", "-progress", "pipe:1"],
    ...["-threads", threads, "-filter_complex_threads", threads],
    ...createInputArguments(plan.inputPath),
    ...["-filter_complex", createFilterGraph(plan)],
    ...plan.outputs.flatMap((output, index) => [
      ...["-map", `[video${index}]`, "-r", String(plan.frameRate), "-threads", threads, ...H264_ARGUMENTS],
      ...createAudioArguments(plan.probe),
      ...["-t", String(plan.maxDurationSec), ...MP4_ARGUMENTS, `file:${output.path}`],
    ]),
  ];
}
