import { z } from "zod";
import { formationCodeSchema } from "../formations/schemas";

export const pictureSchema = z
  .object({ mediaKey: z.string(), caption: z.string().max(500), width: z.int(), height: z.int() })
  .meta({ id: "Picture" });

export const continuityStepSchema = z.object({
  caption: z.string().min(1).max(120),
  pictureKey: z.string().nullable().describe("The media key of an uploaded picture."),
  diagram: z
    .object({
      formationCode: formationCodeSchema,
      technique: z.enum(["on_level", "vertical"]),
      progress: z.number().min(0).max(1).describe("0 is the first formation and 1 the second."),
    })
    .nullable()
    .describe("A moment of a block, which the app draws from the formation's geometry."),
});

const continuityCellSchema = z.string().max(300);

export const continuityPlanSchema = z
  .object({
    steps: z.array(continuityStepSchema).min(1).max(12),
    slots: z
      .array(
        z.object({
          slotIndex: z.int().min(0).max(7),
          rows: z
            .array(
              z.object({
                grips: continuityCellSchema,
                partner: continuityCellSchema,
                turn: continuityCellSchema,
                key: continuityCellSchema,
              }),
            )
            .describe("One row per step."),
        }),
      )
      .min(1)
      .max(8),
  })
  .refine((plan) => plan.slots.every((slot) => slot.rows.length === plan.steps.length), {
    message: "every slot must have one row per step",
  })
  .meta({ id: "ContinuityPlan" });

const exitNamesSchema = z.array(z.string().min(1).max(40)).min(1).max(40);

export const exitChartSchema = z
  .object({
    enteringExits: exitNamesSchema.describe("Row headings."),
    nextExits: exitNamesSchema.describe("Column headings."),
    cells: z.array(z.array(z.string().max(80))).describe("`cells[row][column]`; empty where nothing is recommended."),
  })
  .refine(
    ({ enteringExits, nextExits, cells }) =>
      cells.length === enteringExits.length && cells.every((row) => row.length === nextExits.length),
    { message: "cells must have one row per entering exit and one column per next exit" },
  )
  .meta({ id: "ExitChart" });

export type Picture = z.infer<typeof pictureSchema>;
export type ContinuityPlan = z.infer<typeof continuityPlanSchema>;
export type ExitChart = z.infer<typeof exitChartSchema>;
