import { ACTIVE_ENTITLEMENT, FREE_ENTITLEMENT } from "../../../testing/serveCatalogue";
import { describeSubscription } from "./describeSubscription";

const EXPIRY = new Date(2028, 0, 15, 12, 30);
const ACTIVE = { ...ACTIVE_ENTITLEMENT, expiresAt: EXPIRY.toISOString() };

test.each([
  ["no answer yet", null, false, 0, undefined, "Couldn't check"],
  ["a free account", FREE_ENTITLEMENT, false, 0, undefined, "The Basics"],
  ["an active plan", ACTIVE, true, -1, "Active", "until 15 January 2028"],
  ["the offline grace period", ACTIVE, true, 0, "Unconfirmed", "until 18 January at 12:30"],
  ["the end of the grace period", ACTIVE, false, 3 * 86_400_000, "Locked", "Connect to confirm"],
  ["an expired plan", { ...ACTIVE, active: false }, false, 0, "Expired", "Ended on 15 January 2028"],
])("describes %s", (_, entitlement, hasAccess, offsetMs, expectedBadge, expectedDetail) => {
  const { badge, detail } = describeSubscription({ entitlement, hasAccess }, EXPIRY.getTime() + offsetMs);
  expect(badge?.label).toBe(expectedBadge);
  expect(detail).toContain(expectedDetail);
});
