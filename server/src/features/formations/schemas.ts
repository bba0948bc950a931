import { z } from "zod";
import { formationGeometrySchema } from "./geometrySchema";

export const disciplineSchema = z.enum(["4way", "8way"]).meta({ id: "Discipline" });

/** A random's letter (A to Q, without I) or a block's number (1 to 22). */
export const formationCodeSchema = z
  .string()
  .regex(/^([A-HJ-Q]|[1-9]|1\d|2[0-2])$/, "must be a letter from A to Q other than I, or a number from 1 to 22");

export const formationSchema = z
  .object({
    code: formationCodeSchema,
    discipline: disciplineSchema,
    kind: z.enum(["random", "block"]),
    pointValue: z.int().min(1).max(2),
    name: z.string().min(1),
    diagramKey: z.string().describe("`<discipline>/<code>`; unique across the pool."),
    slotColors: z.array(z.string().regex(/^#[0-9a-f]{6}$/i)),
    geometry: formationGeometrySchema,
  })
  .meta({ id: "Formation" });

export const competitionClassSchema = z
  .object({
    id: z.string().min(1).describe("Unique within a discipline. The default class is `open`."),
    discipline: disciplineSchema,
    name: z.string().min(1),
    edition: z.string().describe("The rule book and edition that define the class."),
    minPoints: z.int().min(1),
    formationCodes: z.array(formationCodeSchema),
  })
  .meta({ id: "CompetitionClass" });

/** The content of `formations.json`. It cannot be empty, because a sync reports an unchanged pool as an empty one. */
export const divePoolSchema = z
  .object({
    formations: z.array(formationSchema),
    classes: z.array(competitionClassSchema),
  })
  .refine(({ formations, classes }) => formations.length + classes.length > 0, "must have a formation or a class");

export type Discipline = z.infer<typeof disciplineSchema>;
export type CompetitionClass = z.infer<typeof competitionClassSchema>;
export type DivePool = z.infer<typeof divePoolSchema>;
