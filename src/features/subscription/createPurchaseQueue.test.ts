import { startUserServices } from "../../composition/startUserServices";
import { createErrorResponse } from "../../testing/createFakeApi";
import { createTestSession } from "../../testing/createTestPhone";
import { FREE_ENTITLEMENT } from "../../testing/serveCatalogue";
import { createEntitlementStore } from "./createEntitlementStore";
import { createPurchaseQueue, RETRY_INTERVAL_MS } from "./createPurchaseQueue";
import { createBillingPhone, PROOF } from "./testing/createBillingPhone";

type BillingPhone = ReturnType<typeof createBillingPhone>;

async function launchApp(phone: BillingPhone, userId?: string) {
  const scope = await phone.launchSignedIn(createTestSession(userId));
  startUserServices(scope);
  await jest.advanceTimersByTimeAsync(0);
  const entitlementStore = scope.getService(createEntitlementStore);
  const hasAccess = () => entitlementStore.getState().hasAccess;
  return { queue: scope.getService(createPurchaseQueue), entitlementStore, hasAccess };
}

async function setUp() {
  const phone = createBillingPhone();
  return { phone, ...(await launchApp(phone)) };
}

async function setUpUnsentPurchase() {
  const context = await setUp();
  context.phone.disconnectDuringPayment();
  await expect(context.queue.purchase("four_way")).rejects.toMatchObject({ code: "unreachable" });
  return context;
}

test("sends the proof once and applies the server's answer", async () => {
  const { phone, queue, hasAccess } = await setUp();
  await queue.purchase("four_way");
  await jest.advanceTimersByTimeAsync(RETRY_INTERVAL_MS);
  expect(phone.listSentProofs()).toEqual([{ proof: PROOF }]);
  expect(hasAccess()).toBe(true);
});

test("unlocks nothing before the server has the proof", async () => {
  expect((await setUpUnsentPurchase()).hasAccess()).toBe(false);
});

test("sends an unsent proof on reconnect", async () => {
  const { phone, hasAccess } = await setUpUnsentPurchase();
  phone.setNetwork("cellular");
  await jest.advanceTimersByTimeAsync(0);
  expect(hasAccess()).toBe(true);
});

test("sends an unsent proof at the next launch", async () => {
  const { phone } = await setUpUnsentPurchase();
  await phone.launchSignedIn(createTestSession("user-2"));
  phone.setNetwork("wifi");
  expect((await launchApp(phone)).hasAccess()).toBe(true);
});

test("never sends one user's proof as another's", async () => {
  const { phone } = await setUpUnsentPurchase();
  await launchApp(phone, "user-2");
  phone.setNetwork("wifi");
  await jest.advanceTimersByTimeAsync(RETRY_INTERVAL_MS);
  expect(phone.listSentProofs()).toEqual([]);
});

test("retries while the server cannot reach the store", async () => {
  const { phone, queue, hasAccess } = await setUp();
  phone.api.setHandler("POST /purchases", () => createErrorResponse(503, "billing_unavailable"));
  await expect(queue.purchase("four_way")).rejects.toMatchObject({ code: "billing_unavailable" });
  phone.acceptProofs();
  await jest.advanceTimersByTimeAsync(RETRY_INTERVAL_MS);
  expect(hasAccess()).toBe(true);
});

test("does not resend a proof that the server refused", async () => {
  const { phone, queue } = await setUp();
  phone.api.setHandler("POST /purchases", () => createErrorResponse(400, "invalid_purchase"));
  await expect(queue.purchase("four_way")).rejects.toMatchObject({ code: "invalid_purchase" });
  await jest.advanceTimersByTimeAsync(RETRY_INTERVAL_MS);
  expect(phone.listSentProofs()).toHaveLength(1);
});

test("recovers a purchase when the app was killed on the payment sheet", async () => {
  const { phone, queue } = await setUp();
  phone.billing.purchase.mockReturnValue(new Promise(() => undefined));
  void queue.purchase("four_way");
  await jest.advanceTimersByTimeAsync(0);
  phone.billing.getEntitlement.mockResolvedValue({ status: "active", proof: PROOF });
  expect((await launchApp(phone)).hasAccess()).toBe(true);
});

test.each([
  ["approved", { status: "active", proof: PROOF }, true],
  ["declined", { status: "none" }, false],
] as const)("finishes a pending payment that is %s later", async (_, storeEntitlement, expectedAccess) => {
  const { phone, queue, hasAccess } = await setUp();
  phone.billing.purchase.mockResolvedValue({ status: "pending" });
  await queue.purchase("four_way");
  phone.billing.getEntitlement.mockResolvedValue(storeEntitlement);
  phone.enterForeground();
  await jest.advanceTimersByTimeAsync(0);
  expect([queue.store.getState().value.status, hasAccess()]).toEqual(["none", expectedAccess]);
});

test("does not claim the store account's subscription for a user who bought nothing", async () => {
  const phone = createBillingPhone();
  phone.billing.getEntitlement.mockResolvedValue({ status: "active", proof: PROOF });
  await launchApp(phone);
  expect(phone.listSentProofs()).toEqual([]);
});

test("sends the store account's subscription instead of buying a second", async () => {
  const { phone, queue } = await setUp();
  phone.billing.getEntitlement.mockResolvedValue({ status: "active", proof: "earlier-proof" });
  await queue.purchase("eight_way");
  expect(phone.billing.purchase).not.toHaveBeenCalled();
  expect(phone.listSentProofs()).toEqual([{ proof: "earlier-proof" }]);
});

test("takes no payment that it could not keep track of", async () => {
  const { phone, queue } = await setUp();
  phone.storage.capacityBytes = 0;
  await expect(queue.purchase("four_way")).rejects.toMatchObject({ name: "StorageError" });
  expect(phone.billing.purchase).not.toHaveBeenCalled();
});

test("is not undone by an entitlement request that began before it", async () => {
  const { phone, queue, entitlementStore, hasAccess } = await setUp();
  const delayAnswer = () => new Promise((resolve) => setTimeout(resolve, 1000, FREE_ENTITLEMENT));
  phone.api.setHandler("GET /entitlement", delayAnswer);
  void entitlementStore.refresh();
  await jest.advanceTimersByTimeAsync(0);
  await queue.purchase("four_way");
  await jest.advanceTimersByTimeAsync(1000);
  expect(hasAccess()).toBe(true);
});
