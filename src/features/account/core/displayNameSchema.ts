import { z } from "zod";

const MAX_LENGTH = 60;

/** Accepts the names that `PATCH /me` does. A pasted line break or tab becomes a space, and an empty name clears it. */
export const displayNameSchema = z
  .string()
  .overwrite((text) => text.replace(/\p{Cc}+/gu, " ").trim())
  .max(MAX_LENGTH, `Use ${MAX_LENGTH} characters or fewer.`);
