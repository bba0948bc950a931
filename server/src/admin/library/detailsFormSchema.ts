import { z } from "zod";
import { contentItemSchema } from "../../features/catalogue/schemas";
import { formationCodeSchema } from "../../features/formations/schemas";
import { splitList } from "../../features/import/splitList";
import { itemValuesSchema } from "./itemValues";

function createListSchema(separator: RegExp): z.ZodType<string[], string> {
  return z.string().transform((text) => splitList(text, separator));
}

const formationCodesSchema = z
  .string()
  .toUpperCase()
  .pipe(createListSchema(/[\s,;/\p{Pd}]/u))
  .superRefine((codes, refinement) => {
    const invalidCode = codes.find((code) => !formationCodeSchema.safeParse(code).success);
    if (invalidCode) refinement.addIssue(`${invalidCode} is not a code. Use A to Q without I, and 1 to 22.`);
  });

const tagsSchema = createListSchema(/[,\n]/).refine(
  (tags) => contentItemSchema.shape.tags.safeParse(tags).success,
  "Use at most 30 tags, of up to 60 characters each.",
);

/** Turns the fields that every type has into those of an item record. */
export const detailsFormSchema = itemValuesSchema
  .pick({ type: true, discipline: true, section: true, level: true, access: true })
  .extend({
    title: contentItemSchema.shape.title,
    formationCodes: formationCodesSchema,
    tags: tagsSchema,
  })
  .transform(({ access, ...details }) => ({ ...details, free: access === "free" }));
