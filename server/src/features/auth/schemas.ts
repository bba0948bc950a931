import { z } from "zod";

/** A pattern, not `z.email()`, so that `openapi.json` publishes the rule for the app to be checked against. */
export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, { abort: true })
  .regex(z.regexes.email, "must be an email address");

export const signInCodeSchema = z
  .string()
  .trim()
  .regex(/^\d{6}$/, "must be six digits");

export const displayNameSchema = z
  .string()
  .trim()
  .max(60)
  .refine((displayName) => !/\p{Cc}/u.test(displayName), "must not contain control characters");

export const userSchema = z
  .object({
    id: z.string(),
    authProviderId: z.string().describe("The email address that the user signs in with."),
    displayName: z.string().nullable(),
    createdAt: z.iso.datetime(),
  })
  .meta({ id: "User" });

export const tokenPairSchema = z
  .object({ accessToken: z.string(), refreshToken: z.string() })
  .meta({ id: "TokenPair" });

export const sessionSchema = z.object({ ...tokenPairSchema.shape, user: userSchema }).meta({ id: "Session" });

export type TokenPair = z.infer<typeof tokenPairSchema>;
export type Session = z.infer<typeof sessionSchema>;
export type User = z.infer<typeof userSchema>;
