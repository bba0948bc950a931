import { createStore, type StoreApi } from "zustand/vanilla";
import { createRequestSender } from "../src/api/createRequestSender";
import type { Adapters } from "../src/composition/Adapters";
import type { Plan } from "../src/core/entitlement/plans";
import type { BillingService, PlanOffer, PurchaseResult } from "../src/ports/BillingService";

const ACCOUNT_ID_KEY = "dev/storeAccountId";

export type PaymentChoice = "pay" | "leave_pending" | "refuse" | "fail" | "cancel";
export type StoreAction = "renew" | "expire" | "refund";

export interface FakePurchase {
  proof: string;
  plan: Plan;
  status: "pending" | "active" | "expired" | "refunded";
  expiresAt: string | null;
}

export type FakeStoreSheet =
  | { type: "payment"; plan: Plan; choose: (choice: PaymentChoice) => void }
  | { type: "subscriptions"; purchases: FakePurchase[] };

export interface FakeBilling extends BillingService {
  /** The sheet that `FakeStoreOverlay` shows, if any. */
  sheetStore: StoreApi<FakeStoreSheet | null>;
  openSubscriptions: () => Promise<void>;
  applyAction: (proof: string, action: StoreAction) => Promise<void>;
}

/** A client of the dev server's fake store. Each installation has one store account, whoever signs in to OnLevel. */
export function createFakeBilling({ apiUrl, fetch, keyValueStorage, createUuid }: Adapters): FakeBilling {
  const sendRequest = createRequestSender({ apiUrl, fetch, reportReachability: () => undefined });
  const sheetStore = createStore<FakeStoreSheet | null>(() => null);
  const accountIdLoading = keyValueStorage.getItem(ACCOUNT_ID_KEY).then((savedId) => savedId ?? createUuid());

  async function callStore<Result>(method: string, path: string, body?: object): Promise<Result> {
    const request = { method, path: `/fake-store${path}`, headers: { "Content-Type": "application/json" } };
    const result = await sendRequest({ ...request, body: JSON.stringify(body) }).catch((cause: unknown) => {
      throw new Error(`${method} ${path} failed in the fake store`, { cause });
    });
    return result as Result;
  }

  async function listPurchases(): Promise<FakePurchase[]> {
    const path = `/purchases?accountId=${await accountIdLoading}`;
    return (await callStore<{ purchases: FakePurchase[] }>("GET", path)).purchases;
  }

  async function purchase(plan: Plan): Promise<PurchaseResult> {
    const choice = await new Promise<PaymentChoice>((choose) =>
      sheetStore.setState({ type: "payment", plan, choose }, true),
    );
    sheetStore.setState(null, true);
    if (choice === "fail") throw new Error("The fake store failed on demand");
    if (choice === "cancel") return { status: "cancelled" };
    if (choice === "refuse") return { status: "refused" };

    const order = { accountId: await accountIdLoading, plan, isPending: choice === "leave_pending" };
    await keyValueStorage.setItem(ACCOUNT_ID_KEY, order.accountId);
    const { proof } = await callStore<{ proof: string }>("POST", "/purchases", order);
    return order.isPending ? { status: "pending" } : { status: "purchased", proof };
  }

  return {
    getPlans: async () => (await callStore<{ offers: PlanOffer[] }>("GET", "/offers")).offers,
    purchase,
    restore: async () => (await listPurchases()).filter(({ status }) => status === "active").map(({ proof }) => proof),
    getEntitlement: async () => {
      const purchases = await listPurchases();
      const activePurchase = purchases.find(({ status }) => status === "active");
      if (activePurchase) return { status: "active", proof: activePurchase.proof };
      return { status: purchases.some(({ status }) => status === "pending") ? "pending" : "none" };
    },
    sheetStore,
    openSubscriptions: async () =>
      sheetStore.setState({ type: "subscriptions", purchases: await listPurchases() }, true),
    applyAction: (proof, action) => callStore("POST", `/purchases/${proof}/${action}`),
  };
}
