import { z } from "zod";

export const signedUrlSchema = z
  .object({
    url: z.string().describe("Needs no token, serves byte ranges, and its path ends in the file's extension."),
    expiresAt: z.iso.datetime(),
  })
  .meta({ id: "SignedUrl" });

export type SignedUrl = z.infer<typeof signedUrlSchema>;
