import type { PurchaseVerifier } from "../ports/PurchaseVerifier";

/** The verifier of a server that is connected to no store: it recognizes no proof. */
export function createRejectingPurchaseVerifier(): PurchaseVerifier {
  return { verifyPurchase: async () => null };
}
