import sharp, { type Sharp } from "sharp";

const FONT_FILES = [
  require.resolve("@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf"),
  require.resolve("@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf"),
];

const XML_ENTITIES: Record<string, string> = { "&": "&amp;", "<": "&lt;", ">": "&gt;" };

export interface TextStyle {
  x: number;
  /** The baseline. */
  y: number;
  fontSize: number;
  color: string;
  weight?: 500 | 700;
  anchor?: "start" | "middle" | "end";
}

/** Makes Inter available to SVG text for the rest of the process. sharp registers a font only when it renders text. */
export async function registerFonts(): Promise<void> {
  for (const fontfile of FONT_FILES) await sharp({ text: { text: "Inter", font: "Inter", fontfile } }).toBuffer();
}

export function escapeXml(text: string): string {
  return text.replace(/[&<>]/g, (character) => XML_ENTITIES[character] ?? character);
}

export function renderText(text: string, { x, y, fontSize, color, weight = 700, anchor = "start" }: TextStyle): string {
  const font = `font-family="Inter" font-size="${fontSize}" font-weight="${weight}"`;
  return `<text x="${x}" y="${y}" ${font} fill="${color}" text-anchor="${anchor}">${escapeXml(text)}</text>`;
}

/** Call `registerFonts` first if `content` has text. */
export function rasterizeSvg(content: string, width: number, height: number): Sharp {
  return sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${content}</svg>`),
  );
}
