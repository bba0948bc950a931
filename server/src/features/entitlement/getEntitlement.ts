import type { ServerContext } from "../../composition/ServerContext";
import { getStatement } from "../../db/getStatement";
import type { Entitlement, Plan } from "./schemas";

export function getEntitlement({ database, getCurrentTime }: ServerContext, userId: string): Entitlement {
  const grant = getStatement<{ plan: Plan; expiresAt: string }>(
    database,
    "SELECT plan, expires_at AS expiresAt FROM plan_grants WHERE user_id = ? ORDER BY expires_at DESC LIMIT 1",
  ).get(userId);

  if (!grant) return { userId, plan: "none", active: false, expiresAt: null };
  return { userId, ...grant, active: Date.parse(grant.expiresAt) > getCurrentTime().getTime() };
}
