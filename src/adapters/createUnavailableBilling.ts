import type { BillingService } from "../ports/BillingService";

/** The billing of a build that is connected to no store: it offers no plan and produces no proof. */
export function createUnavailableBilling(): BillingService {
  return {
    getPlans: async () => [],
    purchase: async () => ({ status: "refused" }),
    restore: async () => [],
    getEntitlement: async () => ({ status: "none" }),
  };
}
