import type { ServerContext } from "../../composition/ServerContext";
import { listPurchases, updatePurchase, type StoredPurchase } from "./purchaseQueries";
import { verifyProof } from "./verifyProof";

const MAX_REFRESH_WAIT_MS = 1_500;

async function refreshPurchase(context: ServerContext, stored: StoredPurchase): Promise<void> {
  try {
    const { purchase, verifiedAt } = await verifyProof(context, stored.proof);
    updatePurchase(context, { ...stored, ...(purchase ?? { isRevoked: 1 }), id: stored.id, verifiedAt });
  } catch (error) {
    context.logger.warn({ err: error }, "purchase refresh failed; the stored state stays");
  }
}

/** Asks the store about each purchase of the user. An answer later than `MAX_REFRESH_WAIT_MS` is stored, not awaited. */
export async function refreshPurchases(context: ServerContext, userId: string): Promise<void> {
  const refreshes = listPurchases(context, userId).map((purchase) => refreshPurchase(context, purchase));
  if (refreshes.length === 0) return;

  let timeout: NodeJS.Timeout | undefined;
  const deadline = new Promise((resolve) => (timeout = setTimeout(resolve, MAX_REFRESH_WAIT_MS)));
  await Promise.race([Promise.all(refreshes), deadline]);
  clearTimeout(timeout);
}
