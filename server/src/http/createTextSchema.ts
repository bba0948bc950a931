import { z } from "zod";

/** Typed text, measured after trimming and after turning CRLF into LF, since form encoders send each LF as CRLF. */
export function createTextSchema(minLength: number, maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite((text) => text.replace(/\r\n?/g, "\n").trim())
    .min(minLength)
    .max(maxLength);
}
