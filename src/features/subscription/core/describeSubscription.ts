import { format } from "date-fns/format";
import type { Entitlement } from "../../../api/types";
import type { Tone } from "../../../components/tones";
import { isPastExpiry, OFFLINE_GRACE_MS } from "../../../core/entitlement/hasSubscriberAccess";
import { PLAN_LABELS } from "../../../core/entitlement/plans";

export interface SubscriptionSummary {
  title: string;
  detail: string;
  badge?: { label: string; tone: Tone };
}

export function describeSubscription(
  { entitlement, hasAccess }: { entitlement: Entitlement | null; hasAccess: boolean },
  currentTimeMs: number,
): SubscriptionSummary {
  if (!entitlement) return { title: "Subscription", detail: "Couldn't check your subscription." };
  if (entitlement.plan === "none" || entitlement.expiresAt === null) {
    return { title: "Free account", detail: "The Basics, the tools and questions to the coaches are included." };
  }

  const title = PLAN_LABELS[entitlement.plan];
  const expiryMs = Date.parse(entitlement.expiresAt);
  const expiryDate = format(expiryMs, "d MMMM yyyy");
  if (!entitlement.active) {
    const detail = `Ended on ${expiryDate}. Your downloads are kept, and play again when you renew.`;
    return { title, detail, badge: { label: "Expired", tone: "danger" } };
  }
  if (!hasAccess) {
    const detail = `Was due to renew on ${expiryDate}. Connect to confirm it and unlock your downloads.`;
    return { title, detail, badge: { label: "Locked", tone: "danger" } };
  }
  if (isPastExpiry(entitlement, currentTimeMs)) {
    const graceEnd = format(expiryMs + OFFLINE_GRACE_MS, "d MMMM 'at' HH:mm");
    const detail = `Your renewal isn't confirmed yet. Everything stays unlocked until ${graceEnd}.`;
    return { title, detail, badge: { label: "Unconfirmed", tone: "warning" } };
  }
  return { title, detail: `All content until ${expiryDate}.`, badge: { label: "Active", tone: "accent" } };
}
