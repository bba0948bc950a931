import type { ServerContext } from "../../composition/ServerContext";
import { ApplicationError } from "../../errors";
import type { StoredPurchase } from "./purchaseQueries";

/** Below the 10 s after which the app abandons a request. */
const VERIFIER_TIMEOUT_MS = 8_000;

export interface Verification {
  verifiedAt: string;
  /** Null when the store does not recognize the proof. */
  purchase: Pick<StoredPurchase, "id" | "plan" | "expiresAt" | "isRevoked"> | null;
}

/** Rejects with `billing_unavailable` when the store gives no answer. */
export async function verifyProof(context: ServerContext, proof: string): Promise<Verification> {
  const verifiedAt = context.getCurrentTime().toISOString();
  const purchase = await context.purchaseVerifier
    .verifyPurchase(proof, AbortSignal.timeout(VERIFIER_TIMEOUT_MS))
    .catch((cause: unknown) => {
      throw new ApplicationError("billing_unavailable", "The store did not answer the verification request", { cause });
    });
  if (!purchase) return { verifiedAt, purchase };

  const { id, plan, expiresAt, isRevoked } = purchase;
  return { verifiedAt, purchase: { id, plan, expiresAt: expiresAt.toISOString(), isRevoked: isRevoked ? 1 : 0 } };
}
