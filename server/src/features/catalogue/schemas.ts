import { z } from "zod";
import { competitionClassSchema, disciplineSchema, formationCodeSchema, formationSchema } from "../formations/schemas";
import { continuityPlanSchema, exitChartSchema, pictureSchema } from "./bodySchemas";

const renditionSchema = z
  .object({ quality: z.enum(["standard", "high"]), mediaKey: z.string(), sizeBytes: z.int() })
  .meta({ id: "Rendition" });

/** `body`, `pictures`, `continuityPlan` and `chart` are null for other item types and while the item is locked. */
export const contentItemSchema = z
  .object({
    id: z.string(),
    discipline: disciplineSchema,
    section: z.enum(["basics", "blocks", "randoms", "exits", "training"]),
    type: z.enum(["article", "video", "pictures", "continuity_plan", "chart"]),
    title: z.string().min(1).max(120),
    tags: z.array(z.string().min(1).max(60)).max(30),
    level: z.enum(["beginner", "advanced", "all"]),
    formationCode: formationCodeSchema.nullable().describe("The first of `formationCodes`."),
    formationCodes: z.array(formationCodeSchema),
    free: z.boolean(),
    body: z
      .string()
      .nullable()
      .describe("An article's Markdown. An image's source is `media:<key>` or `formation:<discipline>/<code>`."),
    pictures: z.array(pictureSchema).nullable(),
    continuityPlan: z.union([continuityPlanSchema, z.null()]),
    chart: z.union([exitChartSchema, z.null()]),
    mediaKeys: z.array(z.string()),
    posterKey: z.string().nullable().describe("Served at `/posters/{posterKey}`, for locked items too."),
    durationSec: z.int().nullable(),
    sizeBytes: z.int().nullable().describe("The size of the standard rendition."),
    frameRate: z.number().nullable(),
    frameCount: z.int().nullable(),
    renditions: z.array(renditionSchema),
    publishedAt: z.iso.datetime(),
  })
  .meta({ id: "ContentItem" });

export const catalogueResponseSchema = z
  .object({
    items: z.array(contentItemSchema).describe("The items added or changed since the cursor."),
    formations: z.array(formationSchema).describe("All formations if the pool changed since the cursor, else empty."),
    classes: z.array(competitionClassSchema).describe("All classes if the pool changed since the cursor, else empty."),
    deletedItemIds: z.array(z.string()),
    cursor: z.string(),
    isComplete: z.boolean().describe("True when the response holds everything and replaces the client's cache."),
  })
  .meta({ id: "CatalogueResponse" });

export type Rendition = z.infer<typeof renditionSchema>;
export type ContentItem = z.infer<typeof contentItemSchema>;
export type CatalogueResponse = z.infer<typeof catalogueResponseSchema>;
