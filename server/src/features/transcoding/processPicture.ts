import { readFile, stat, writeFile } from "node:fs/promises";
import { join } from "node:path";
import sharp, { type OutputInfo } from "sharp";
import type { ServerContext } from "../../composition/ServerContext";
import { ApplicationError } from "../../errors";
import { storeMediaFile } from "../media/mediaFiles";
import { withTemporaryDirectory } from "../media/temporaryDirectories";
import { assertSizeWithinLimit, MEBIBYTE } from "./assertSizeWithinLimit";

export const MAX_PICTURE_SIZE_BYTES = 50 * MEBIBYTE;
export const POSTER_EDGE_PIXELS = 960;
/** Posters are public, so a gallery's is a reduced copy and never its first picture itself. */
export const GALLERY_POSTER_EDGE_PIXELS = 480;
const PICTURE_EDGE_PIXELS = 2560;
const MAX_INPUT_PIXEL_COUNT = 120_000_000;
/** SVG is left out because rendering it takes unbounded time. */
const ALLOWED_FORMATS = ["jpeg", "png", "webp", "gif", "tiff"];

export interface StoredPicture {
  mediaKey: string;
  width: number;
  height: number;
}

function createUnreadableError(cause?: unknown): ApplicationError {
  const message = "the file is damaged or is not a JPEG, PNG, WebP, GIF or TIFF picture; export HEIC photos as JPEG";
  return new ApplicationError("unsupported_media_type", message, { cause });
}

async function encodePicture(input: Buffer, maxEdgePixels: number): Promise<{ data: Buffer; info: OutputInfo }> {
  const picture = sharp(input, { limitInputPixels: false, failOn: "error" });
  const { format, width, height, hasAlpha } = await picture.metadata().catch((error: unknown) => {
    throw createUnreadableError(error);
  });
  if (!ALLOWED_FORMATS.includes(format)) throw createUnreadableError();
  if (width * height > MAX_INPUT_PIXEL_COUNT) {
    const message = `the picture is ${width}x${height}; the limit is ${MAX_INPUT_PIXEL_COUNT / 1e6} megapixels`;
    throw new ApplicationError("payload_too_large", message);
  }

  picture.autoOrient().resize(maxEdgePixels, maxEdgePixels, { fit: "inside", withoutEnlargement: true });
  // Full-resolution chroma keeps the edges of colour-coded helmets and lines sharp.
  const encoder = hasAlpha ? picture.png() : picture.jpeg({ quality: 82, chromaSubsampling: "4:4:4" });
  return encoder.toBuffer({ resolveWithObject: true }).catch((error: unknown) => {
    throw createUnreadableError(error);
  });
}

/** Stores a picture upright, in sRGB and without metadata: as PNG if it has an alpha channel, otherwise as JPEG. */
export async function processPicture(
  context: ServerContext,
  inputPath: string,
  { maxEdgePixels = PICTURE_EDGE_PIXELS }: { maxEdgePixels?: number } = {},
): Promise<StoredPicture> {
  const { size } = await stat(inputPath);
  assertSizeWithinLimit(size, MAX_PICTURE_SIZE_BYTES);
  if (size === 0) throw createUnreadableError();
  const { data, info } = await encodePicture(await readFile(inputPath), maxEdgePixels);

  return withTemporaryDirectory(context, async (temporaryDirectory) => {
    const temporaryPath = join(temporaryDirectory, "picture");
    await writeFile(temporaryPath, data);
    const { mediaKey } = await storeMediaFile(context, temporaryPath, info.format === "png" ? "png" : "jpg");
    return { mediaKey, width: info.width, height: info.height };
  });
}
