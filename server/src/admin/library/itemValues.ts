import { z } from "zod";
import { MAX_GALLERY_PICTURE_COUNT } from "../../features/import/sources/readGallerySource";
import type { ContinuityPlan } from "../../features/catalogue/bodySchemas";
import type { ItemRecord } from "../../features/catalogue/itemRecord";
import { contentItemSchema } from "../../features/catalogue/schemas";
import { disciplineSchema, type Discipline } from "../../features/formations/schemas";
import { createTextSchema } from "../../http/createTextSchema";
import { SLOT_LETTERS_BY_DISCIPLINE } from "./slots";

/** The most rows that each list of the form may have when it is saved. */
export const MAX_ROW_COUNTS = { pictures: MAX_GALLERY_PICTURE_COUNT, steps: 12, chartRows: 40, nextExits: 40 };

const textSchema = createTextSchema(0, Infinity).default("");
const slotCellsSchema = z.object({ grips: textSchema, partner: textSchema, turn: textSchema, key: textSchema });

export const stepValuesSchema = z.object({
  caption: textSchema,
  pictureKey: textSchema,
  formationCode: textSchema,
  technique: z.string().default("on_level"),
  progressPercent: z.string().default("0"),
  /** By slot letters, so that changing the discipline keeps each slot's text. */
  slots: z.record(z.string(), slotCellsSchema).default({}),
});

/** The item form as typed, valid or not. It has the fields of every type; each type's editor shows its own. */
export const itemValuesSchema = z.object({
  type: contentItemSchema.shape.type,
  title: textSchema,
  discipline: disciplineSchema.default("4way"),
  section: contentItemSchema.shape.section.default("basics"),
  level: contentItemSchema.shape.level.default("all"),
  access: z.enum(["subscribers", "free"]).default("subscribers"),
  formationCodes: textSchema,
  tags: textSchema,
  body: textSchema,
  pictures: z.array(z.object({ mediaKey: textSchema, caption: textSchema })).default([]),
  steps: z.array(stepValuesSchema).max(MAX_ROW_COUNTS.steps).default([]),
  nextExits: z.array(textSchema).max(MAX_ROW_COUNTS.nextExits).default([]),
  chartRows: z
    .array(z.object({ name: textSchema, cells: z.array(textSchema).default([]) }))
    .max(MAX_ROW_COUNTS.chartRows)
    .default([]),
  /** Not trimmed: a leading tab is the empty corner cell. */
  pastedChart: z.string().default(""),
});

export type ItemValues = z.infer<typeof itemValuesSchema>;

export function createBlankValues(type: ItemRecord["type"]): ItemValues {
  const emptyChartRow = { cells: ["", ""] };
  return itemValuesSchema.parse({
    type,
    ...(type === "pictures" && { section: "exits" }),
    ...(type === "continuity_plan" && { steps: [{}] }),
    ...(type === "chart" && { section: "exits", nextExits: ["", ""], chartRows: [emptyChartRow, emptyChartRow] }),
  });
}

function toStepValues({ steps, slots }: ContinuityPlan, discipline: Discipline): unknown[] {
  const slotLetters = SLOT_LETTERS_BY_DISCIPLINE[discipline];
  return steps.map(({ caption, pictureKey, diagram }, stepIndex) => ({
    caption,
    pictureKey: pictureKey ?? "",
    ...(diagram && { ...diagram, progressPercent: String(Number((diagram.progress * 100).toFixed(6))) }),
    slots: Object.fromEntries(slots.map(({ slotIndex, rows }) => [slotLetters[slotIndex], rows[stepIndex]])),
  }));
}

export function toItemValues(record: ItemRecord): ItemValues {
  const { continuityPlan, chart } = record;
  return itemValuesSchema.parse({
    ...record,
    access: record.free ? "free" : "subscribers",
    formationCodes: record.formationCodes.join(" "),
    tags: record.tags.join(", "),
    body: record.body ?? "",
    pictures: record.pictures ?? [],
    steps: continuityPlan ? toStepValues(continuityPlan, record.discipline) : [],
    nextExits: chart?.nextExits,
    chartRows: chart?.enteringExits.map((name, rowIndex) => ({ name, cells: chart.cells[rowIndex] })),
  });
}
