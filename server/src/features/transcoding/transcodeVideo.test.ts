import { readFileSync, statSync, truncateSync, writeFileSync } from "node:fs";
import { describe, expect, it, onTestFinished, vi } from "vitest";
import { createTemporaryDirectory } from "../../testing/createTemporaryDirectory";
import { createClip, decodeClip, readEntries, readFirstPixel, SMALL_CLIP } from "../../testing/testClips";
import { MAX_VIDEO_SIZE_BYTES, transcodeVideo, type TranscodeOptions } from "./transcodeVideo";

async function transcode(inputPath: string, options?: TranscodeOptions) {
  const video = await transcodeVideo(inputPath, createTemporaryDirectory(), options);
  return { ...video, ...video.renditionPaths };
}

function readSize(path: string): string {
  return readEntries(path, "stream=width,height").join("x");
}

describe("picture", () => {
  it("reduces a large recording to 720p and 1080p", async () => {
    const { standard, high } = await transcode(createClip("-f lavfi -i color=size=2560x1440:duration=0.1"));
    expect([readSize(standard), readSize(high)]).toEqual(["1280x720", "1920x1080"]);
  });

  it("encodes a small recording once, without enlarging it", async () => {
    const { standard, high } = await transcode(createClip());
    expect(high).toBe(standard);
    expect(readSize(standard)).toBe("160x120");
  });

  it("turns the pixels of a rotated recording upright", async () => {
    const whiteLeftHalf = "-f lavfi -i color=black:size=160x120:duration=0.2,drawbox=w=80:h=120:color=white:t=fill";
    const bytes = readFileSync(createClip(whiteLeftHalf));
    // The track header's display matrix, as a phone held upright writes it: 90 degrees clockwise.
    [0, 0x10000, 0, -0x10000, 0].forEach((value, index) =>
      bytes.writeInt32BE(value, bytes.indexOf("tkhd") + 44 + index * 4),
    );
    const inputPath = `${createTemporaryDirectory()}/rotated.mp4`;
    writeFileSync(inputPath, bytes);

    const { standard } = await transcode(inputPath);

    expect(readSize(standard)).toBe("120x160");
    expect(readEntries(standard, "stream_side_data=rotation")).toEqual([]);
    expect(readFirstPixel(standard)[0]).toBeGreaterThan(240);
  });

  it("gives an anamorphic, interlaced camcorder recording square pixels and whole frames", async () => {
    const input = "-f lavfi -i testsrc2=size=240x180:rate=25:duration=1 -vf setsar=4/3 -c:v libx264 -flags +ildct";
    const { standard, frameRate } = await transcode(createClip(input, "clip.mts"));
    expect(readEntries(standard, "stream=width,height,field_order")).toEqual(["320", "180", "progressive"]);
    expect(frameRate).toBe(25);
  });

  it("converts 10-bit HDR to 8-bit SDR without washing out its colours", async () => {
    const toHlg = "zscale=min=709:tin=709:pin=709:m=2020_ncl:t=arib-std-b67:p=2020,format=yuv420p10le";
    const tags = "-colorspace bt2020nc -color_trc arib-std-b67 -color_primaries bt2020";
    const inputPath = createClip(`-f lavfi -i color=red:size=160x120:duration=0.2 -vf ${toHlg} ${tags}`, "hdr.mov");

    const { standard } = await transcode(inputPath);

    const getSaturation = (pixel: number[]) => 1 - Math.min(...pixel) / Math.max(...pixel);
    expect(readEntries(standard, "stream=pix_fmt,color_transfer")).toEqual(["yuv420p", "bt709"]);
    expect(getSaturation(readFirstPixel(inputPath))).toBeLessThan(0.8);
    expect(getSaturation(readFirstPixel(standard))).toBeGreaterThan(0.9);
  });

  it("keeps the brightness of a full-range action-camera recording", async () => {
    const { standard } = await transcode(createClip("-f lavfi -i color=0x202020:duration=0.2 -pix_fmt yuvj420p"));
    expect(readEntries(standard, "stream=color_range")).toEqual(["tv"]);
    expect(Math.abs(readFirstPixel(standard)[0]! - 0x20)).toBeLessThan(4);
  });
});

