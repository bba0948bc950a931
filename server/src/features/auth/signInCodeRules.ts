import { createHmac } from "node:crypto";
import { millisecondsInDay, millisecondsInMinute } from "date-fns/constants";
import { deriveKey } from "../../deriveKey";

export const CODE_LIFETIME_MINUTES = 10;
export const MAX_FAILED_ATTEMPTS = 5;
export const CODE_RETENTION_MS = millisecondsInDay;

/** Unused codes per recipient. The daily limit caps guessing at 100 of 1,000,000 codes a day. */
const REQUEST_LIMITS = [
  { windowMs: 10 * millisecondsInMinute, maxCodeCount: 5 },
  { windowMs: CODE_RETENTION_MS, maxCodeCount: 20 },
];

export interface CodeRecipient {
  /** Normalised by `emailSchema`. */
  email: string;
  /** A code sent for one purpose is invalid for the other. */
  purpose: "app" | "console";
}

export function hashRecipient(authSecret: string, { email, purpose }: CodeRecipient): Buffer {
  return createHmac("sha256", deriveKey(authSecret, "sign-in-recipient")).update(`${purpose}:${email}`).digest();
}

/** Keyed, because an unkeyed hash of six digits is reversed by trying all of them. */
export function hashCode(authSecret: string, recipientHash: Buffer, code: string): Buffer {
  return createHmac("sha256", deriveKey(authSecret, "sign-in-code")).update(recipientHash).update(code).digest();
}

/** Returns the seconds until the recipient may request a code, or 0. `codes` must be sorted newest first. */
export function calculateRequestDelaySec(codes: { createdAt: string }[], currentTime: Date): number {
  const delaysMs = REQUEST_LIMITS.map(({ windowMs, maxCodeCount }) => {
    const limitingCode = codes[maxCodeCount - 1];
    return limitingCode ? Date.parse(limitingCode.createdAt) + windowMs - currentTime.getTime() : 0;
  });
  return Math.ceil(Math.max(0, ...delaysMs) / 1000);
}
