import { once } from "node:events";
import { copyFileSync, writeFileSync } from "node:fs";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { join } from "node:path";
import { expect, it, onTestFinished } from "vitest";
import { createTemporaryDirectory } from "../../testing/createTemporaryDirectory";
import { createInputArguments, runMediaTool } from "./runMediaTool";
import { createClip, readEntries, SMALL_CLIP } from "../../testing/testClips";

const REFUSAL = "is not an MP4, MOV";

/** Writes `content` beside a real video named `other.ts`. */
function createUpload(fileName: string, content: string): string {
  const directory = createTemporaryDirectory();
  copyFileSync(createClip(SMALL_CLIP, "other.ts"), join(directory, "other.ts"));
  writeFileSync(join(directory, fileName), content);
  return join(directory, fileName);
}

function createPlaylist(segmentUrl: string): string {
  return `#EXTM3U\n#EXT-X-TARGETDURATION:1\n#EXTINF:1,\n${segmentUrl}\n#EXT-X-ENDLIST\n`;
}

function decodeUpload(inputPath: string): Promise<void> {
  return runMediaTool("ffmpeg", [...createInputArguments(inputPath), "-f", "null", "-"]);
}

it.each([
  ["upload.mp4", "ffconcat version 1.0\nfile other.ts\n"],
  ["upload.m3u8", createPlaylist("other.ts")],
])("refuses %s, which would make an unrestricted ffmpeg read another file", async (fileName, content) => {
  const inputPath = createUpload(fileName, content);
  expect(readEntries(inputPath, "stream=width")).toContain("160");
  await expect(decodeUpload(inputPath)).rejects.toThrow(REFUSAL);
});

it("sends no request for a playlist that names an address", async () => {
  let connectionCount = 0;
  const server = createServer((_request, response) => response.end()).on("connection", () => connectionCount++);
  await once(server.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => void server.close());
  const segmentUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}/segment.ts`;

  await expect(decodeUpload(createUpload("upload.m3u8", createPlaylist(segmentUrl)))).rejects.toThrow(REFUSAL);

  expect(connectionCount).toBe(0);
});

it("reads a name that looks like a protocol as a plain file", async () => {
  await expect(decodeUpload(createUpload("concat:other.ts", "not a video"))).rejects.toThrow(REFUSAL);
});
