import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { createUnavailableBilling } from "../../../adapters/createUnavailableBilling";
import { OFFLINE_GRACE_MS } from "../../../core/entitlement/hasSubscriberAccess";
import { createErrorResponse } from "../../../testing/createFakeApi";
import { createTestVideo } from "../../../testing/createTestItem";
import { TEST_START_TIME } from "../../../testing/createTestPhone";
import { renderScreen } from "../../../testing/renderScreen";
import {
  ACTIVE_ENTITLEMENT,
  FREE_ENTITLEMENT,
  serveCatalogue,
  serveEntitlement,
} from "../../../testing/serveCatalogue";
import { createEntitlementStore } from "../createEntitlementStore";
import { createBillingPhone, PROOF } from "../testing/createBillingPhone";
import { PaywallScreen } from "./PaywallScreen";

const VIDEO = createTestVideo({ id: "video-1", discipline: "4way", free: false });
const flushUpdates = () => act(() => jest.advanceTimersByTimeAsync(10));
const queryBuyButton = () => screen.queryByRole("button", { name: /^Buy/ });

async function openPaywall(phone = createBillingPhone(), itemId: string | null = VIDEO.id) {
  serveCatalogue(phone.api, { items: [VIDEO] });
  await renderScreen(<PaywallScreen itemId={itemId ?? undefined} />, await phone.launchSignedIn());
  await flushUpdates();
  return phone;
}

async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole("button", { name }));
  await flushUpdates();
}

test("buys the chosen plan at the store's price and returns to the item", async () => {
  const { billing } = await openPaywall();
  fireEvent.press(screen.getByRole("radio", { name: "8-way plan, 44,99 € a year" }));
  await pressButton("Buy 8-way plan · 44,99 €");
  expect(billing.purchase).toHaveBeenCalledWith("eight_way");
  expect(router.replace).toHaveBeenCalledWith("/item/video-1");
});

test.each([
  ["cancelled", /Purchase cancelled/],
  ["refused", /declined the payment/],
] as const)("stays open and offers Buy again after a %s purchase", async (status, expectedText) => {
  const { billing } = await openPaywall();
  billing.purchase.mockResolvedValue({ status });
  await pressButton(/^Buy/);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(queryBuyButton()).toBeEnabled();
  expect(router.replace).not.toHaveBeenCalled();
});

test("offers no second purchase while a paid one is unsent", async () => {
  (await openPaywall()).disconnectDuringPayment();
  await pressButton(/^Buy/);
  expect(screen.getByText(/Your purchase is saved/)).toBeOnTheScreen();
  expect(queryBuyButton()).toBeNull();
});

test("offers a 4-way subscriber no 8-way plan", async () => {
  const phone = createBillingPhone();
  serveEntitlement(phone.api, ACTIVE_ENTITLEMENT);
  await openPaywall(phone, null);
  expect(screen.getByText("Your plan covers 4-way and 8-way.")).toBeOnTheScreen();
  expect(queryBuyButton()).toBeNull();
});

test("sells nothing to a user who has just subscribed on another phone", async () => {
  const { api, billing } = await openPaywall();
  serveEntitlement(api, ACTIVE_ENTITLEMENT);
  await pressButton(/^Buy/);
  expect(billing.purchase).not.toHaveBeenCalled();
});

test("takes no payment when the server does not answer", async () => {
  const { api, billing } = await openPaywall();
  api.setHandler("GET /entitlement", () => Promise.reject(new Error("fetch failed")));
  await pressButton(/^Buy/);
  expect(screen.getByText(/You need a connection/)).toBeOnTheScreen();
  expect(billing.purchase).not.toHaveBeenCalled();
});

test("takes no payment when the server cannot say whether the user has a plan", async () => {
  const { api, billing } = await openPaywall();
  api.setHandler("GET /entitlement", () => createErrorResponse(500, "internal_error"));
  await pressButton(/^Buy/);
  expect(screen.getByText(/Something went wrong/)).toBeOnTheScreen();
  expect(billing.purchase).not.toHaveBeenCalled();
});

test("says so when a recorded purchase gives no access", async () => {
  const { api } = await openPaywall();
  api.setHandler("POST /purchases", () => FREE_ENTITLEMENT);
  await pressButton(/^Buy/);
  expect(screen.getByText(/this plan isn't active/)).toBeOnTheScreen();
});

test("offers Buy again after the store fails", async () => {
  const { billing } = await openPaywall();
  billing.purchase.mockRejectedValue(new Error("The store is unavailable"));
  await pressButton(/^Buy/);
  expect(screen.getByText(/The store didn't answer/)).toBeOnTheScreen();
  expect(queryBuyButton()).toBeEnabled();
});

test("asks a subscriber whose offline days are over to connect, not to buy", async () => {
  const phone = createBillingPhone();
  serveEntitlement(phone.api, ACTIVE_ENTITLEMENT);
  await (await phone.launchSignedIn()).getService(createEntitlementStore).refresh();
  phone.setNetwork("offline");
  phone.advanceClock(Date.parse(ACTIVE_ENTITLEMENT.expiresAt!) - Date.parse(TEST_START_TIME) + OFFLINE_GRACE_MS);
  await openPaywall(phone);
  expect(screen.getByText(/Your plan was due to renew/)).toBeOnTheScreen();
  expect(queryBuyButton()).toBeNull();
});

test("says that buying is unavailable in the release build", async () => {
  const phone = createBillingPhone();
  phone.adapters.billing = createUnavailableBilling();
  await openPaywall(phone);
  expect(screen.getByText(/Buying in the app is unavailable/)).toBeOnTheScreen();
  expect(screen.queryByRole("radio")).toBeNull();
  expect(queryBuyButton()).toBeNull();
});

test("leads to the coaches when buying is unavailable", async () => {
  const phone = createBillingPhone();
  phone.adapters.billing = createUnavailableBilling();
  await openPaywall(phone);
  await pressButton("Ask the coaches");
  expect(router.push).toHaveBeenCalledWith("/ask/new");
});

test("selects the plan that has expired", async () => {
  const phone = createBillingPhone();
  serveEntitlement(phone.api, { ...ACTIVE_ENTITLEMENT, plan: "eight_way", active: false });
  await openPaywall(phone);
  expect(screen.getByRole("radio", { name: /^8-way plan/ })).toBeChecked();
});

test("loads the prices on Retry after a failure", async () => {
  const phone = createBillingPhone();
  phone.billing.getPlans.mockRejectedValueOnce(new Error("The store is unavailable"));
  await openPaywall(phone);
  await pressButton("Retry");
  expect(screen.getByText("39,99 € a year")).toBeOnTheScreen();
});

test("says when there is nothing to restore", async () => {
  await openPaywall();
  await pressButton("Restore purchases");
  expect(screen.getByText(/no active OnLevel subscription/)).toBeOnTheScreen();
});

test("restores a purchase although an earlier proof is refused", async () => {
  const { api, billing } = await openPaywall();
  billing.restore.mockResolvedValue(["foreign-proof", PROOF]);
  api.setHandler("POST /purchases", ({ body }) =>
    JSON.stringify(body).includes(PROOF)
      ? ACTIVE_ENTITLEMENT
      : createErrorResponse(409, "purchase_owned_by_another_user"),
  );
  await pressButton("Restore purchases");
  expect(router.replace).toHaveBeenCalledWith("/item/video-1");
});
