import { z } from "zod";
import { MEDIA_KEY_PATTERN } from "../media/mediaFiles";
import { contentItemSchema, type ContentItem } from "./schemas";

/** An item as the import and the console write it. `formationCode`, `mediaKeys` and `sizeBytes` are derived. */
export const itemRecordSchema = contentItemSchema
  .omit({ formationCode: true, mediaKeys: true, sizeBytes: true })
  .extend({
    id: z.string().min(1),
    /** Athletes see an item while it is `published` and `publishedAt` has passed; until then it is scheduled. */
    status: z.enum(["draft", "published", "withdrawn"]),
    /** Normalised to milliseconds, because SQL compares these times as text. */
    publishedAt: z.iso.datetime({ offset: true }).transform((time) => new Date(time).toISOString()),
    /** Named hashes of what the import read, which let it skip an unchanged source. */
    sourceFingerprints: z.record(z.string(), z.string()),
    isCoachEdited: z.boolean(),
  });

export type ItemRecord = z.infer<typeof itemRecordSchema>;

/** The type-specific fields at their empty values, to spread under the fields of one type. */
export const EMPTY_ITEM_CONTENT = {
  body: null,
  pictures: null,
  continuityPlan: null,
  chart: null,
  posterKey: null,
  durationSec: null,
  frameRate: null,
  frameCount: null,
  renditions: [],
} satisfies Partial<ItemRecord>;

const ARTICLE_IMAGE_KEY_EXPRESSION = new RegExp(`(?<=media:)${MEDIA_KEY_PATTERN}`, "g");

function listMediaKeys({ renditions, pictures, continuityPlan, body }: ItemRecord): string[] {
  const mediaKeys = [
    ...renditions.map(({ mediaKey }) => mediaKey),
    ...(pictures ?? []).map(({ mediaKey }) => mediaKey),
    ...(continuityPlan?.steps ?? []).flatMap(({ pictureKey }) => pictureKey ?? []),
    ...(body?.match(ARTICLE_IMAGE_KEY_EXPRESSION) ?? []),
  ];
  return [...new Set(mediaKeys)];
}

/** Returns the item as a subscriber receives it. */
export function toContentItem(record: ItemRecord): ContentItem {
  return contentItemSchema.parse({
    ...record,
    formationCode: record.formationCodes[0] ?? null,
    mediaKeys: listMediaKeys(record),
    sizeBytes: record.renditions.find(({ quality }) => quality === "standard")?.sizeBytes ?? null,
  });
}
