import { execFileSync } from "node:child_process";
import { join } from "node:path";
import { createTemporaryDirectory } from "./createTemporaryDirectory";

/** `options` is split at spaces; each of `paths` is passed whole. */
function runTool(tool: string, options: string, ...paths: string[]): Buffer {
  return execFileSync(tool, ["-loglevel", "error", ...options.split(" "), ...paths], { maxBuffer: Infinity });
}

export const SMALL_CLIP = "-f lavfi -i testsrc2=size=160x120:rate=30:duration=1";

/** Runs ffmpeg with `options` and returns the path of its output. */
export function createClip(options = SMALL_CLIP, fileName = "clip.mp4"): string {
  const path = join(createTemporaryDirectory(), fileName);
  runTool("ffmpeg", options, path);
  return path;
}

/** The values that ffprobe prints for `entries`, such as `stream=width,height`. */
export function readEntries(path: string, entries: string, streamSelector = "v"): string[] {
  const options = `-select_streams ${streamSelector} -show_entries ${entries} -of default=nokey=1:noprint_wrappers=1`;
  return runTool("ffprobe", options, path).toString().split("\n").filter(Boolean);
}

/** The decoded bytes that ffmpeg writes with the output `options`. */
export function decodeClip(path: string, options: string): Buffer {
  return execFileSync("ffmpeg", ["-loglevel", "error", "-i", path, ...options.split(" "), "-"]);
}

/** The red, green and blue of the first frame's top left pixel. */
export function readFirstPixel(path: string): number[] {
  return [...decodeClip(path, "-vf format=rgb24,crop=1:1:0:0 -frames:v 1 -f rawvideo")];
}
