import { OFFLINE_GRACE_MS } from "../../core/entitlement/hasSubscriberAccess";
import { createErrorResponse } from "../../testing/createFakeApi";
import { createTestItem } from "../../testing/createTestItem";
import { createTestPhone, TEST_START_TIME, type TestPhone } from "../../testing/createTestPhone";
import { ACTIVE_ENTITLEMENT, FREE_ENTITLEMENT, serveCatalogue, serveEntitlement } from "../../testing/serveCatalogue";
import { createCatalogueStore } from "../catalogue/createCatalogueStore";
import { createEntitlementStore } from "./createEntitlementStore";

const MINUTE_MS = 60_000;
const TIME_TO_EXPIRY_MS = Date.parse(ACTIVE_ENTITLEMENT.expiresAt ?? "") - Date.parse(TEST_START_TIME);
const EXPIRED_ENTITLEMENT = { ...ACTIVE_ENTITLEMENT, active: false };

async function launchStore(phone: TestPhone) {
  const scope = await phone.launchSignedIn();
  const store = scope.getService(createEntitlementStore);
  await jest.advanceTimersByTimeAsync(0);
  return { scope, store };
}

async function setUp(entitlement = ACTIVE_ENTITLEMENT) {
  const phone = createTestPhone();
  serveCatalogue(phone.api);
  serveEntitlement(phone.api, entitlement);
  return { phone, ...(await launchStore(phone)) };
}

test("uses the saved answer while the server has not answered", async () => {
  const { phone } = await setUp();
  phone.api.setHandler("GET /entitlement", () => new Promise(() => undefined));
  expect((await launchStore(phone)).store.getState()).toMatchObject({ hasAccess: true, isLoading: false });
});

test("locks offline once expiry plus three days passes", async () => {
  const { phone } = await setUp();
  phone.setNetwork("offline");
  phone.advanceClock(TIME_TO_EXPIRY_MS + OFFLINE_GRACE_MS - MINUTE_MS);
  const { store } = await launchStore(phone);
  expect(store.getState().hasAccess).toBe(true);

  phone.advanceClock(2 * MINUTE_MS);
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(store.getState().hasAccess).toBe(false);
});

test("locks at once on returning to the foreground after the three days", async () => {
  const { phone, store } = await setUp();
  phone.setNetwork("offline");
  phone.advanceClock(TIME_TO_EXPIRY_MS + OFFLINE_GRACE_MS);
  phone.enterForeground();
  expect(store.getState().hasAccess).toBe(false);
});

test("asks the server when expiry passes online, and gives no extra days", async () => {
  const { phone, store } = await setUp();
  serveEntitlement(phone.api, EXPIRED_ENTITLEMENT);
  phone.advanceClock(TIME_TO_EXPIRY_MS);
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  expect(store.getState().hasAccess).toBe(false);
});

test("remembers a refusal through an offline restart", async () => {
  const { phone, store } = await setUp();
  serveEntitlement(phone.api, EXPIRED_ENTITLEMENT);
  await store.refresh();
  phone.setNetwork("offline");
  expect((await launchStore(phone)).store.getState().hasAccess).toBe(false);
});

test("keeps access when the server fails", async () => {
  const { phone, store } = await setUp();
  phone.api.setHandler("GET /entitlement", () => createErrorResponse(500, "internal_error"));
  await store.refresh();
  expect(store.getState().hasAccess).toBe(true);
});

test("unlocks on reconnect after a renewal", async () => {
  const { phone, store } = await setUp(EXPIRED_ENTITLEMENT);
  serveEntitlement(phone.api, ACTIVE_ENTITLEMENT);
  phone.setNetwork("cellular");
  await jest.advanceTimersByTimeAsync(0);
  expect(store.getState().hasAccess).toBe(true);
});

test("applies an answer that cannot be saved", async () => {
  const { phone, store } = await setUp(FREE_ENTITLEMENT);
  phone.storage.capacityBytes = 0;
  serveEntitlement(phone.api, ACTIVE_ENTITLEMENT);
  await store.refresh();
  expect(store.getState().hasAccess).toBe(true);
});

test("replaces an unreadable saved answer with the server's", async () => {
  const { phone } = await setUp();
  phone.storage.values.set("user/user-1/data/entitlement", "{");
  expect((await launchStore(phone)).store.getState().hasAccess).toBe(true);
});

test("syncs the catalogue when the subscription starts", async () => {
  const { phone, scope, store } = await setUp(FREE_ENTITLEMENT);
  const catalogueStore = scope.getService(createCatalogueStore);
  await catalogueStore.refresh();
  const paidItem = createTestItem({ free: false, body: "Paid text" });
  serveEntitlement(phone.api, ACTIVE_ENTITLEMENT);
  serveCatalogue(phone.api, { isComplete: false, items: [paidItem], cursor: "2" });

  await store.refresh();
  await jest.advanceTimersByTimeAsync(0);

  expect(catalogueStore.getState().items).toEqual([paidItem]);
});
