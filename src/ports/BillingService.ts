import type { Plan } from "../core/entitlement/plans";

export interface PlanOffer {
  plan: Plan;
  /** The price of one year, formatted by the store in the user's currency. */
  price: string;
}

/** `proof` is opaque to the app; only the server's `PurchaseVerifier` reads it. */
export type PurchaseResult = { status: "purchased"; proof: string } | { status: "pending" | "cancelled" | "refused" };

export type StoreEntitlement = { status: "active"; proof: string } | { status: "pending" | "none" };

/** The app store of the phone. It never unlocks anything: the server does. Each method rejects when the store fails. */
export interface BillingService {
  /** Resolves with no offers when buying is unavailable. */
  getPlans: () => Promise<PlanOffer[]>;
  /** Shows the store's payment sheet. */
  purchase: (plan: Plan) => Promise<PurchaseResult>;
  /** Resolves with the proofs of the store account's active subscriptions. It may ask the user to sign in to the store. */
  restore: () => Promise<string[]>;
  /** The store account's current subscription. It shows nothing, so it can run in the background. */
  getEntitlement: () => Promise<StoreEntitlement>;
}
