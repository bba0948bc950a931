import { act } from "@testing-library/react-native";
import { createErrorResponse } from "../../testing/createFakeApi";
import { createTestItem } from "../../testing/createTestItem";
import { createTestPhone, createTestSession, type TestPhone } from "../../testing/createTestPhone";
import { renderScreen } from "../../testing/renderScreen";
import { serveCatalogue } from "../../testing/serveCatalogue";
import { createCatalogueStore } from "./createCatalogueStore";
import { useCatalogue } from "./hooks/useCatalogue";

const ITEM = createTestItem();

async function launchStore(phone: TestPhone, userId?: string) {
  const store = (await phone.launchSignedIn(createTestSession(userId))).getService(createCatalogueStore);
  await jest.advanceTimersByTimeAsync(0);
  return store;
}

async function createSyncedPhone() {
  const phone = createTestPhone();
  serveCatalogue(phone.api, { items: [ITEM], cursor: "saved" });
  await launchStore(phone);
  return phone;
}

function getLastCursor(phone: TestPhone) {
  return phone.api.requests.findLast(({ path }) => path === "/catalogue")?.query.get("since");
}

test("shows the saved catalogue a year later while the server never answers", async () => {
  const phone = await createSyncedPhone();
  phone.advanceClock(365 * 24 * 60 * 60 * 1000);
  phone.api.setHandler("GET /catalogue", () => new Promise(() => undefined));

  expect((await launchStore(phone)).getState()).toMatchObject({ items: [ITEM], hasData: true, error: null });
});

test("continues from the saved cursor after a restart", async () => {
  const phone = await createSyncedPhone();
  await launchStore(phone);
  expect(getLastCursor(phone)).toBe("saved");
});

test("asks for everything when a saved part is gone", async () => {
  const phone = await createSyncedPhone();
  phone.storage.values.delete("user/user-1/cache/catalogue/formations");
  await launchStore(phone);
  expect(getLastCursor(phone)).toBeNull();
});

test("keeps the saved catalogue when a sync fails", async () => {
  const phone = await createSyncedPhone();
  phone.api.setHandler("GET /catalogue", () => createErrorResponse(500, "internal_error"));
  expect((await launchStore(phone)).getState()).toMatchObject({ items: [ITEM], error: { code: "internal_error" } });
});

test("shows the server's catalogue when storage is full", async () => {
  const phone = createTestPhone();
  phone.storage.capacityBytes = 200;
  serveCatalogue(phone.api, { items: [ITEM] });
  expect((await launchStore(phone)).getState()).toMatchObject({ items: [ITEM], error: null });
});

test("applies a withdrawal on reconnect", async () => {
  const phone = await createSyncedPhone();
  phone.setNetwork("offline");
  const store = await launchStore(phone);
  serveCatalogue(phone.api, { isComplete: false, deletedItemIds: [ITEM.id], cursor: "next" });

  phone.setNetwork("wifi");
  await jest.advanceTimersByTimeAsync(0);

  expect(store.getState()).toMatchObject({ items: [], error: null });
});

test("does not show one user's catalogue to the next", async () => {
  const phone = await createSyncedPhone();
  phone.setNetwork("offline");
  expect((await launchStore(phone, "user-2")).getState()).toMatchObject({ items: [], hasData: false });
});

test("renders nothing again for a sync with nothing changed", async () => {
  const phone = await createSyncedPhone();
  serveCatalogue(phone.api, { isComplete: false, cursor: "saved" });
  const scope = await phone.launchSignedIn();
  const onRender = jest.fn();
  function CatalogueReader() {
    onRender(useCatalogue());
    return null;
  }
  await renderScreen(<CatalogueReader />, scope);
  onRender.mockClear();

  await act(() => scope.getService(createCatalogueStore).refresh());

  expect(onRender).not.toHaveBeenCalled();
});
