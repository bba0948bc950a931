// Renders the icon and splash images in assets/. Run with `npx tsx scripts/renderAppIcons.ts`.
import path from "node:path";
import sharp from "sharp";
import { PLATE_COLOR } from "../src/core/formations/drawing/colors";
import { drawStar } from "../src/core/formations/drawing/drawStar";
import { renderSvg } from "../src/core/formations/drawing/renderSvg";

const IMAGE_SIZE = 1024;
const CENTER = IMAGE_SIZE / 2;
const ASSETS_DIRECTORY = path.join(__dirname, "../assets");
const SKY_GRADIENT = `<radialGradient id="sky" r="0.72"><stop offset="0.2" stop-color="#ffffff"/><stop offset="1" stop-color="#a5dcfb"/></radialGradient>`;
const SKY = `<rect width="${IMAGE_SIZE}" height="${IMAGE_SIZE}" fill="url(#sky)"/>`;
const PLATE = `<circle cx="${CENTER}" cy="${CENTER}" r="${CENTER}" fill="${PLATE_COLOR}"/>`;

const IMAGES = [
  // The App Store refuses an icon that has an alpha channel.
  { fileName: "icon.png", background: SKY, starSize: 940, isOpaque: true },
  // Android masks an adaptive icon to as little as the central 61% circle.
  { fileName: "adaptive-icon.png", background: SKY, starSize: 600, isOpaque: false },
  // Android's themed icon takes only the alpha channel.
  { fileName: "monochrome-icon.png", background: "", starSize: 600, isOpaque: false },
  { fileName: "splash-icon.png", background: PLATE, starSize: 820, isOpaque: false },
];

async function renderAppIcons(): Promise<void> {
  for (const { fileName, background, starSize, isOpaque } of IMAGES) {
    const offset = CENTER - starSize / 2;
    const star = renderSvg(drawStar(45), { x: offset, y: offset, width: starSize, height: starSize });
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${IMAGE_SIZE}" height="${IMAGE_SIZE}">${SKY_GRADIENT}${background}${star}</svg>`;
    const image = sharp(Buffer.from(svg));
    await (isOpaque ? image.removeAlpha() : image)
      .png({ compressionLevel: 9 })
      .toFile(path.join(ASSETS_DIRECTORY, fileName));
  }
}

void renderAppIcons();
