import sharp from "sharp";
import type { ServerContext } from "../../src/composition/ServerContext";
import type { ExitChart, Picture } from "../../src/features/catalogue/bodySchemas";
import type { ItemRecord } from "../../src/features/catalogue/itemRecord";
import type { Discipline } from "../../src/features/formations/schemas";
import { drawExitMockUp, MOCK_UP_SIZE, MOCK_UP_VIEWS } from "./drawExitMockUp";
import { storeClip, type Clip } from "./sampleClips";
import type { SampleItem } from "./sampleItem";
import { storeSampleFile } from "./storeSampleFile";

const POSTER_WIDTH = 480;

const EXIT_NAMES: Record<Discipline, string[]> = {
  "4way": ["B · Stairstep Diamond", "E · Meeker", "H · Bow", "J · Donut", "M · Star", "O · Satellite", "P · Sidebody"],
  "8way": ["B · Stairstep", "C · Hourglass", "D · Hope Diamond", "G · Arrowhead", "P · Venus"],
};

async function storeDrawing(context: ServerContext, svg: string, width: number): Promise<string> {
  const bytes = await sharp(Buffer.from(svg)).resize({ width }).jpeg({ quality: 85 }).toBuffer();
  return (await storeSampleFile(context, bytes, "jpg")).mediaKey;
}

function storePoster(context: ServerContext, discipline: Discipline): Promise<string> {
  return storeDrawing(context, drawExitMockUp(discipline, "inside"), POSTER_WIDTH);
}

/** Shows the mock-up from inside, then from outside. `clips/renderExitClips.ts` renders it. */
export function getExitClip(discipline: Discipline): Clip {
  return { id: `${discipline}-exit-video`, frameRate: 30, frameCount: 150 };
}

async function createMockUpContent(context: ServerContext, discipline: Discipline): Promise<Partial<ItemRecord>> {
  const pictures: Picture[] = [];
  for (const view of MOCK_UP_VIEWS) {
    pictures.push({
      mediaKey: await storeDrawing(context, drawExitMockUp(discipline, view), MOCK_UP_SIZE.width),
      caption: `Helmets and feet from ${view} the door; the arrow points to the nose. A sample, not exit advice.`,
      ...MOCK_UP_SIZE,
    });
  }
  return { pictures, posterKey: await storePoster(context, discipline) };
}

/** The marked cells follow an arithmetic pattern, so that nobody can mistake them for a recommendation. */
function createChart(discipline: Discipline): ExitChart {
  const names = EXIT_NAMES[discipline];
  const cells = names.map((_, row) => names.map((_, column) => ((row + column) % 3 === 1 ? "Sample only" : "")));
  return { enteringExits: names, nextExits: names, cells };
}

function listExitItems(discipline: Discipline, free: boolean): SampleItem[] {
  const shared = { discipline, free, section: "exits", level: "all", ageDays: 7 } as const;
  return [
    {
      ...shared,
      id: `${discipline}-exit-mock-up`,
      type: "pictures",
      title: "Sample exit mock-up (not advice)",
      tags: ["Sample", "Mock-up"],
      formationCodes: [],
      createContent: (context) => createMockUpContent(context, discipline),
    },
    {
      ...shared,
      id: getExitClip(discipline).id,
      type: "video",
      title: "Sample exit video, inside and outside (not advice)",
      tags: ["Sample", "Mock-up", "Animation"],
      formationCodes: [],
      createContent: async (context) => ({
        ...(await storeClip(context, getExitClip(discipline))),
        posterKey: await storePoster(context, discipline),
      }),
    },
    {
      ...shared,
      id: `${discipline}-exit-chart`,
      type: "chart",
      title: "Sample transition-exit chart (not advice)",
      tags: ["Sample", "Transitions"],
      formationCodes: [],
      createContent: () => ({ chart: createChart(discipline) }),
    },
  ];
}

export const SAMPLE_EXITS: SampleItem[] = [...listExitItems("4way", true), ...listExitItems("8way", false)];
