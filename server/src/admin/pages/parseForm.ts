import type { z } from "zod";

/** Messages by field path, such as `steps.0.caption`. */
export type FieldErrors = Partial<Record<string, string>>;

export interface FormState {
  /** What the fields show: the stored record, or what was typed. */
  values: object;
  errors?: FieldErrors;
}

export type ParsedForm<Data> = { values: object } & (
  { data: Data; errors?: undefined } | { data?: undefined; errors: FieldErrors }
);

/** Words Zod's built-in issues for a coach. A message that a schema states itself takes precedence. */
function describeIssue(issue: z.core.$ZodRawIssue): string {
  if (issue.code === "too_big" && issue.origin === "string") {
    return `Use at most ${issue.maximum.toLocaleString("en")} characters.`;
  }
  if (issue.code === "too_big") return `Use at most ${issue.maximum}.`;
  if (issue.code === "too_small" || issue.input === undefined || issue.input === "") return "Fill this in.";
  if (issue.code === "invalid_value") return "Choose one of the options.";
  return "This is not valid.";
}

/** Validates a submitted form. `messageByField` replaces the message of any issue with that field. */
export function parseForm<Data>(
  schema: z.ZodType<Data>,
  values: object = {},
  messageByField: FieldErrors = {},
): ParsedForm<Data> {
  const result = schema.safeParse(values, { error: describeIssue });
  if (result.success) return { values, data: result.data };
  const errors: FieldErrors = {};
  for (const { path, message } of result.error.issues) {
    const field = path.join(".");
    errors[field] ??= messageByField[field] ?? message;
  }
  return { values, errors };
}
