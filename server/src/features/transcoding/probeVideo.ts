import { z } from "zod";
import { ApplicationError } from "../../errors";
import { createInputArguments, runMediaTool } from "./runMediaTool";

/** ffprobe writes rates as `30000/1001` and aspect ratios as `4:3`. An unknown one (`0/0`, `N/A`) becomes null. */
const ratioSchema = z
  .string()
  .optional()
  .transform((text = "") => {
    const [numerator = 0, denominator = 0] = text.split(/[/:]/).map(Number);
    return numerator > 0 && denominator > 0 ? numerator / denominator : null;
  });

const secondsSchema = z.coerce.number().optional().catch(undefined);

const streamSchema = z.object({
  index: z.int(),
  codec_type: z.string().optional(),
  codec_name: z.string().optional(),
  width: z.int().default(0),
  height: z.int().default(0),
  sample_aspect_ratio: ratioSchema,
  r_frame_rate: ratioSchema,
  avg_frame_rate: ratioSchema,
  start_time: secondsSchema,
  duration: secondsSchema,
  nb_frames: z.coerce.number().optional().catch(undefined),
  field_order: z.string().default("unknown"),
  color_space: z.string().default("unknown"),
  color_transfer: z.string().default("unknown"),
  disposition: z.object({ attached_pic: z.int() }),
  side_data_list: z.array(z.object({ rotation: z.number().optional() })).default([]),
});

const probeSchema = z.object({
  streams: z.array(streamSchema),
  format: z.object({ start_time: secondsSchema, duration: secondsSchema }),
});

export interface VideoProbe {
  videoStreamIndex: number;
  audioStreamIndex: number | null;
  /** The displayed size: upright, in square pixels. */
  width: number;
  height: number;
  nominalFrameRate: number | null;
  averageFrameRate: number | null;
  /** The time of the first frame, measured from the start of the container. */
  startOffsetSec: number;
  /** Matroska and WebM state only the container's duration, and a live recording states none. */
  streamDurationSec: number | null;
  containerDurationSec: number | null;
  frameCount: number | null;
  isInterlaced: boolean;
  colorSpace: string;
  colorTransfer: string;
}

export async function probeVideo(inputPath: string, signal?: AbortSignal): Promise<VideoProbe> {
  const lines: string[] = [];
  const probeArguments = [...createInputArguments(inputPath), "-show_streams", "-show_format", "-of", "json"];
  await runMediaTool("ffprobe", probeArguments, { signal, onOutputLine: (line) => lines.push(line) });
  const { streams, format } = probeSchema.parse(JSON.parse(lines.join("")));

  const video = streams.find(
    (stream) => stream.codec_type === "video" && !stream.disposition.attached_pic && stream.width > 0,
  );
  if (!video) throw new ApplicationError("unsupported_media_type", "the file has no video stream");
  // A track without codec_name, such as an iPhone's spatial audio, cannot be decoded.
  const audio = streams.find((stream) => stream.codec_type === "audio" && stream.codec_name !== undefined);
  const isSideways = video.side_data_list.some(({ rotation = 0 }) => Math.abs(Math.round(rotation)) % 180 === 90);
  const squarePixelWidth = Math.round(video.width * (video.sample_aspect_ratio ?? 1));

  return {
    videoStreamIndex: video.index,
    audioStreamIndex: audio?.index ?? null,
    width: isSideways ? video.height : squarePixelWidth,
    height: isSideways ? squarePixelWidth : video.height,
    nominalFrameRate: video.r_frame_rate,
    averageFrameRate: video.avg_frame_rate,
    startOffsetSec: Math.max(0, (video.start_time ?? 0) - (format.start_time ?? 0)),
    streamDurationSec: video.duration ?? null,
    containerDurationSec: format.duration ?? null,
    frameCount: video.nb_frames ?? null,
    isInterlaced: ["tt", "bb", "tb", "bt"].includes(video.field_order),
    colorSpace: video.color_space,
    colorTransfer: video.color_transfer,
  };
}
