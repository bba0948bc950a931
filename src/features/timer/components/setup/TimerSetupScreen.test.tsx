import { fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { createTestPhone } from "../../../../testing/createTestPhone";
import { renderScreen } from "../../../../testing/renderScreen";
import type { TimerParameters } from "../../core/timerParameters";
import { pressButton } from "../../testing/timerSteps";
import { TimerSetupScreen } from "./TimerSetupScreen";

const ROUND = { discipline: "4way", codes: "A-13-K", title: "Round 3" };

async function renderSetup(parameters: TimerParameters = {}, phone = createTestPhone()) {
  await renderScreen(<TimerSetupScreen parameters={parameters} />, await phone.launchSignedIn());
}

async function expectStartWith(parameters: TimerParameters) {
  await pressButton("Start timer");
  expect(router.push).toHaveBeenLastCalledWith({ pathname: "/timer/run", params: expect.objectContaining(parameters) });
}

test("defaults to 35 s, one tap per formation and no sequence", async () => {
  await renderSetup();
  await expectStartWith({ discipline: "4way", workingTimeSec: "35", countingMode: "formation", codes: "" });
});

test("8-way has 50 s", async () => {
  await renderSetup();
  await pressButton("8-way");
  await expectStartWith({ discipline: "8way", workingTimeSec: "50" });
});

test("the keypad enters the sequence", async () => {
  await renderSetup();
  for (const key of ["Random A", "Block 12", "Delete last formation", "Block 13"]) await pressButton(key);
  await expectStartWith({ codes: "A-13" });
});

test("an unknown code is named and blocks the start", async () => {
  await renderSetup();
  fireEvent.changeText(screen.getByLabelText("Sequence"), "A 23");
  expect(screen.getByText(/“23” is not a formation/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Start timer")).toBeDisabled();
});

test.each(["", "4", "301", "12.5"])("a custom working time of %p blocks the start", async (text) => {
  await renderSetup();
  await pressButton("Custom");
  fireEvent.changeText(screen.getByLabelText("Seconds"), text);
  expect(screen.getByLabelText("Start timer")).toBeDisabled();
});

test("takes a custom working time", async () => {
  await renderSetup();
  await pressButton("Custom");
  fireEvent.changeText(screen.getByLabelText("Seconds"), "120");
  await expectStartWith({ workingTimeSec: "120" });
});

test("a round of a draw starts in Judge mode", async () => {
  await renderSetup(ROUND);
  await expectStartWith({ ...ROUND, countingMode: "judge" });
});

test("a changed sequence loses the round's title", async () => {
  await renderSetup(ROUND);
  await pressButton("Random B");
  await expectStartWith({ codes: "A-13-K-B", title: "" });
});

test("the chosen counting mode and venue are remembered", async () => {
  const phone = createTestPhone();
  await renderSetup(ROUND, phone);
  await pressButton("Per formation");
  await pressButton("Tunnel");
  screen.unmount();

  await renderSetup(ROUND, phone);

  await expectStartWith({ countingMode: "formation", venue: "tunnel" });
});
