import { existsSync } from "node:fs";
import { z } from "zod";
import type { ServerContext } from "../../composition/ServerContext";
import { ApplicationError } from "../../errors";
import { exitChartSchema, pictureSchema, type Picture } from "../../features/catalogue/bodySchemas";
import type { ItemRecord } from "../../features/catalogue/itemRecord";
import { listArticleImageSources } from "../../features/import/articleImages";
import { MAX_ARTICLE_SIZE_BYTES } from "../../features/import/sources/readArticleSource";
import { getMediaPath, isMediaKey } from "../../features/media/mediaFiles";
import { createTextSchema } from "../../http/createTextSchema";
import { MAX_ROW_COUNTS } from "./itemValues";
import { createPlanFormSchema } from "./planFormSchema";

export type GalleryEntry = Pick<Picture, "mediaKey" | "caption">;
export type FormContent = Partial<Pick<ItemRecord, "body" | "continuityPlan" | "chart">> & { gallery?: GalleryEntry[] };

function isStoredPicture(context: ServerContext, mediaKey: string): boolean {
  return isMediaKey(mediaKey) && /\.(jpg|png)$/.test(mediaKey) && existsSync(getMediaPath(context, mediaKey));
}

function findImageProblem(context: ServerContext, markdown: string): string | undefined {
  try {
    const missingSource = listArticleImageSources(markdown).find(
      (source) => !source.startsWith("media:") || !isStoredPicture(context, source.slice("media:".length)),
    );
    return missingSource === undefined ? undefined : `"${missingSource}" is not on the server; use Add picture`;
  } catch (error) {
    if (error instanceof ApplicationError) return error.message;
    throw error;
  }
}

function createArticleFormSchema(context: ServerContext): z.ZodType<FormContent> {
  const imagesSchema = z.string().superRefine((markdown, refinement) => {
    const problem = findImageProblem(context, markdown);
    if (problem) refinement.addIssue(`Check the pictures: ${problem}.`);
  });
  return z.object({ body: createTextSchema(1, MAX_ARTICLE_SIZE_BYTES).pipe(imagesSchema) });
}

function createGalleryFormSchema(pictureKeySchema: z.ZodType<string>): z.ZodType<FormContent> {
  const pictures = z
    .array(z.object({ mediaKey: pictureKeySchema, caption: pictureSchema.shape.caption }))
    .min(1, "Add at least one picture.")
    .max(MAX_ROW_COUNTS.pictures, `Use at most ${MAX_ROW_COUNTS.pictures} pictures.`);
  return z.object({ pictures }).transform((form) => ({ gallery: form.pictures }));
}

const exitNameSchema = exitChartSchema.shape.nextExits.element;

const chartFormSchema = z
  .object({
    nextExits: z.array(exitNameSchema).min(1, "Add at least one column."),
    chartRows: z
      .array(z.object({ name: exitNameSchema, cells: exitChartSchema.shape.cells.element }))
      .min(1, "Add at least one row."),
  })
  .transform(({ nextExits, chartRows }) => ({
    chart: {
      nextExits,
      enteringExits: chartRows.map(({ name }) => name),
      cells: chartRows.map(({ cells }) => nextExits.map((_, columnIndex) => cells[columnIndex] ?? "")),
    },
  }));

/** Validates the fields that only `type` has. A video has none: its content comes from an upload. */
export function createContentFormSchema(context: ServerContext, type: ItemRecord["type"]): z.ZodType<FormContent> {
  const pictureKeySchema = z
    .string()
    .refine((mediaKey) => isStoredPicture(context, mediaKey), "This picture is no longer on the server. Add it again.");
  const schemaByType = {
    video: z.object({}),
    article: createArticleFormSchema(context),
    pictures: createGalleryFormSchema(pictureKeySchema),
    continuity_plan: createPlanFormSchema(pictureKeySchema),
    chart: chartFormSchema,
  };
  return schemaByType[type];
}
