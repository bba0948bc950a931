import { randomUUID } from "node:crypto";
import { existsSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { addYears } from "date-fns/addYears";
import { z } from "zod";
import { ApplicationError } from "../src/errors";
import type { Plan } from "../src/features/entitlement/schemas";
import type { PurchaseVerifier } from "../src/ports/PurchaseVerifier";

export const storeActionSchema = z.enum(["renew", "expire", "refund"]);
type StoreAction = z.infer<typeof storeActionSchema>;

interface FakePurchase {
  proof: string;
  /** The store's account, which belongs to a phone and not to an OnLevel user. */
  accountId: string;
  plan: Plan;
  /** Null while the payment is pending. */
  expiresAt: string | null;
  isRefunded: boolean;
}

type PurchaseStatus = "pending" | "active" | "expired" | "refunded";

export interface FakeStore extends PurchaseVerifier {
  listPurchases: (accountId: string) => (FakePurchase & { status: PurchaseStatus })[];
  /** Returns the proof. */
  addPurchase: (purchase: { accountId: string; plan: Plan; isPending: boolean }) => string;
  /** `renew` adds a paid year, which also approves a pending purchase. */
  applyAction: (proof: string, action: StoreAction) => void;
}

/** An app store's own records, in a file of `dataDirectory`, so that they outlast a restart and a deleted account. */
export function createFakeStore(dataDirectory: string, getCurrentTime: () => Date): FakeStore {
  const path = join(dataDirectory, "fake-store.json");
  const purchases = existsSync(path) ? (JSON.parse(readFileSync(path, "utf8")) as FakePurchase[]) : [];
  const savePurchases = (): void => writeFileSync(path, JSON.stringify(purchases, null, 2));
  const findPurchase = (proof: string): FakePurchase | undefined => purchases.find((entry) => entry.proof === proof);

  function getStatus({ expiresAt, isRefunded }: FakePurchase): PurchaseStatus {
    if (isRefunded) return "refunded";
    if (expiresAt === null) return "pending";
    return new Date(expiresAt) > getCurrentTime() ? "active" : "expired";
  }

  function applyAction(proof: string, action: StoreAction): void {
    const purchase = findPurchase(proof);
    if (!purchase) throw new ApplicationError("not_found", `No purchase has proof "${proof}"`);
    const periodStart = (getStatus(purchase) === "active" && purchase.expiresAt) || getCurrentTime();
    if (action === "renew") purchase.expiresAt = addYears(periodStart, 1).toISOString();
    if (action === "expire") purchase.expiresAt = getCurrentTime().toISOString();
    purchase.isRefunded = action === "refund";
    savePurchases();
  }

  return {
    applyAction,
    listPurchases: (accountId) =>
      purchases
        .filter((purchase) => purchase.accountId === accountId)
        .map((purchase) => ({ ...purchase, status: getStatus(purchase) })),
    addPurchase: ({ accountId, plan, isPending }) => {
      const proof = `fake-${randomUUID()}`;
      const expiresAt = isPending ? null : addYears(getCurrentTime(), 1).toISOString();
      purchases.push({ proof, accountId, plan, expiresAt, isRefunded: false });
      savePurchases();
      return proof;
    },
    verifyPurchase: async (proof) => {
      const purchase = findPurchase(proof);
      if (!purchase?.expiresAt) return null;
      return {
        id: proof,
        plan: purchase.plan,
        expiresAt: new Date(purchase.expiresAt),
        isRevoked: purchase.isRefunded,
      };
    },
  };
}
