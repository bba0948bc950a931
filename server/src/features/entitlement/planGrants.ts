import { millisecondsInDay } from "date-fns/constants";
import type { ServerContext } from "../../composition/ServerContext";
import { getStatement } from "../../db/getStatement";
import { parseInput } from "../../http/parseInput";
import { getEntitlement } from "./getEntitlement";
import { planGrantSchema, type Entitlement, type PlanGrant } from "./schemas";

/** Grants `plan` for `dayCount` days from now. A grant never shortens an entitlement, and repeating it adds no days. */
export function grantPlan(context: ServerContext, grant: PlanGrant): Entitlement {
  const { userId, plan, dayCount } = parseInput(planGrantSchema, grant, "grant");
  const currentTime = context.getCurrentTime();
  const expiresAt = new Date(currentTime.getTime() + dayCount * millisecondsInDay);
  getStatement(
    context.database,
    "INSERT INTO plan_grants (user_id, plan, expires_at, created_at) VALUES (?, ?, ?, ?)",
  ).run(userId, plan, expiresAt.toISOString(), currentTime.toISOString());
  return getEntitlement(context, userId);
}

/** Removes every plan that staff granted to the user. */
export function revokeGrants(context: ServerContext, userId: string): Entitlement {
  getStatement(context.database, "DELETE FROM plan_grants WHERE user_id = ?").run(userId);
  return getEntitlement(context, userId);
}
