import { act, fireEvent, screen } from "@testing-library/react-native";
import { createTestPhone, createTestSession } from "../../../testing/createTestPhone";
import { renderScreen } from "../../../testing/renderScreen";
import { FREE_ENTITLEMENT, serveEntitlement } from "../../../testing/serveCatalogue";
import { createQuestionOutbox } from "../../ask/createQuestionOutbox";
import { QUESTION_MESSAGE } from "../../ask/testing/createAskPhone";
import { AccountScreen } from "./AccountScreen";

async function openAccount() {
  const phone = createTestPhone();
  const scope = await phone.launchSignedIn();
  await renderScreen(<AccountScreen />, scope);
  return { phone, scope, getSessionStatus: () => scope.sessionManager.store.getState().status };
}

/** Presses the last match, which is the dialog's when one is open. */
async function pressControl(role: "button" | "radio", name: string | RegExp) {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1)!);
  await act(() => jest.advanceTimersByTimeAsync(0));
}

test("shows the signed-in address", async () => {
  await openAccount();

  expect(screen.getByText("user-1@example.com")).toBeOnTheScreen();
});

test("the chosen theme lasts through a restart", async () => {
  const { phone } = await openAccount();

  await pressControl("radio", "Dark");

  expect(await (await phone.launch()).themeStore.load()).toBe("dark");
});

test("a theme that cannot be saved is reported and not applied", async () => {
  const { phone } = await openAccount();
  phone.storage.capacityBytes = 0;

  await pressControl("radio", "Dark");

  expect(screen.getByText(/Couldn't save to this phone/)).toBeOnTheScreen();
  expect(screen.getByRole("radio", { name: "System" })).toBeChecked();
});

test("signs out only after confirmation", async () => {
  const { getSessionStatus } = await openAccount();
  await pressControl("button", "Sign out");
  expect(getSessionStatus()).toBe("signed_in");

  await pressControl("button", "Sign out");

  expect(getSessionStatus()).toBe("signed_out");
});

test("signing out warns of a question that is still queued", async () => {
  const { scope } = await openAccount();
  await act(() => scope.getService(createQuestionOutbox).queueMessage(QUESTION_MESSAGE));

  await pressControl("button", "Sign out");

  expect(screen.getByText("1 message to the coaches won't be sent until you sign back in.")).toBeOnTheScreen();
});

test("a failed sign-out is shown in the dialog", async () => {
  const { phone, getSessionStatus } = await openAccount();
  jest.spyOn(phone.adapters.tokenStore, "deleteSession").mockRejectedValue(new Error("Keychain is unavailable"));

  await pressControl("button", "Sign out");
  await pressControl("button", "Sign out");

  expect(screen.getByText(/Couldn't sign you out/)).toBeOnTheScreen();
  expect(getSessionStatus()).toBe("signed_in");
});

test("saves a display name on the server and in the session", async () => {
  const { phone } = await openAccount();
  phone.api.setHandler("PATCH /me", ({ body }) => ({ ...createTestSession().user, ...(body as object) }));
  await pressControl("button", /^Display name/);

  fireEvent.changeText(screen.getByLabelText("Display name"), " Sam ");
  await pressControl("button", "Save");

  expect(screen.getByRole("button", { name: "Display name, Sam" })).toBeOnTheScreen();
  expect((await phone.adapters.tokenStore.readSession())?.user.displayName).toBe("Sam");
});

test("keeps a typed display name when the save fails", async () => {
  await openAccount();
  await pressControl("button", /^Display name/);

  fireEvent.changeText(screen.getByLabelText("Display name"), "Sam");
  await pressControl("button", "Save");

  expect(await screen.findByText(/Can't reach OnLevel/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue("Sam")).toBeOnTheScreen();
});

test("opens the store's subscription page", async () => {
  const { phone } = await openAccount();

  await pressControl("button", "Manage subscription");

  expect(phone.adapters.openSubscriptionSettings).toHaveBeenCalled();
});

test("says that the subscription continues before it deletes anything", async () => {
  const { phone } = await openAccount();

  await pressControl("button", "Delete account");

  expect(screen.getByText(/does not cancel your subscription/)).toBeOnTheScreen();
  expect(phone.api.requests.map(({ method }) => method)).not.toContain("DELETE");
});

test("the warning before deletion opens the store's subscription page", async () => {
  const { phone } = await openAccount();
  await pressControl("button", "Delete account");

  await pressControl("button", "Manage subscription");

  expect(phone.adapters.openSubscriptionSettings).toHaveBeenCalled();
});

test("a subscription that could not be checked is checked again on request", async () => {
  const { phone } = await openAccount();
  serveEntitlement(phone.api, FREE_ENTITLEMENT);

  await pressControl("button", "Check again");

  expect(screen.getByText("Free account")).toBeOnTheScreen();
});
