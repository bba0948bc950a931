import fc from "fast-check";
import { ACTIVE_ENTITLEMENT, FREE_ENTITLEMENT } from "../../testing/serveCatalogue";
import { hasSubscriberAccess, OFFLINE_GRACE_MS } from "./hasSubscriberAccess";

const EXPIRY_MS = Date.parse(ACTIVE_ENTITLEMENT.expiresAt ?? "");
const GRACE_END_MS = EXPIRY_MS + OFFLINE_GRACE_MS;

test("denies access before the server has ever answered", () => {
  expect(hasSubscriberAccess({ entitlement: null, receivedAtMs: null }, EXPIRY_MS)).toBe(false);
});

test.each([
  ["1 ms before", -1, true],
  ["exactly at", 0, false],
])("decides a saved answer %s expiry plus three days", (_, offsetMs, expected) => {
  const saved = { entitlement: ACTIVE_ENTITLEMENT, receivedAtMs: null };
  expect(hasSubscriberAccess(saved, GRACE_END_MS + offsetMs)).toBe(expected);
});

test("stops trusting an answer from the same launch after the three days", () => {
  const known = { entitlement: ACTIVE_ENTITLEMENT, receivedAtMs: EXPIRY_MS - 1000 };
  expect(hasSubscriberAccess(known, GRACE_END_MS)).toBe(false);
});

test("follows a fresh answer whatever the phone's clock says", () => {
  fc.assert(
    fc.property(fc.boolean(), fc.integer({ min: 0, max: 2 * EXPIRY_MS }), (active, currentTimeMs) => {
      const fresh = { entitlement: { ...ACTIVE_ENTITLEMENT, active }, receivedAtMs: currentTimeMs };
      expect(hasSubscriberAccess(fresh, currentTimeMs)).toBe(active);
    }),
    { seed: 1 },
  );
});

test("gives an inactive answer no extra days", () => {
  const entitlement = { ...FREE_ENTITLEMENT, expiresAt: ACTIVE_ENTITLEMENT.expiresAt };
  expect(hasSubscriberAccess({ entitlement, receivedAtMs: null }, EXPIRY_MS + 1)).toBe(false);
});
