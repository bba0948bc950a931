import type { Entitlement } from "../../api/types";

export const OFFLINE_GRACE_MS = 3 * 24 * 60 * 60 * 1000;
/** For this long an answer of the server outranks the phone's clock, which can be wrong. */
const FRESH_ANSWER_MS = 5 * 60 * 1000;

export interface KnownEntitlement {
  /** The server's latest answer, from this launch or an earlier one. Null before the first answer. */
  entitlement: Entitlement | null;
  /** When the server gave that answer, by the phone's clock. Null for an answer read from storage. */
  receivedAtMs: number | null;
}

/** True when the entitlement is still marked active although the phone's clock has passed `expiresAt`. */
export function isPastExpiry(entitlement: Entitlement | null, currentTimeMs: number): boolean {
  if (!entitlement?.active || entitlement.expiresAt === null) return false;
  return currentTimeMs >= Date.parse(entitlement.expiresAt);
}

/** A fresh answer decides at once. An older active answer is trusted until `expiresAt` plus three days. */
export function hasSubscriberAccess({ entitlement, receivedAtMs }: KnownEntitlement, currentTimeMs: number): boolean {
  if (!entitlement?.active) return false;
  const isFresh = receivedAtMs !== null && currentTimeMs - receivedAtMs < FRESH_ANSWER_MS;
  return isFresh || !isPastExpiry(entitlement, currentTimeMs - OFFLINE_GRACE_MS);
}
