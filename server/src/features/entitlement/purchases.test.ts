import { millisecondsInDay } from "date-fns/constants";
import request from "supertest";
import { describe, expect, it, vi } from "vitest";
import type { PurchaseVerifier, VerifiedPurchase } from "../../ports/PurchaseVerifier";
import { createTestServer } from "../../testing/createTestServer";
import { getEntitlement, UNVERIFIED_RENEWAL_GRACE_MS } from "./getEntitlement";
import { grantPlan, revokeGrants } from "./planGrants";

const EXPIRES_AT = "2027-03-31T12:00:00.000Z";
const TIME_TO_EXPIRY_MS = 30 * millisecondsInDay;
const PURCHASE: VerifiedPurchase = { id: "p1", plan: "four_way", expiresAt: new Date(EXPIRES_AT), isRevoked: false };
const REFUNDED_PURCHASE = { ...PURCHASE, isRevoked: true };
const OUTAGE = new Error("The store answered 503");

function createBillingServer() {
  const verifyPurchase = vi.fn<PurchaseVerifier["verifyPurchase"]>().mockResolvedValue(PURCHASE);
  const server = createTestServer({ purchaseVerifier: { verifyPurchase } });
  const getHeaders = async (email?: string) => (await server.signIn(email)).headers;
  return {
    ...server,
    verifyPurchase,
    postProof: async (proof: unknown = "proof", email?: string) =>
      request(server.app)
        .post("/purchases")
        .set(await getHeaders(email))
        .send({ proof }),
    fetchEntitlement: async (email?: string) =>
      (
        await request(server.app)
          .get("/entitlement")
          .set(await getHeaders(email))
      ).body,
    deleteAccount: async () =>
      request(server.app)
        .delete("/me")
        .set(await getHeaders())
        .expect(204),
    /** Holds the verifier's next answer, and returns a function that gives it. */
    deferNextAnswer: () => {
      let resolveAnswer: (purchase: VerifiedPurchase) => void;
      verifyPurchase.mockReturnValueOnce(new Promise((resolve) => (resolveAnswer = resolve)));
      return (purchase: VerifiedPurchase) => {
        resolveAnswer(purchase);
        return new Promise(setImmediate);
      };
    },
  };
}

async function createServerWithPurchase() {
  const server = createBillingServer();
  return { ...server, userId: (await server.postProof()).body.userId as string };
}

describe("POST /purchases", () => {
  it("answers with the plan and expiry that the store reports", async () => {
    const { body } = await createBillingServer().postProof();
    expect(body).toMatchObject({ plan: "four_way", active: true, expiresAt: EXPIRES_AT });
  });

  it("stores a repeated purchase once", async () => {
    const { postProof, context } = await createServerWithPurchase();
    expect((await postProof()).status).toBe(200);
    expect(context.database.prepare("SELECT id FROM purchases").all()).toHaveLength(1);
  });

  it("refuses a proof that the store does not recognize", async () => {
    const { postProof, verifyPurchase } = createBillingServer();
    verifyPurchase.mockResolvedValue(null);
    expect(await postProof()).toMatchObject({ status: 400, body: { code: "invalid_purchase" } });
  });

  it("answers 503 while the store is down, so that the app keeps the proof", async () => {
    const { postProof, verifyPurchase } = createBillingServer();
    verifyPurchase.mockRejectedValue(OUTAGE);
    expect(await postProof()).toMatchObject({ status: 503, body: { code: "billing_unavailable" } });
  });

  it.each([
    ["an empty", ""],
    ["an oversized", "x".repeat(32_001)],
    ["a numeric", 1],
  ])("refuses %s proof without asking the store", async (_, proof) => {
    const { postProof, verifyPurchase } = createBillingServer();
    expect((await postProof(proof)).status).toBe(400);
    expect(verifyPurchase).not.toHaveBeenCalled();
  });

  it("gives no access for a purchase that had already expired", async () => {
    const { postProof, advanceClock } = createBillingServer();
    advanceClock(TIME_TO_EXPIRY_MS);
    expect((await postProof()).body.active).toBe(false);
  });

  it("refuses a second owner, even with another proof of the same purchase", async () => {
    const { postProof, fetchEntitlement } = await createServerWithPurchase();
    const response = await postProof("restored-proof", "other@example.com");
    expect(response).toMatchObject({ status: 409, body: { code: "purchase_owned_by_another_user" } });
    expect((await fetchEntitlement("other@example.com")).active).toBe(false);
  });

  it("lets a later account restore the purchase of a deleted one", async () => {
    const { postProof, deleteAccount } = await createServerWithPurchase();
    await deleteAccount();
    expect((await postProof("proof", "later@example.com")).body.active).toBe(true);
  });

  it("stores nothing for a user who is deleted during the verification", async () => {
    const { postProof, deleteAccount, verifyPurchase } = createBillingServer();
    verifyPurchase.mockImplementation(() => deleteAccount().then(() => PURCHASE));
    expect((await postProof()).status).toBe(401);
  });
});

