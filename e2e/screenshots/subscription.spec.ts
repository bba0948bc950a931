import { addDays } from "date-fns/addDays";
import { captureScreen } from "../support/captureScreen";
import { PAID_VIDEO_ID } from "../support/downloadsPage";
import { expect, test } from "../support/fixtures";
import { buyPlan, getBuyButton, subscribe } from "../support/paywallPage";

const PAYWALL_PATH = `/paywall?itemId=${PAID_VIDEO_ID}`;

test("offers and attempts", async ({ page, signIn, setNetwork }) => {
  await signIn({ path: PAYWALL_PATH });
  await expect(page.getByText("For subscribers")).toBeVisible();
  await expect(getBuyButton(page)).toBeEnabled();
  await captureScreen(page, "paywall-offers");

  await getBuyButton(page).click();
  await expect(page.getByText("Fake store")).toBeVisible();
  await captureScreen(page, "fake-store-payment");
  await page.getByRole("button", { name: /^Cancel,/ }).click();
  await expect(page.getByText("Purchase cancelled")).toBeVisible();
  await captureScreen(page, "paywall-cancelled");

  await buyPlan(page, "Decline");
  await expect(page.getByText("declined the payment")).toBeVisible();
  await captureScreen(page, "paywall-refused");

  await buyPlan(page, "Fail");
  await expect(page.getByText("The store didn't answer")).toBeVisible();
  await captureScreen(page, "paywall-store-failed");

  await page.getByRole("button", { name: "Restore purchases" }).click();
  await expect(page.getByText("no active OnLevel subscription")).toBeVisible();
  await captureScreen(page, "paywall-nothing-to-restore");

  await setNetwork("offline");
  await captureScreen(page, "paywall-offline");
  await setNetwork("wifi");

  await buyPlan(page, "Leave pending");
  await expect(page.getByText("payment is pending")).toBeVisible();
  await captureScreen(page, "paywall-pending");
});

test("prices", async ({ page, signIn, api }) => {
  await api.addFault({ pathPrefix: "/fake-store", kind: "hang" });
  await signIn({ path: "/paywall" });
  await expect(getBuyButton(page)).toBeDisabled();
  await captureScreen(page, "paywall-loading");
  await expect(page.getByText("Couldn't get the prices")).toBeVisible();
  await captureScreen(page, "paywall-prices-failed");
});

test("the release build's Paywall", async ({ page, signIn }) => {
  await page.route("**/fake-store/offers", (route) => route.fulfill({ json: { offers: [] } }));
  await signIn({ path: PAYWALL_PATH });
  await expect(page.getByText("Buying in the app is unavailable")).toBeVisible();
  await captureScreen(page, "paywall-unavailable");
});

test("a subscriber whose offline days are over", async ({ page, signIn, setNetwork }) => {
  await signIn({ path: "/paywall", plan: "eight_way", days: 1 });
  await expect(page.getByText("The library is yours")).toBeVisible();
  await setNetwork("offline");
  await page.clock.setSystemTime(addDays(Date.now(), 5));
  await page.reload();
  await expect(page.getByText("Your plan was due to renew")).toBeVisible();
  await captureScreen(page, "paywall-unconfirmed");
});

test("an unsent purchase", async ({ page, signIn, api }) => {
  await signIn({ path: PAYWALL_PATH });
  await api.addFault({ pathPrefix: "/purchases", kind: "drop" });
  await buyPlan(page);
  await expect(page.getByText("Your purchase is saved")).toBeVisible();
  await captureScreen(page, "paywall-unsent");
});

test("a subscriber, and another user's restore", async ({ page, signIn }) => {
  await signIn({ path: "/paywall" });
  await subscribe(page);
  await captureScreen(page, "paywall-subscribed");
  await page.getByRole("button", { name: "Manage subscription" }).click();
  await expect(page.getByText("Fake store")).toBeVisible();
  await captureScreen(page, "fake-store-subscriptions");

  await signIn({ path: "/paywall" });
  await page.getByRole("button", { name: "Restore purchases" }).click();
  await expect(page.getByText("belongs to another")).toBeVisible();
  await captureScreen(page, "paywall-restore-refused");
});
