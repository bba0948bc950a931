import { z } from "zod";

export const planSchema = z.enum(["four_way", "eight_way"]);

export const entitlementSchema = z
  .object({
    userId: z.string(),
    plan: z.enum(["none", ...planSchema.options]).describe("The plan that expires last, also after it has expired."),
    active: z.boolean(),
    expiresAt: z.iso.datetime().nullable(),
  })
  .meta({ id: "Entitlement" });

export const purchaseProofSchema = z.object({
  proof: z.string().min(1).max(32_000).describe("The store's token for the purchase, which only the verifier reads."),
});

export const MAX_GRANT_DAY_COUNT = 3650;

export const planGrantSchema = z.object({
  userId: z.string(),
  plan: planSchema,
  dayCount: z.int().min(1).max(MAX_GRANT_DAY_COUNT),
});

export type Plan = z.infer<typeof planSchema>;
export type Entitlement = z.infer<typeof entitlementSchema>;
export type PlanGrant = z.infer<typeof planGrantSchema>;
