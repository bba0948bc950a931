import { act, screen } from "@testing-library/react-native";
import { impactAsync } from "expo-haptics";
import { useKeepAwake } from "expo-keep-awake";
import { router } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { AppState, Vibration } from "react-native";
import { createTestPhone } from "../../../../testing/createTestPhone";
import { renderScreen } from "../../../../testing/renderScreen";
import { createUnsavedSessionsStore } from "../../services/createUnsavedSessionsStore";
import { advanceTime, landFinger, pressButton } from "../../testing/timerSteps";
import { TimerRunScreen } from "./TimerRunScreen";

jest.mock("expo-keep-awake", () => ({ useKeepAwake: jest.fn() }));
jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  impactAsync: jest.fn(async () => undefined),
  notificationAsync: jest.fn(async () => undefined),
}));

const TAP_AREA = "Log the exit or a point";
/** The touch clock counts from boot, unlike the fake `performance.now()`. */
const EXIT_TIMESTAMP = 987_654.25;

const tapAt = (tapMs: number, heldFingerCount = 0) => landFinger(TAP_AREA, EXIT_TIMESTAMP + tapMs, heldFingerCount);

/** Renders the timer with no pool cached and taps the exit. Returns a function that reads the run's session. */
async function startRun(phone = createTestPhone()) {
  const scope = await phone.launchSignedIn();
  await renderScreen(<TimerRunScreen parameters={{ codes: "A-13", countingMode: "formation" }} />, scope);
  tapAt(0);
  return () => scope.getService(createUnsavedSessionsStore).getState().sessions[0];
}

test("shows the point count and the formation that the next tap logs", async () => {
  await startRun();
  tapAt(2000);
  expect(screen.getByText("1")).toBeOnTheScreen();
  expect(screen.getByText("13")).toBeOnTheScreen();
});

test("the clock renders without rendering the tap area", async () => {
  await startRun();
  const touchHandler = screen.getByLabelText(TAP_AREA).props.onResponderStart;

  await advanceTime(4700);

  expect(screen.getByText("4.70")).toBeOnTheScreen();
  expect(screen.getByLabelText(TAP_AREA).props.onResponderStart).toBe(touchHandler);
});

test("taps delivered after the clock has expired count by their timestamps, the limit included", async () => {
  const getSession = await startRun();
  await advanceTime(36_500);

  [34_990, 35_000, 35_001].forEach((tapMs) => tapAt(tapMs));

  expect(getSession()).toMatchObject({ taps: [34_990, 35_000], isInterrupted: false });
});

test("a second finger that lands 150 ms after the first, before it lifts, is a second point", async () => {
  const getSession = await startRun();
  tapAt(2000);
  tapAt(2150, 1);
  expect(getSession()?.taps).toEqual([2000, 2150]);
});

test("logs 66 points in 35 s, with a haptic for each and for the exit", async () => {
  const getSession = await startRun();
  for (let index = 1; index <= 66; index++) tapAt(index * 530);
  expect(getSession()?.taps).toHaveLength(66);
  expect(impactAsync).toHaveBeenCalledTimes(67);
});

test("vibrates once and shows TIME at the working time", async () => {
  const vibrate = jest.spyOn(Vibration, "vibrate").mockImplementation(() => undefined);
  await startRun();

  await advanceTime(35_000);
  tapAt(35_400);

  expect(screen.getByText("TIME")).toBeOnTheScreen();
  expect(vibrate).toHaveBeenCalledTimes(1);
});

test("offers no button for a second after time ends", async () => {
  await startRun();
  await advanceTime(2000);
  tapAt(2000);

  await advanceTime(33_000);
  await advanceTime(999);
  expect(screen.queryByLabelText(/Finish|See result|Close/)).toBeNull();

  await advanceTime(1);
  expect(screen.getByLabelText("See result")).toBeOnTheScreen();
});

test("the back gesture does nothing for a second after time ends", async () => {
  await startRun();
  await advanceTime(35_000);
  expect(jest.mocked(usePreventRemove).mock.lastCall?.[0]).toBe(true);

  await advanceTime(1000);
  expect(jest.mocked(usePreventRemove).mock.lastCall?.[0]).toBe(false);
});

test("time is called 35 s after the exit even if the exit tap was delivered 2 s late", async () => {
  await startRun();
  await advanceTime(1000);
  tapAt(3000);

  await advanceTime(31_999);
  expect(screen.queryByText("TIME")).toBeNull();

  await advanceTime(1);
  expect(screen.getByText("TIME")).toBeOnTheScreen();
});

test("Finish logs nothing and opens the result", async () => {
  const getSession = await startRun();
  tapAt(2000);

  await pressButton("Finish");

  expect(getSession()).toMatchObject({ taps: [2000], isInterrupted: false });
  expect(router.replace).toHaveBeenCalledWith(`/timer/result/${getSession()?.id}`);
});

test("Finish without a point goes back and keeps no result", async () => {
  const getSession = await startRun();
  await pressButton("Finish");
  expect(router.back).toHaveBeenCalled();
  expect(getSession()).toBeUndefined();
});

test("leaving the app interrupts the run and keeps its taps", async () => {
  const getSession = await startRun();
  tapAt(2000);

  act(() => jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener("background")));
  tapAt(3000);

  expect(getSession()).toMatchObject({ taps: [2000], isInterrupted: true });
});

test("the taps of a run outlast the process", async () => {
  const phone = createTestPhone();
  await startRun(phone);
  tapAt(2000);
  await advanceTime(0);

  const store = (await phone.launchSignedIn()).getService(createUnsavedSessionsStore);
  await advanceTime(0);

  expect(store.getState().sessions).toMatchObject([{ taps: [2000], isInterrupted: true }]);
});

test("a full phone still times a dive", async () => {
  const phone = createTestPhone();
  const getSession = await startRun(phone);
  phone.storage.capacityBytes = 0;

  tapAt(2000);
  await advanceTime(0);

  expect(getSession()?.taps).toEqual([2000]);
});

test("keeps the screen awake", async () => {
  await startRun();
  expect(useKeepAwake).toHaveBeenCalled();
});
