import type { UserScope } from "../../composition/createUserScope";
import type { Plan } from "../../core/entitlement/plans";
import type { PurchaseResult } from "../../ports/BillingService";
import { createCoalescedTask } from "../../services/createCoalescedTask";
import { createSerialQueue } from "../../services/createSerialQueue";
import { createRecordStore, type RecordStore } from "../../services/storage/createRecordStore";
import { isProofRefusal, sendProof } from "./api/sendProof";

export const RETRY_INTERVAL_MS = 30_000;

export interface PendingPurchase {
  /** `started` is saved before the payment sheet opens, so that the store is asked again after a crash. */
  status: "none" | "started" | "awaiting_payment" | "paid";
  /** Set while a paid purchase has not reached the server. */
  proof?: string;
}

export interface PurchaseQueue {
  store: RecordStore<PendingPurchase>;
  /** Buys `plan`, unless the store account already has a subscription, which is sent in its place. */
  purchase: (plan: Plan) => Promise<PurchaseResult["status"]>;
  /** Takes an unfinished purchase as far as it can go. */
  resume: () => Promise<void>;
}

/** Keeps a purchase from before the payment until the server has recorded or refused it. */
export function createPurchaseQueue(scope: UserScope): PurchaseQueue {
  const { billing, onDispose } = scope;
  const store = createRecordStore(scope.storage, "pendingPurchases", { status: "none" } as PendingPurchase);
  const enqueue = createSerialQueue();
  // If this write fails, the earlier status stays, and the next `resume` asks the store.
  const saveProgress = (next: PendingPurchase): Promise<unknown> => store.update(() => next).catch(() => undefined);

  async function deliverProof(proof: string): Promise<void> {
    await saveProgress({ status: "paid", proof });
    try {
      await sendProof(scope, proof);
    } catch (error) {
      if (isProofRefusal(error)) await saveProgress({ status: "none" });
      throw error;
    }
    await saveProgress({ status: "none" });
  }

  async function applyResult(result: PurchaseResult): Promise<void> {
    if (result.status === "purchased") await deliverProof(result.proof);
    else await saveProgress({ status: result.status === "pending" ? "awaiting_payment" : "none" });
  }

  async function findStorePurchase(): Promise<PurchaseResult | undefined> {
    const entitlement = await billing.getEntitlement();
    if (entitlement.status === "active") return { status: "purchased", proof: entitlement.proof };
    return entitlement.status === "pending" ? { status: "pending" } : undefined;
  }

  async function purchase(plan: Plan): Promise<PurchaseResult["status"]> {
    await store.update((pending) => (pending.status === "none" ? { status: "started" } : pending));
    // Google Play bills a second plan beside the first.
    const result = (await findStorePurchase()) ?? (await billing.purchase(plan));
    await applyResult(result);
    return result.status;
  }

  async function resumePurchase(): Promise<void> {
    const { status, proof } = await store.load();
    if (proof !== undefined) await deliverProof(proof);
    else if (status !== "none") await applyResult((await findStorePurchase()) ?? { status: "cancelled" });
  }

  const resume = createCoalescedTask(() => enqueue(resumePurchase));
  const resumeInBackground = (): void => void resume().catch(() => undefined);
  const retryInterval = setInterval(resumeInBackground, RETRY_INTERVAL_MS);
  onDispose(() => clearInterval(retryInterval));
  onDispose(scope.connectivity.subscribeToReconnect(resumeInBackground));
  resumeInBackground();
  return { store, purchase: (plan) => enqueue(() => purchase(plan)), resume };
}
