import sharp from "sharp";
import type { ServerContext } from "../../src/composition/ServerContext";
import type { ExitChart, Picture } from "../../src/features/catalogue/bodySchemas";
import type { ItemRecord } from "../../src/features/catalogue/itemRecord";
import type { Discipline } from "../../src/features/formations/schemas";
import { drawExitMockUp, MOCK_UP_SIZE, type MockUpView } from "./drawExitMockUp";
import type { SampleItem } from "./sampleItem";
import { storeSampleFile } from "./storeSampleFile";

const POSTER_WIDTH = 480;
const VIEWS: MockUpView[] = ["inside", "outside"];

const EXIT_NAMES: Record<Discipline, string[]> = {
  "4way": ["B · Stairstep Diamond", "E · Meeker", "H · Bow", "J · Donut", "M · Star", "O · Satellite", "P · Sidebody"],
  "8way": ["B · Stairstep", "C · Hourglass", "D · Hope Diamond", "G · Arrowhead", "P · Venus"],
};

async function storeDrawing(context: ServerContext, svg: string, width: number): Promise<string> {
  const bytes = await sharp(Buffer.from(svg)).resize({ width }).jpeg({ quality: 85 }).toBuffer();
  return (await storeSampleFile(context, bytes, "jpg")).mediaKey;
}

async function createMockUpContent(context: ServerContext, discipline: Discipline): Promise<Partial<ItemRecord>> {
  const pictures: Picture[] = [];
  for (const view of VIEWS) {
    pictures.push({
      mediaKey: await storeDrawing(context, drawExitMockUp(discipline, view), MOCK_UP_SIZE.width),
      caption: `Helmets and feet from ${view} the door; the arrow points to the nose. A sample, not exit advice.`,
      ...MOCK_UP_SIZE,
    });
  }
  return { pictures, posterKey: await storeDrawing(context, drawExitMockUp(discipline, "inside"), POSTER_WIDTH) };
}

/** The marked cells follow an arithmetic pattern, so that nobody can mistake them for a recommendation. */
function createChart(discipline: Discipline): ExitChart {
  const names = EXIT_NAMES[discipline];
  const cells = names.map((_, row) => names.map((_, column) => ((row + column) % 3 === 1 ? "Sample only" : "")));
  return { enteringExits: names, nextExits: names, cells };
}

function listExitItems(discipline: Discipline, free: boolean): SampleItem[] {
  const shared = { discipline, free, section: "exits", level: "all" } as const;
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
