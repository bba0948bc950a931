import { createHmac } from "node:crypto";

/** Derives one key per `purpose`, so that a value signed for one purpose is invalid for every other. */
export function deriveKey(authSecret: string, purpose: string): Buffer {
  return createHmac("sha256", authSecret).update(purpose).digest();
}
