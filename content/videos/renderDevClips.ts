// Renders the committed clips that the development server seeds. Usage: npx tsx content/videos/renderDevClips.ts
import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";
import { loadFormation } from "../formations/loadPool";
import { createDiveScene } from "./createDiveScene";
import { encodeVideo, FRAME_RATE, getFrameCount, writePoster } from "./encodeVideo";

const OUTPUT_DIRECTORY = path.join(__dirname, "../../server/dev/clips");
const DISCIPLINE = "4way";

const CLIPS = [
  {
    name: "block-21",
    title: "21 · Zig Zag - Marquis",
    section: "blocks",
    formationCodes: ["21"],
    sceneOptions: { heading: "Block 21", pointCount: 2, durationMs: 6000 },
  },
  {
    name: "random-j",
    title: "J · Donut",
    section: "randoms",
    formationCodes: ["J"],
    sceneOptions: { heading: "Random J", pointCount: 1, durationMs: 5000 },
  },
  {
    name: "dive-m-h-p",
    title: "Training dive: M - H - P",
    section: "training",
    formationCodes: ["M", "H", "P"],
    sceneOptions: { heading: "M - H - P", pointCount: 3, durationMs: 6000 },
  },
];

async function renderDevClips(): Promise<void> {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const manifest = [];
  for (const { name, sceneOptions, ...fields } of CLIPS) {
    const formations = fields.formationCodes.map((code) => loadFormation(`${DISCIPLINE}/${code}`));
    const scene = createDiveScene(formations, sceneOptions);
    const [file, poster] = [`${name}.mp4`, `${name}.jpg`];
    await encodeVideo(scene, path.join(OUTPUT_DIRECTORY, file));
    await writePoster(scene, path.join(OUTPUT_DIRECTORY, poster));
    manifest.push({
      file,
      poster,
      ...fields,
      discipline: DISCIPLINE,
      frameRate: FRAME_RATE,
      frameCount: getFrameCount(scene),
    });
  }
  writeFileSync(path.join(OUTPUT_DIRECTORY, "clips.json"), `${JSON.stringify(manifest, null, 2)}\n`);
}

void renderDevClips();
