import sharp from "sharp";
import { ApplicationError } from "../../errors";

/** Above the 48 and 50 megapixels of phone cameras. */
const MAX_INPUT_PIXEL_COUNT = 64_000_000;
const MAX_EDGE_PIXELS = 2048;

/** Checked before sharp sees the bytes, so that none of its other decoders runs on an athlete's upload. */
const SIGNATURE_BY_FORMAT = {
  jpeg: /^ffd8ff/,
  png: /^89504e470d0a1a0a/,
  webp: /^52494646.{8}57454250/,
};

/** Returns the photo as an upright sRGB JPEG without metadata, or throws `invalid_photo`. */
export async function encodePhoto(upload: Buffer): Promise<Buffer> {
  const header = upload.toString("hex", 0, 12);
  if (!Object.values(SIGNATURE_BY_FORMAT).some((signature) => signature.test(header))) {
    throw new ApplicationError("invalid_photo", "photo must be a JPEG, PNG or WebP picture; convert HEIC to JPEG");
  }
  try {
    return await sharp(upload, { limitInputPixels: MAX_INPUT_PIXEL_COUNT, failOn: "error" })
      .autoOrient()
      .resize(MAX_EDGE_PIXELS, MAX_EDGE_PIXELS, { fit: "inside", withoutEnlargement: true })
      .flatten({ background: "white" })
      .jpeg({ quality: 82 })
      .toBuffer();
  } catch (cause) {
    const message = `photo is damaged or has more than ${MAX_INPUT_PIXEL_COUNT / 1e6} megapixels`;
    throw new ApplicationError("invalid_photo", message, { cause });
  }
}