describe("timing", () => {
  it.each([
    ["30000/1001", 29.97],
    ["60", 60],
  ])("keeps every frame in order at %s fps", async (rate, expectedFrameRate) => {
    const input = `-f lavfi -i color=size=32x32:rate=${rate},geq=lum=20+N*5:cb=128:cr=128 -frames:v 40 -crf 0`;
    const { standard, frameRate, frameCount } = await transcode(createClip(input));

    const lumas = decodeClip(standard, "-vf extractplanes=y,crop=1:1 -f rawvideo");
    const nearestSourceLumas = [...lumas].map((luma) => Math.round(luma / 5) * 5);
    expect(nearestSourceLumas).toEqual([...Array(40).keys()].map((index) => 20 + index * 5));
    expect(frameRate).toBeCloseTo(expectedFrameRate);
    expect(frameCount).toBe(40);
  });

  it("makes a variable frame rate constant", async () => {
    const inputPath = createClip(`${SMALL_CLIP} -vf select=not(between(n\\,10\\,14)) -vsync vfr`);
    const frameTimes = readEntries((await transcode(inputPath)).standard, "packet=pts_time").map(Number);
    expect(frameTimes).toEqual([...Array(30).keys()].map((index) => expect.closeTo(index / 30, 4)));
  });

  it("moves a late first frame to 0 and cuts the sound before it", async () => {
    const toneFromOneSecond = "-f lavfi -i aevalsrc=gte(t\\,1)*sin(3000*t):duration=2";
    const { standard, frameCount } = await transcode(
      createClip(`-itsoffset 1 ${SMALL_CLIP} ${toneFromOneSecond} -vsync passthrough`),
    );

    const firstSamples = new Int8Array(decodeClip(standard, "-t 0.2 -f s8"));
    expect(readEntries(standard, "stream=start_time")).toEqual(["0.000000"]);
    expect(frameCount).toBe(30);
    expect(Math.max(...firstSamples)).toBeGreaterThan(30);
  });

  it("has a keyframe at least every 30 frames and no B-frames", async () => {
    const { standard } = await transcode(createClip("-f lavfi -i testsrc2=size=160x120:rate=60:duration=2"));
    expect(readEntries(standard, "frame=pict_type").join("")).toMatch(/^(IP{0,29}){4,}$/);
  });
});

describe("container", () => {
  it("puts the index before the media data", async () => {
    const bytes = readFileSync((await transcode(createClip())).standard);
    expect(bytes.subarray(0, bytes.indexOf("mdat")).includes("moov")).toBe(true);
  });

  it("removes the location", async () => {
    const inputPath = createClip(`${SMALL_CLIP} -metadata location=+51.5300-000.1200/`);
    expect(readEntries(inputPath, "format_tags=location")).toHaveLength(1);
    expect(readEntries((await transcode(inputPath)).standard, "format_tags=location")).toEqual([]);
  });

  it.each(["clip.mkv", "clip.webm", "clip.avi", "clip.mts", "clip.mpg", "clip.wmv", "-y 100% a:b.mov"])(
    "reads %s with its sound",
    async (fileName) => {
      const { standard, frameCount } = await transcode(
        createClip(`${SMALL_CLIP} -f lavfi -i sine=duration=1`, fileName),
      );
      expect(frameCount).toBeGreaterThanOrEqual(29);
      expect(readEntries(standard, "stream=codec_name", "a")).toEqual(["aac"]);
    },
  );
});

describe("failures", () => {
  it("refuses a file with sound only", async () => {
    await expect(transcode(createClip("-f lavfi -i sine=duration=1"))).rejects.toThrow("no video stream");
  });

  it("refuses a file whose copy was interrupted", async () => {
    const inputPath = createClip("-f lavfi -i testsrc2=size=160x120:duration=6 -movflags +faststart");
    truncateSync(inputPath, Math.floor(statSync(inputPath).size / 2));
    await expect(transcode(inputPath)).rejects.toThrow("incomplete");
  });

  it("refuses a file over the size limit", async () => {
    const inputPath = createClip();
    truncateSync(inputPath, MAX_VIDEO_SIZE_BYTES + 1);
    await expect(transcode(inputPath)).rejects.toThrow("the limit is 4096 MB");
  });

  it("refuses a video over the duration limit", async () => {
    const inputPath = createClip("-f lavfi -i color=size=16x16:rate=1/1000:duration=9000");
    await expect(transcode(inputPath)).rejects.toThrow("longer than 120 minutes");
  });

  it("names the missing program when ffmpeg is not installed", async () => {
    const inputPath = createClip();
    vi.stubEnv("PATH", createTemporaryDirectory());
    onTestFinished(() => void vi.unstubAllEnvs());
    await expect(transcode(inputPath)).rejects.toThrow("install ffmpeg");
  });
});

describe("control", () => {
  it("reports progress that rises to 1", async () => {
    const fractions: number[] = [];
    await transcode(createClip(), { onProgress: (fraction) => fractions.push(fraction) });
    expect(fractions.length).toBeGreaterThan(1);
    expect(fractions).toEqual(fractions.toSorted((left, right) => left - right));
    expect(fractions.at(-1)).toBe(1);
  });

  it("rejects with the reason of an abort during encoding", async () => {
    const controller = new AbortController();
    const onProgress = () => controller.abort(new Error("shutting down"));
    await expect(transcode(createClip(), { signal: controller.signal, onProgress })).rejects.toThrow("shutting down");
  });
});
