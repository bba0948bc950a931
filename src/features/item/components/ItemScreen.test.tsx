import { fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import type { ContentItem, Entitlement } from "../../../api/types";
import { createTestItem } from "../../../testing/createTestItem";
import { createTestPhone, type TestPhone } from "../../../testing/createTestPhone";
import { renderScreen } from "../../../testing/renderScreen";
import {
  ACTIVE_ENTITLEMENT,
  createCatalogueResponse,
  FREE_ENTITLEMENT,
  serveCatalogue,
  serveEntitlement,
} from "../../../testing/serveCatalogue";
import { createCatalogueStore } from "../../catalogue/createCatalogueStore";
import { ItemScreen } from "./ItemScreen";

const BODY = "Stay on level.";
const PAID_ITEM = createTestItem({ free: false });
const neverAnswer = () => new Promise(() => undefined);

/** A phone that has synced `items` during an earlier launch. */
async function createSyncedPhone(items: ContentItem[], entitlement: Entitlement = FREE_ENTITLEMENT) {
  const phone = createTestPhone();
  serveCatalogue(phone.api, { items });
  serveEntitlement(phone.api, entitlement);
  await (await phone.launchSignedIn()).getService(createCatalogueStore).refresh();
  return phone;
}

async function openItem(phone: TestPhone) {
  await renderScreen(<ItemScreen itemId="item-1" />, await phone.launchSignedIn());
}

test("opens from the cache while the server never answers", async () => {
  const phone = await createSyncedPhone([createTestItem({ body: BODY })]);
  phone.api.setHandler("GET /catalogue", neverAnswer);
  phone.api.setHandler("GET /entitlement", neverAnswer);

  await openItem(phone);

  expect(screen.getByText(BODY)).toBeOnTheScreen();
});

test("replaces a locked item with the paywall", async () => {
  await openItem(await createSyncedPhone([PAID_ITEM]));

  expect(router.replace).toHaveBeenCalledWith("/paywall?itemId=item-1");
});

test("waits for the entitlement before treating a paid item as locked", async () => {
  const phone = createTestPhone();
  serveCatalogue(phone.api, { items: [PAID_ITEM] });
  phone.api.setHandler("GET /entitlement", neverAnswer);

  await openItem(phone);

  expect(screen.getByLabelText("Loading")).toBeOnTheScreen();
  expect(router.replace).not.toHaveBeenCalled();
});

test("hides a cached body once the subscription has ended", async () => {
  const phone = await createSyncedPhone([{ ...PAID_ITEM, body: BODY }], ACTIVE_ENTITLEMENT);
  serveEntitlement(phone.api, FREE_ENTITLEMENT);

  await openItem(phone);

  expect(screen.queryByText(BODY)).toBeNull();
});

test("shows a withdrawn item as not found", async () => {
  const phone = await createSyncedPhone([createTestItem({ body: BODY })]);
  phone.api.setHandler("GET /catalogue", () =>
    createCatalogueResponse({ isComplete: false, deletedItemIds: ["item-1"], cursor: "2" }),
  );

  await openItem(phone);

  expect(await screen.findByText("This is no longer here")).toBeOnTheScreen();
});

test("offers Retry for an unknown item while offline", async () => {
  const phone = await createSyncedPhone([]);
  phone.setNetwork("offline");

  await openItem(phone);

  expect(screen.getByLabelText("Retry")).toBeOnTheScreen();
});

test("shows a skeleton while an unlocked item's body is syncing", async () => {
  const phone = await createSyncedPhone([PAID_ITEM], ACTIVE_ENTITLEMENT);
  phone.api.setHandler("GET /catalogue", neverAnswer);

  await openItem(phone);

  expect(screen.getByText(PAID_ITEM.title)).toBeOnTheScreen();
  expect(screen.getByLabelText("Loading")).toBeOnTheScreen();
});

test("loads a missing body on Retry", async () => {
  const phone = await createSyncedPhone([PAID_ITEM], ACTIVE_ENTITLEMENT);
  phone.api.setHandler("GET /catalogue", () => Promise.reject(new Error("fetch failed")));
  await openItem(phone);
  const retryButton = await screen.findByLabelText("Retry");
  serveCatalogue(phone.api, { items: [{ ...PAID_ITEM, body: BODY }], cursor: "2" });

  fireEvent.press(retryButton);

  expect(await screen.findByText(BODY)).toBeOnTheScreen();
});
