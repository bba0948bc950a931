import type { ServerContext } from "../../composition/ServerContext";
import { getStatement } from "../../db/getStatement";
import { ApplicationError } from "../../errors";
import type { User } from "../../features/auth/schemas";
import { findUserById } from "../../features/auth/userQueries";
import { getEntitlement } from "../../features/entitlement/getEntitlement";
import type { Entitlement, Plan } from "../../features/entitlement/schemas";

export const MAX_LISTED_MEMBER_COUNT = 25;

export type Member = User & { entitlement: Entitlement };

export interface Grant {
  plan: Plan;
  createdAt: string;
  expiresAt: string;
}

export function getMember(context: ServerContext, userId: string): Member {
  const user = findUserById(context, userId);
  if (!user) throw new ApplicationError("not_found", `No user has id "${userId}"`);
  return { ...user, entitlement: getEntitlement(context, userId) };
}

/** The members whose address contains `query`, which must be in lower case: an exact match, then the newest. */
export function searchMembers(context: ServerContext, query: string): Member[] {
  const userIds = getStatement<string>(
    context.database,
    `SELECT id FROM users WHERE email = @query
     UNION ALL
     SELECT id FROM (SELECT id FROM users WHERE instr(email, @query) AND email <> @query ORDER BY rowid DESC LIMIT @limit)
     LIMIT @limit`,
  )
    .pluck()
    .all({ query, limit: MAX_LISTED_MEMBER_COUNT });
  return userIds.map((userId) => getMember(context, userId));
}

export function listActiveGrants({ database, getCurrentTime }: ServerContext, userId: string): Grant[] {
  return getStatement<Grant>(
    database,
    `SELECT plan, created_at AS createdAt, expires_at AS expiresAt FROM plan_grants
     WHERE user_id = ? AND expires_at > ? ORDER BY expires_at DESC`,
  ).all(userId, getCurrentTime().toISOString());
}
