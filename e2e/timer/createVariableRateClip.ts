import { execFile } from "node:child_process";
import { promisify } from "node:util";
import { createNumberedClip } from "../player/createNumberedClip";

/** Writes a numbered clip of 15 fps for one second and then 60 fps. A frame's number is its time in sixtieths. */
export async function createVariableRateClip(outputPath: string) {
  const sourcePath = `${outputPath}.source.mp4`;
  await createNumberedClip(sourcePath, "60", 240);
  const dropFrames = ["-vf", "select='gte(n,60)+not(mod(n,4))'", "-fps_mode", "vfr"];
  await promisify(execFile)("ffmpeg", ["-loglevel", "error", "-i", sourcePath, ...dropFrames, outputPath]);
}
