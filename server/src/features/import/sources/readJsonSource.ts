import { dirname } from "node:path";
import { z } from "zod";
import { ApplicationError } from "../../../errors";
import { parseInput } from "../../../http/parseInput";
import { continuityPlanSchema, continuityStepSchema, exitChartSchema } from "../../catalogue/bodySchemas";
import { MEBIBYTE } from "../../transcoding/assertSizeWithinLimit";
import { readJsonFile } from "../readJsonFile";
import { resolveImportFile, type ImportPath } from "../resolveImportPath";
import type { ItemSource } from "./ItemSource";

const MAX_BODY_SIZE_BYTES = MEBIBYTE / 2;

/** An empty cell may be null or omitted, and a block's code or a turn in degrees may be written as a number. */
const cellSchema = z
  .union([z.string(), z.number()], "must be text or a number")
  .nullish()
  .transform((value) => String(value ?? "").trim());

const chartFileSchema = z.object({
  enteringExits: z.array(cellSchema),
  nextExits: z.array(cellSchema),
  cells: z.array(z.array(cellSchema)),
});

/** A step names a picture file where the catalogue has a media key. Strict, so that a misspelt key is reported. */
const planFileSchema = z.object({
  steps: z.array(
    z.strictObject({
      caption: continuityStepSchema.shape.caption,
      picture: z.string().min(1).nullish(),
      pictureKey: z.null('must be omitted; name a file in "picture"').optional(),
      diagram: continuityStepSchema.shape.diagram.default(null),
    }),
  ),
  slots: z.array(
    z.object({
      slotIndex: z.int(),
      rows: z.array(z.strictObject({ grips: cellSchema, partner: cellSchema, turn: cellSchema, key: cellSchema })),
    }),
  ),
});

async function readPlanSource(rootDirectory: string, file: ImportPath, json: unknown): Promise<ItemSource> {
  const planFile = parseInput(planFileSchema, json, "plan");
  const stepsWithoutPictures = planFile.steps.map((step) => ({ ...step, pictureKey: null }));
  const plan = parseInput(continuityPlanSchema, { ...planFile, steps: stepsWithoutPictures }, "plan");
  const pictureFiles = await Promise.all(
    planFile.steps.map(({ picture }) =>
      picture ? resolveImportFile(rootDirectory, dirname(file.name), picture) : null,
    ),
  );

  return {
    files: [file, ...pictureFiles.filter((pictureFile) => pictureFile !== null)],
    createContent: async (mediaBatch) => {
      const steps = [];
      for (const [index, step] of plan.steps.entries()) {
        const pictureFile = pictureFiles[index];
        steps.push({ ...step, pictureKey: pictureFile ? (await mediaBatch.addPicture(pictureFile)).mediaKey : null });
      }
      return { type: "continuity_plan", continuityPlan: { ...plan, steps } };
    },
  };
}

export async function readJsonSource(rootDirectory: string, file: ImportPath): Promise<ItemSource> {
  const json = await readJsonFile(file.path, MAX_BODY_SIZE_BYTES);
  const keys = Object.keys(json ?? {});
  if (keys.includes("steps")) return readPlanSource(rootDirectory, file, json);
  if (!keys.includes("enteringExits")) {
    const message = 'the file must be an object with "steps" (a continuity plan) or "enteringExits" (a chart)';
    throw new ApplicationError("invalid_request", message);
  }
  const chart = parseInput(exitChartSchema, parseInput(chartFileSchema, json, "chart"), "chart");
  return { files: [file], createContent: async () => ({ type: "chart", chart }) };
}
