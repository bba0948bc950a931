import { screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { createPreferencesStore } from "../../../services/createPreferencesStore";
import { createTestPhone } from "../../../testing/createTestPhone";
import { renderScreen } from "../../../testing/renderScreen";
import { launchWithPool } from "../testing/launchWithPool";
import { pressControl } from "../testing/pressControl";
import { PoolScreen } from "./PoolScreen";

const renderPool = async () => renderScreen(<PoolScreen />, (await launchWithPool()).scope);
const listTileLabels = () =>
  screen.getAllByLabelText(/^(Random|Block) \w+, /).map(({ props }) => props.accessibilityLabel);

test("a tile opens its formation", async () => {
  await renderPool();
  await pressControl("Block 6, Stardian");
  expect(router.push).toHaveBeenCalledWith("/formation/4way/6");
});

test("a class hides the formations that it does not draw", async () => {
  await renderPool();
  await pressControl("4-way class: All classes");
  await pressControl("Rookie", "radio");
  expect(listTileLabels()).toEqual(["Random A, Unipod", "Random M, Star"]);
});

test("Mirror saves the setting that every diagram follows", async () => {
  const { scope } = await launchWithPool();
  await renderScreen(<PoolScreen />, scope);
  await pressControl("Mirror diagrams", "switch");
  expect(scope.getService(createPreferencesStore).getState().value.isMirrored).toBe(true);
});

test("the toggle shows the other discipline's pool", async () => {
  await renderPool();
  await pressControl("8-way", "radio");
  expect(listTileLabels()).toEqual(["Random A, Caterpillar"]);
});

test("a first launch without a connection says that the pool did not load", async () => {
  const phone = createTestPhone();
  phone.setNetwork("offline");
  await renderScreen(<PoolScreen />, await phone.launchSignedIn());
  expect(screen.getByText("Couldn't load the dive pool")).toBeOnTheScreen();
});
