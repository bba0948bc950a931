import type { Page } from "@playwright/test";
import { PAID_VIDEO_ID } from "./support/downloadsPage";
import { expect, test } from "./support/fixtures";
import { getItemRows } from "./support/libraryPage";
import { applyStoreAction, buyPlan, confirmAccountDeletion, getBuyButton, subscribe } from "./support/paywallPage";

const PAYWALL_PATH = `/paywall?itemId=${PAID_VIDEO_ID}`;
const ITEM_URL = new RegExp(`/item/${PAID_VIDEO_ID}$`);

const getLockedRows = (page: Page) => page.getByRole("button", { name: /, Locked$/ });
const getActiveBadge = (page: Page) => page.getByText("Active", { exact: true });

async function selectDiscipline(page: Page, name: "4-way" | "8-way") {
  const option = page.getByRole("radio", { name, exact: true });
  await option.click();
  await expect(option).toBeChecked();
}

test("Acceptance check 3: buying the 4-way plan removes the locks from 4-way and 8-way items", async ({
  page,
  signIn,
}) => {
  // Tall enough to render every row.
  await page.setViewportSize({ width: 390, height: 12_000 });
  await signIn({ path: "/library" });
  for (const discipline of ["8-way", "4-way"] as const) {
    await selectDiscipline(page, discipline);
    await expect(getLockedRows(page).first()).toBeVisible();
  }

  await getLockedRows(page).first().click();
  await expect(getBuyButton(page)).toHaveText("Buy 4-way plan · $49.99");
  const itemId = new URL(page.url()).searchParams.get("itemId") ?? "";
  await buyPlan(page);
  await expect(page).toHaveURL(`/item/${encodeURIComponent(itemId)}`);
  await page.goBack();

  for (const discipline of ["8-way", "4-way"] as const) {
    await selectDiscipline(page, discipline);
    await expect(getItemRows(page).first()).toBeVisible();
    await expect(getLockedRows(page)).toHaveCount(0);
  }
});

for (const [choice, expectedText] of [
  ["Cancel", "Purchase cancelled"],
  ["Decline", "The store declined the payment"],
  ["Fail", "The store didn't answer"],
] as const) {
  test(`${choice} in the store leaves the user on the Paywall`, async ({ page, signIn }) => {
    await signIn({ path: PAYWALL_PATH });
    await buyPlan(page, choice);
    await expect(page.getByText(expectedText)).toBeVisible();
    await expect(getBuyButton(page)).toBeEnabled();
  });
}

test("a pending payment unlocks once the store approves it, after a restart", async ({ page, signIn }) => {
  await signIn({ path: PAYWALL_PATH });
  await buyPlan(page, "Leave pending");
  await expect(page.getByText("Your payment is pending")).toBeVisible();
  await expect(getBuyButton(page)).toHaveCount(0);

  await applyStoreAction(page, "Approve");

  await expect(getActiveBadge(page)).toBeVisible();
});

test("offline, nothing can be bought until the connection returns", async ({ page, signIn, setNetwork }) => {
  await signIn({ path: PAYWALL_PATH });
  await setNetwork("offline");
  await expect(page.getByText("You need a connection to buy")).toBeVisible();
  await expect(getBuyButton(page)).toHaveCount(0);

  await setNetwork("wifi");
  await buyPlan(page);

  await expect(page).toHaveURL(ITEM_URL);
});

test("a paid purchase that misses the server is sent at the next launch", async ({ page, signIn, api }) => {
  await signIn({ path: PAYWALL_PATH });
  await api.addFault({ pathPrefix: "/purchases", kind: "drop" });
  await buyPlan(page);
  await expect(page.getByText("Your purchase is saved on this phone")).toBeVisible();

  await page.goto("/metadata.json");
  await api.clearFaults();
  await page.goto("/account");

  await expect(getActiveBadge(page)).toBeVisible();
});

test("expiry, renewal and refund in the store each reach Account", async ({ page, signIn }) => {
  await signIn({ path: "/paywall" });
  await subscribe(page);

  await applyStoreAction(page, "Expire");
  await expect(page.getByText("Expired", { exact: true })).toBeVisible();
  await applyStoreAction(page, "Renew");
  await expect(getActiveBadge(page)).toBeVisible();
  await applyStoreAction(page, "Refund");
  await expect(page.getByText("Free account")).toBeVisible();
});

test("a second user can neither restore nor duplicate the first user's purchase", async ({ page, signIn }) => {
  await signIn({ path: "/paywall" });
  await subscribe(page);
  const refusal = page.getByText("This purchase belongs to another OnLevel account");

  await signIn({ path: PAYWALL_PATH });
  await page.getByRole("button", { name: "Restore purchases" }).click();
  await expect(refusal).toBeVisible();

  await page.reload();
  await getBuyButton(page).click();
  await expect(refusal).toBeVisible();
});

test("a later account restores the purchase of a deleted one", async ({ page, signIn }) => {
  await signIn({ path: "/paywall" });
  await subscribe(page);
  await page.goto("/account");
  await confirmAccountDeletion(page);
  await expect(page.getByText("Your account has been deleted.")).toBeVisible();

  await signIn({ path: PAYWALL_PATH });
  await page.getByRole("button", { name: "Restore purchases" }).click();

  await expect(page).toHaveURL(ITEM_URL);
});
