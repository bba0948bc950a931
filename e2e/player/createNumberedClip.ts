import { execFile } from "node:child_process";
import { promisify } from "node:util";

export const BIT_COUNT = 10;

/** Writes a 16:9 clip whose frames show their own index in binary, as vertical bars with the lowest bit at the left. */
export async function createNumberedClip(outputPath: string, frameRate: string, frameCount: number) {
  const filterGraph = [
    `color=size=${BIT_COUNT}x2:rate=${frameRate}`,
    "geq=lum='16+219*mod(floor(N/pow(2,X)),2)':cb=128:cr=128",
    "scale=320:180:flags=neighbor",
    "setsar=1",
  ].join();
  const output = ["-frames:v", String(frameCount), "-c:v", "libx264", "-pix_fmt", "yuv420p", outputPath];
  await promisify(execFile)("ffmpeg", ["-loglevel", "error", "-f", "lavfi", "-i", filterGraph, ...output]);
}
