import { z } from "zod";

export const SUBJECT_LIMITS = { min: 3, max: 100 };
export const BODY_LIMITS = { min: 10, max: 2000 };
export const FOLLOW_UP_LIMITS = { min: 1, max: 2000 };

function normalizeText(text: string): string {
  return text.replace(/\r\n?/g, "\n").trim();
}

/** Counts as the server does: code points, after `normalizeText`. */
export function countCharacters(text: string): number {
  return [...normalizeText(text)].length;
}

function createTextSchema({ min, max }: { min: number; max: number }, tooShortMessage: string): z.ZodString {
  return z
    .string()
    .overwrite(normalizeText)
    .min(min, tooShortMessage)
    .max(max, `Keep it to ${max.toLocaleString("en")} characters.`);
}

export const subjectSchema = createTextSchema(SUBJECT_LIMITS, `Use at least ${SUBJECT_LIMITS.min} characters.`);
export const bodySchema = createTextSchema(BODY_LIMITS, `Use at least ${BODY_LIMITS.min} characters.`);
export const followUpSchema = createTextSchema(FOLLOW_UP_LIMITS, "Write your follow-up first.");
