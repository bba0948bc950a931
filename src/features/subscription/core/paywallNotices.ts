import type { Tone } from "../../../components/tones";

export type PaywallStatus =
  | "unavailable"
  | "offline"
  | "unconfirmed"
  | "prices_failed"
  | "awaiting_payment"
  | "paid"
  | "cancelled"
  | "refused"
  | "inactive"
  | "store_failed"
  | "nothing_to_restore";

export interface PaywallNotice {
  tone: Tone;
  message: string;
}

export const NOTICE_BY_STATUS: Record<PaywallStatus, PaywallNotice> = {
  unavailable: {
    tone: "neutral",
    message: "Buying in the app is unavailable. The coaches can add a plan to your account.",
  },
  offline: { tone: "neutral", message: "You need a connection to buy or restore a plan." },
  unconfirmed: {
    tone: "warning",
    message: "Your plan was due to renew. Connect once to confirm it and unlock the library.",
  },
  prices_failed: { tone: "danger", message: "Couldn't get the prices from the store." },
  awaiting_payment: {
    tone: "warning",
    message: "Your payment is pending. The library unlocks once it is approved.",
  },
  paid: {
    tone: "accent",
    message: "Your purchase is saved on this phone. The library unlocks as soon as OnLevel can confirm it.",
  },
  cancelled: { tone: "neutral", message: "Purchase cancelled. You haven't been charged." },
  refused: { tone: "danger", message: "The store declined the payment. Check your payment method." },
  inactive: { tone: "warning", message: "The store says this plan isn't active. Try Restore purchases in a minute." },
  store_failed: { tone: "danger", message: "The store didn't answer. Try again; you won't be charged twice." },
  nothing_to_restore: { tone: "neutral", message: "This store account has no active OnLevel subscription." },
};