describe("GET /entitlement with a purchase", () => {
  it("extends the expiry after a renewal", async () => {
    const { fetchEntitlement, verifyPurchase, advanceClock } = await createServerWithPurchase();
    const expiresAt = "2028-03-31T12:00:00.000Z";
    verifyPurchase.mockResolvedValue({ ...PURCHASE, expiresAt: new Date(expiresAt) });
    advanceClock(TIME_TO_EXPIRY_MS + UNVERIFIED_RENEWAL_GRACE_MS);
    expect(await fetchEntitlement()).toMatchObject({ active: true, expiresAt });
  });

  it("is inactive from the moment of an expiry that the store confirms", async () => {
    const { fetchEntitlement, advanceClock } = await createServerWithPurchase();
    advanceClock(TIME_TO_EXPIRY_MS);
    expect(await fetchEntitlement()).toMatchObject({ plan: "four_way", active: false, expiresAt: EXPIRES_AT });
  });

  it.each([
    ["after a refund", REFUNDED_PURCHASE],
    ["once the store no longer recognizes the proof", null],
  ])("has no plan %s", async (_, storeAnswer) => {
    const { fetchEntitlement, verifyPurchase } = await createServerWithPurchase();
    verifyPurchase.mockResolvedValue(storeAnswer);
    expect(await fetchEntitlement()).toMatchObject({ plan: "none", active: false });
  });

  it("follows a change of plan made in the store", async () => {
    const { fetchEntitlement, verifyPurchase } = await createServerWithPurchase();
    verifyPurchase.mockResolvedValue({ ...PURCHASE, plan: "eight_way" });
    expect((await fetchEntitlement()).plan).toBe("eight_way");
  });

  it.each([
    ["before the expiry", true, 0],
    ["just under three days after the expiry", true, TIME_TO_EXPIRY_MS + UNVERIFIED_RENEWAL_GRACE_MS - 1],
    ["three days after the expiry", false, TIME_TO_EXPIRY_MS + UNVERIFIED_RENEWAL_GRACE_MS],
  ])("with the store down %s, answers active: %s", async (_, expected, elapsedMs) => {
    const { fetchEntitlement, verifyPurchase, advanceClock } = await createServerWithPurchase();
    verifyPurchase.mockRejectedValue(OUTAGE);
    advanceClock(elapsedMs);
    expect((await fetchEntitlement()).active).toBe(expected);
  });

  it("answers before a slow store does, and stores the late answer", async () => {
    const { fetchEntitlement, deferNextAnswer, context, userId } = await createServerWithPurchase();
    const resolveAnswer = deferNextAnswer();
    expect((await fetchEntitlement()).active).toBe(true);
    await resolveAnswer(REFUNDED_PURCHASE);
    expect(getEntitlement(context, userId).active).toBe(false);
  });

  it("does not let a late answer undo a later refund", async () => {
    const server = await createServerWithPurchase();
    const resolveAnswer = server.deferNextAnswer();
    await server.fetchEntitlement();
    server.advanceClock(1000);
    server.verifyPurchase.mockResolvedValue(REFUNDED_PURCHASE);
    await server.fetchEntitlement();
    await resolveAnswer(PURCHASE);
    expect(getEntitlement(server.context, server.userId).active).toBe(false);
  });

  it("keeps a grant after a refund", async () => {
    const { fetchEntitlement, verifyPurchase, context, userId } = await createServerWithPurchase();
    grantPlan(context, { userId, plan: "eight_way", dayCount: 1 });
    verifyPurchase.mockResolvedValue(REFUNDED_PURCHASE);
    expect(await fetchEntitlement()).toMatchObject({ plan: "eight_way", active: true });
  });

  it("keeps a purchase when the grants are revoked", async () => {
    const { context, userId } = await createServerWithPurchase();
    expect(revokeGrants(context, userId).active).toBe(true);
  });
});
