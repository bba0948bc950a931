import { millisecondsInDay } from "date-fns/constants";
import type { ServerContext } from "../../composition/ServerContext";
import { getStatement } from "../../db/getStatement";
import { listPurchases, type StoredPurchase } from "./purchaseQueries";
import type { Entitlement, Plan } from "./schemas";

export const UNVERIFIED_RENEWAL_GRACE_MS = 3 * millisecondsInDay;

interface AccessPeriod {
  plan: Plan;
  expiresAt: string;
  accessEndMs: number;
}

/** A purchase that the store has not described since its expiry may have renewed, so it gets a grace period. */
function getPurchasePeriod({ plan, expiresAt, verifiedAt }: StoredPurchase): AccessPeriod {
  const graceMs = verifiedAt < expiresAt ? UNVERIFIED_RENEWAL_GRACE_MS : 0;
  return { plan, expiresAt, accessEndMs: Date.parse(expiresAt) + graceMs };
}

function listGrantPeriods({ database }: ServerContext, userId: string): AccessPeriod[] {
  return getStatement<{ plan: Plan; expiresAt: string }>(
    database,
    "SELECT plan, expires_at AS expiresAt FROM plan_grants WHERE user_id = ? ORDER BY expires_at DESC LIMIT 1",
  )
    .all(userId)
    .map((grant) => ({ ...grant, accessEndMs: Date.parse(grant.expiresAt) }));
}

/** The grant or purchase whose access ends last. It reads only the database; `refreshPurchases` asks the store. */
export function getEntitlement(context: ServerContext, userId: string): Entitlement {
  const purchases = listPurchases(context, userId).filter(({ isRevoked }) => !isRevoked);
  const [period] = [...listGrantPeriods(context, userId), ...purchases.map(getPurchasePeriod)].sort(
    (first, second) => second.accessEndMs - first.accessEndMs,
  );

  if (!period) return { userId, plan: "none", active: false, expiresAt: null };
  const { plan, expiresAt, accessEndMs } = period;
  return { userId, plan, expiresAt, active: accessEndMs > context.getCurrentTime().getTime() };
}
