import { spawn } from "node:child_process";
import { constants, setPriority } from "node:os";
import { resolve } from "node:path";
import { createInterface } from "node:readline";
import { ApplicationError } from "../../errors";

/** Self-contained containers only. Playlist demuxers (hls, concat, dash, image2) open further files and URLs. */
const ALLOWED_DEMUXERS = ["mov", "matroska", "avi", "mpegts", "mpeg", "asf"];
const MAX_STDERR_LENGTH = 4000;

export interface MediaToolOptions {
  signal?: AbortSignal;
  onOutputLine?: (line: string) => void;
}

/** The arguments that open `inputPath` such that its content cannot make the tool open any other file or address. */
export function createInputArguments(inputPath: string): string[] {
  return [
    ...["-protocol_whitelist", "file"],
    ...["-format_whitelist", ALLOWED_DEMUXERS.join(",")],
    ...["-i", `file:${resolve(inputPath)}`],
  ];
}

function describeFailure(tool: string, stderr: string): string {
  if (/not on whitelist|Invalid data found|moov atom not found/.test(stderr)) {
    return "the file is damaged or is not an MP4, MOV, MKV, WebM, AVI, MTS, MPEG or WMV video";
  }
  if (stderr.includes("No such filter: 'zscale'")) {
    return "the video is HDR, and this ffmpeg lacks the zscale filter (libzimg) that converts it to SDR";
  }
  return `${tool} failed: ${stderr.trim().split("\n").slice(-3).join("; ") || "it was stopped by the system"}`;
}

/** Runs ffmpeg or ffprobe at the lowest priority and settles once it has exited. An abort rejects with its reason. */
export async function runMediaTool(
  tool: "ffmpeg" | "ffprobe",
  toolArguments: string[],
  { signal, onOutputLine }: MediaToolOptions = {},
): Promise<void> {
  signal?.throwIfAborted();
  const child = spawn(tool, ["-loglevel", "error", ...toolArguments], {
    stdio: ["ignore", "pipe", "pipe"],
    signal,
    killSignal: "SIGKILL",
  });
  let spawnError: NodeJS.ErrnoException | undefined;
  let stderr = "";
  child.on("error", (error) => (spawnError = error));
  child.stderr.on("data", (chunk) => (stderr = `${stderr}${chunk}`.slice(-MAX_STDERR_LENGTH)));
  createInterface({ input: child.stdout }).on("line", (line) => onOutputLine?.(line));
  try {
    if (child.pid !== undefined) setPriority(child.pid, constants.priority.PRIORITY_LOW);
  } catch {
    // The process has already exited, or the sandbox forbids setpriority(2). Neither affects the result.
  }

  const exitCode = await new Promise<number | null>((resolveExitCode) => child.on("close", resolveExitCode));
  signal?.throwIfAborted();
  if (spawnError?.code === "ENOENT") {
    throw new ApplicationError("internal_error", `${tool} was not found on PATH; install ffmpeg to process videos`);
  }
  if (spawnError) throw spawnError;
  if (exitCode !== 0) throw new ApplicationError("unsupported_media_type", describeFailure(tool, stderr));
}
