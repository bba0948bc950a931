import { createHmac } from "node:crypto";

/** Every request needs a key, and a process has only one secret and a few purposes. */
const keyCache = new Map<string, Buffer>();

/** Derives one key per `purpose`, so that a value signed for one purpose is invalid for every other. */
export function deriveKey(authSecret: string, purpose: string): Buffer {
  const cacheKey = `${purpose}:${authSecret}`;
  const key = keyCache.get(cacheKey) ?? createHmac("sha256", authSecret).update(purpose).digest();
  keyCache.set(cacheKey, key);
  return key;
}
