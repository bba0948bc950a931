import type { ServerContext } from "../../composition/ServerContext";
import { ApplicationError } from "../../errors";
import { findUserById } from "../auth/userQueries";
import { getEntitlement } from "./getEntitlement";
import { findPurchase, insertPurchase, updatePurchase } from "./purchaseQueries";
import type { Entitlement } from "./schemas";
import { verifyProof } from "./verifyProof";

/** Verifies `proof` and stores its purchase for the first user who sends it. That user can repeat the call. */
export async function recordPurchase(
  context: ServerContext,
  { userId, proof }: { userId: string; proof: string },
): Promise<Entitlement> {
  const { purchase, verifiedAt } = await verifyProof(context, proof);
  if (!purchase) throw new ApplicationError("invalid_purchase", "The store does not recognize proof");
  if (!findUserById(context, userId)) throw new ApplicationError("unauthorized", "The user has been deleted");

  const ownerId = findPurchase(context, purchase.id)?.userId;
  if (ownerId !== undefined && ownerId !== userId) {
    throw new ApplicationError("purchase_owned_by_another_user", "The purchase is recorded for another user");
  }
  const savePurchase = ownerId === undefined ? insertPurchase : updatePurchase;
  savePurchase(context, { ...purchase, userId, proof, verifiedAt });
  return getEntitlement(context, userId);
}
