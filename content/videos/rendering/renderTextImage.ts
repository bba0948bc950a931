import sharp from "sharp";
import { escapeXml } from "../../rasterizeSvg";

export interface TextImage {
  input: Buffer;
  raw: { width: number; height: number; channels: 4 };
}

export interface SpanStyle {
  fontSize: number;
  color: string;
  weight: 500 | 700;
}

/** Pango markup. At 72 dpi a point is one pixel. */
export function formatSpan(text: string, { fontSize, color, weight }: SpanStyle): string {
  return `<span font="Inter ${fontSize}" weight="${weight}" foreground="${color}">${escapeXml(text)}</span>`;
}

/** Wraps `markup` at `maxWidth` and crops the image to its ink. Call `registerFonts` first. */
export async function renderTextImage(markup: string, maxWidth: number): Promise<TextImage> {
  const image = sharp({ text: { text: markup, width: maxWidth, dpi: 72, rgba: true } });
  const { data, info } = await image.raw().toBuffer({ resolveWithObject: true });
  return { input: data, raw: { width: info.width, height: info.height, channels: 4 } };
}
