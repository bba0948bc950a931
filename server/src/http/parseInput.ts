import type { z } from "zod";
import { ApplicationError } from "../errors";

/** Parses `value`, or throws `invalid_request` naming each invalid field under `inputName`. */
export function parseInput<Output>(schema: z.ZodType<Output>, value: unknown, inputName: string): Output {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => `${[inputName, ...issue.path].join(".")}: ${issue.message}`);
  throw new ApplicationError("invalid_request", problems.join("; "));
}
