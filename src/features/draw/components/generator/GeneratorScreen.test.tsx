import { fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { createErrorResponse } from "../../../../testing/createFakeApi";
import { createDrawPhone, getSavedDraws, pressButton, renderDrawScreen } from "../../testing/renderDrawScreen";
import { GeneratorScreen } from "./GeneratorScreen";

test("saves a ten-round Open draw before opening it", async () => {
  const { scope } = await renderDrawScreen(<GeneratorScreen />);
  await pressButton("Generate");

  const [draw] = getSavedDraws(scope);
  expect(draw).toMatchObject({ discipline: "4way", classId: "open", rounds: { length: 10 } });
  expect(router.replace).toHaveBeenCalledWith(`/draws/${draw?.id}`);
});

test("puts the included block in every round when asked", async () => {
  const { scope } = await renderDrawScreen(<GeneratorScreen />);
  await pressButton(/^Include a block/);
  await pressButton("Block 13");
  fireEvent(screen.getByLabelText("Block 13 in every round"), "valueChange", true);
  await pressButton("Generate");

  expect(getSavedDraws(scope)[0]?.rounds.filter((codes) => codes.includes("13"))).toHaveLength(10);
});

test("disables Generate with the reason when the class has no block to open with", async () => {
  await renderDrawScreen(<GeneratorScreen />);
  fireEvent(screen.getByLabelText("First point must be a block"), "valueChange", true);
  await pressButton(/^Class/);
  fireEvent.press(screen.getByRole("radio", { name: "Rookie" }));

  expect(screen.getByRole("button", { name: "Generate" })).toBeDisabled();
  expect(screen.getByText(/the Rookie class has no blocks/)).toBeOnTheScreen();
});

test("stays on the form with a message when the draw cannot be saved", async () => {
  const { phone } = await renderDrawScreen(<GeneratorScreen />);
  phone.storage.capacityBytes = 0;
  await pressButton("Generate");

  expect(screen.getByText(/Couldn't save to this phone/)).toBeOnTheScreen();
  expect(router.replace).not.toHaveBeenCalled();
});

test("generates from the cached pool after a restart offline", async () => {
  const { phone } = await renderDrawScreen(<GeneratorScreen />);
  screen.unmount();
  phone.setNetwork("offline");
  const { scope } = await renderDrawScreen(<GeneratorScreen />, [], phone);
  await pressButton("Generate");

  expect(getSavedDraws(scope)).toHaveLength(1);
});

test("offers Retry when no pool is cached and the server fails", async () => {
  const phone = createDrawPhone();
  phone.api.setHandler("GET /catalogue", () => createErrorResponse(500, "internal_error"));
  await renderDrawScreen(<GeneratorScreen />, [], phone);

  expect(screen.getByText("Couldn't load the dive pool")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Retry" })).toBeOnTheScreen();
});
