import { z } from "zod";
import { continuityPlanSchema, continuityStepSchema, type ContinuityPlan } from "../../features/catalogue/bodySchemas";
import { disciplineSchema, formationCodeSchema } from "../../features/formations/schemas";
import { SLOT_LETTERS_BY_DISCIPLINE } from "./slots";

const EMPTY_CELLS = { grips: "", partner: "", turn: "", key: "" };
const PERCENT_MESSAGE = "Enter 0 to 100.";

const stepFormSchema = z.object({
  caption: continuityStepSchema.shape.caption,
  formationCode: z
    .string()
    .toUpperCase()
    .refine((code) => code === "" || formationCodeSchema.safeParse(code).success, "Enter one code, such as 21."),
  technique: continuityStepSchema.shape.diagram.unwrap().shape.technique,
  progressPercent: z.coerce.number(PERCENT_MESSAGE).min(0, PERCENT_MESSAGE).max(100, PERCENT_MESSAGE),
  slots: z.record(z.string(), continuityPlanSchema.shape.slots.element.shape.rows.element),
});

/** Rounded, because 65.1 / 100 is not exactly 0.651 and saving an unchanged plan must not change it. */
function toFraction(percent: number): number {
  return Number((percent / 100).toFixed(8));
}

/** The form has one grid of slots per step, and the record one table of steps per slot. */
export function createPlanFormSchema(
  pictureKeySchema: z.ZodType<string>,
): z.ZodType<{ continuityPlan: ContinuityPlan }> {
  const stepSchema = stepFormSchema.extend({ pictureKey: z.literal("").or(pictureKeySchema) });
  return z
    .object({ discipline: disciplineSchema, steps: z.array(stepSchema).min(1, "Add at least one step.") })
    .transform(({ discipline, steps }) => {
      const slots = SLOT_LETTERS_BY_DISCIPLINE[discipline].map((letters, slotIndex) => ({
        slotIndex,
        rows: steps.map((step) => step.slots[letters] ?? EMPTY_CELLS),
      }));
      const filledSlots = slots.filter(({ rows }) => rows.some((row) => Object.values(row).some(Boolean)));
      const planSteps = steps.map(({ caption, pictureKey, formationCode, technique, progressPercent }) => ({
        caption,
        pictureKey: pictureKey || null,
        diagram: formationCode ? { formationCode, technique, progress: toFraction(progressPercent) } : null,
      }));
      return { continuityPlan: { steps: planSteps, slots: filledSlots.length > 0 ? filledSlots : slots } };
    });
}
