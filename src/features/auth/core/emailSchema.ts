import { z } from "zod";

const INVALID_MESSAGE = "That doesn't look like an email address.";

/** Accepts the addresses that `POST /auth/request-code` does, and outputs them trimmed and in lower case. */
export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, "Enter your email address.")
  .max(254, INVALID_MESSAGE)
  .pipe(z.email(INVALID_MESSAGE));
