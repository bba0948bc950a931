import { readFileSync } from "node:fs";
import { join } from "node:path";
import { z } from "zod";
import type { ServerContext } from "../../src/composition/ServerContext";
import type { ItemRecord } from "../../src/features/catalogue/itemRecord";
import { contentItemSchema } from "../../src/features/catalogue/schemas";
import type { SampleItem } from "./sampleItem";
import { storeSampleFile } from "./storeSampleFile";

export const CLIPS_DIRECTORY = join(import.meta.dirname, "../clips");

export interface Clip {
  id: string;
  frameRate: number;
  frameCount: number;
}

const libraryClipSchema = contentItemSchema
  .pick({ id: true, title: true, discipline: true, section: true, level: true, formationCodes: true, tags: true })
  .extend({ free: z.boolean(), frameRate: z.number(), frameCount: z.int() });

/** Stores the committed `<id>.mp4` as it is, so that seeding needs no ffmpeg. Returns every video field but the poster. */
export async function storeClip(
  context: ServerContext,
  { id, frameRate, frameCount }: Clip,
): Promise<Partial<ItemRecord>> {
  const file = await storeSampleFile(context, readFileSync(join(CLIPS_DIRECTORY, `${id}.mp4`)), "mp4");
  const durationSec = Math.round(frameCount / frameRate);
  return { renditions: [{ quality: "standard", ...file }], durationSec, frameRate, frameCount };
}

/** Videos of the starter library, under the library's ids: importing the rendered versions replaces them. */
export const LIBRARY_CLIPS: SampleItem[] = z
  .array(libraryClipSchema)
  .parse(JSON.parse(readFileSync(join(CLIPS_DIRECTORY, "clips.json"), "utf8")))
  .map(({ frameRate, frameCount, ...description }) => ({
    ...description,
    type: "video",
    ageDays: 0,
    createContent: async (context) => {
      const posterBytes = readFileSync(join(CLIPS_DIRECTORY, `${description.id}.jpg`));
      const poster = await storeSampleFile(context, posterBytes, "jpg");
      const video = await storeClip(context, { id: description.id, frameRate, frameCount });
      return { ...video, posterKey: poster.mediaKey };
    },
  }));
