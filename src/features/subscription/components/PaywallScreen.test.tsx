import { screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { createTestVideo } from "../../../testing/createTestItem";
import { createTestPhone } from "../../../testing/createTestPhone";
import { renderScreen } from "../../../testing/renderScreen";
import {
  ACTIVE_ENTITLEMENT,
  FREE_ENTITLEMENT,
  serveCatalogue,
  serveEntitlement,
} from "../../../testing/serveCatalogue";
import { createEntitlementStore } from "../createEntitlementStore";
import { PaywallScreen } from "./PaywallScreen";

const VIDEO = createTestVideo({ id: "blocks/6.mov", title: "6 · Stardian", free: false });

async function renderPaywall(itemId: string, entitlement = FREE_ENTITLEMENT) {
  const phone = createTestPhone();
  serveCatalogue(phone.api, { items: [VIDEO] });
  serveEntitlement(phone.api, entitlement);
  await renderScreen(<PaywallScreen itemId={itemId} />, await phone.launchSignedIn());
}

test("names the item that was tapped", async () => {
  await renderPaywall(VIDEO.id);
  expect(screen.getByText("6 · Stardian")).toBeOnTheScreen();
});

test("shows both plans even for an unknown item", async () => {
  await renderPaywall("withdrawn");
  expect(screen.getByText("4-way plan")).toBeOnTheScreen();
  expect(screen.getByText("8-way plan")).toBeOnTheScreen();
});

test("gives way to the item once it is unlocked", async () => {
  await renderPaywall(VIDEO.id, ACTIVE_ENTITLEMENT);
  expect(router.replace).toHaveBeenCalledWith("/item/blocks%2F6.mov");
});

test("stays open when the saved entitlement is active and the server's is not", async () => {
  const phone = createTestPhone();
  serveCatalogue(phone.api, { items: [VIDEO] });
  serveEntitlement(phone.api, ACTIVE_ENTITLEMENT);
  const scope = await phone.launchSignedIn();
  await scope.getService(createEntitlementStore).refresh();
  serveEntitlement(phone.api, FREE_ENTITLEMENT);

  await renderScreen(<PaywallScreen itemId={VIDEO.id} />, scope);

  expect(router.replace).not.toHaveBeenCalled();
});
