import type { ServerContext } from "../../composition/ServerContext";
import { getStatement } from "../../db/getStatement";
import type { Plan } from "./schemas";

export interface StoredPurchase {
  id: string;
  userId: string;
  proof: string;
  plan: Plan;
  expiresAt: string;
  isRevoked: 0 | 1;
  /** When the store was asked for the values above. */
  verifiedAt: string;
}

const SELECT_PURCHASES = `
  SELECT id, user_id AS userId, proof, plan, expires_at AS expiresAt, is_revoked AS isRevoked, verified_at AS verifiedAt
  FROM purchases`;

export function listPurchases({ database }: ServerContext, userId: string): StoredPurchase[] {
  return getStatement<StoredPurchase>(database, `${SELECT_PURCHASES} WHERE user_id = ?`).all(userId);
}

export function findPurchase({ database }: ServerContext, purchaseId: string): StoredPurchase | undefined {
  return getStatement<StoredPurchase>(database, `${SELECT_PURCHASES} WHERE id = ?`).get(purchaseId);
}

export function insertPurchase({ database }: ServerContext, purchase: StoredPurchase): void {
  getStatement(
    database,
    `INSERT INTO purchases (id, user_id, proof, plan, expires_at, is_revoked, verified_at)
     VALUES (@id, @userId, @proof, @plan, @expiresAt, @isRevoked, @verifiedAt)`,
  ).run(purchase);
}

/** Does nothing if the row holds the answer to a later request, or has been deleted with its owner. */
export function updatePurchase({ database }: ServerContext, purchase: StoredPurchase): void {
  getStatement(
    database,
    `UPDATE purchases
     SET proof = @proof, plan = @plan, expires_at = @expiresAt, is_revoked = @isRevoked, verified_at = @verifiedAt
     WHERE id = @id AND user_id = @userId AND verified_at <= @verifiedAt`,
  ).run(purchase);
}
