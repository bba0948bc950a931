import { readFileSync } from "node:fs";
import { join, parse } from "node:path";
import sharp from "sharp";
import { z } from "zod";
import type { ServerContext } from "../../src/composition/ServerContext";
import type { Picture } from "../../src/features/catalogue/bodySchemas";
import { contentItemSchema } from "../../src/features/catalogue/schemas";
import type { StoredMediaFile } from "../../src/features/media/mediaFiles";
import type { SampleItem } from "./sampleItem";
import { storeSampleFile } from "./storeSampleFile";

const CLIPS_DIRECTORY = join(import.meta.dirname, "../clips");

const clipSchema = contentItemSchema
  .pick({ title: true, discipline: true, section: true, formationCodes: true })
  .extend({ file: z.string(), poster: z.string(), frameRate: z.number(), frameCount: z.int() });

type Clip = z.infer<typeof clipSchema>;

const CLIPS = z.array(clipSchema).parse(JSON.parse(readFileSync(join(CLIPS_DIRECTORY, "clips.json"), "utf8")));

export function storeClipFile(context: ServerContext, fileName: string): Promise<StoredMediaFile> {
  return storeSampleFile(context, readFileSync(join(CLIPS_DIRECTORY, fileName)), parse(fileName).ext);
}

function createVideoItem({ file, poster, frameRate, frameCount, ...description }: Clip): SampleItem {
  const isRandom = description.section === "randoms";
  return {
    ...description,
    id: `${description.discipline}-${parse(file).name}`,
    type: "video",
    level: isRandom ? "all" : "beginner",
    free: isRandom,
    tags: ["Animation"],
    createContent: async (context) => ({
      renditions: [{ quality: "standard", ...(await storeClipFile(context, file)) }],
      posterKey: (await storeClipFile(context, poster)).mediaKey,
      durationSec: Math.round(frameCount / frameRate),
      frameRate,
      frameCount,
    }),
  };
}

async function createStill(context: ServerContext, { poster, title }: Clip): Promise<Picture> {
  const { width, height } = await sharp(join(CLIPS_DIRECTORY, poster)).metadata();
  const { mediaKey } = await storeClipFile(context, poster);
  return { mediaKey, width, height, caption: `From the animation “${title}”. Zoom in to check your slot's grips.` };
}

export const SAMPLE_STILLS: SampleItem = {
  id: "4way-animation-stills",
  type: "pictures",
  title: "Grips up close",
  discipline: "4way",
  section: "training",
  level: "all",
  free: false,
  tags: ["Grips"],
  formationCodes: [],
  createContent: async (context) => {
    const pictures = await Promise.all(CLIPS.map((clip) => createStill(context, clip)));
    return { pictures, posterKey: pictures.at(-1)?.mediaKey ?? null };
  },
};

export const SAMPLE_VIDEOS: SampleItem[] = CLIPS.map(createVideoItem);
