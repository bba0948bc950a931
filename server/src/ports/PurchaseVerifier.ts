import type { Plan } from "../features/entitlement/schemas";

export interface VerifiedPurchase {
  /** Identifies the subscription across stores, and stays the same through renewals and restores. */
  id: string;
  plan: Plan;
  /** The end of the latest paid period. */
  expiresAt: Date;
  /** True after a refund. */
  isRevoked: boolean;
}

export interface PurchaseVerifier {
  /**
   * Asks the store for the current state of the subscription that `proof` names. Resolves with null when the store
   * does not recognize `proof`. Rejects when the store gives no answer, and when `signal` aborts.
   */
  verifyPurchase: (proof: string, signal: AbortSignal) => Promise<VerifiedPurchase | null>;
}
