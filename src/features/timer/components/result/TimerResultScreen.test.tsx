import { fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { Modal } from "react-native";
import { createTestPhone } from "../../../../testing/createTestPhone";
import { getFakePlayer, setFakeVideoFile } from "../../../../testing/fakeExpoVideo";
import { renderScreen } from "../../../../testing/renderScreen";
import type { TimerSession } from "../../core/TimerSession";
import { createSavedSessionsStore } from "../../services/createSavedSessionsStore";
import { createUnsavedSessionsStore } from "../../services/createUnsavedSessionsStore";
import { createTestTimerSession } from "../../testing/createTestTimerSession";
import { advanceTime, pressButton } from "../../testing/timerSteps";
import { TimerResultScreen } from "./TimerResultScreen";

jest.mock("expo-video", () => jest.requireActual("../../../../testing/fakeExpoVideo"));

const CLIP = { kind: "phone", uri: "file:///cache/jump.mov", exitSec: 3 } as const;

/** Renders an unsaved result. Returns a function that lists the saved ones. */
async function renderResult(overrides: Partial<TimerSession> = {}, phone = createTestPhone()) {
  const scope = await phone.launchSignedIn();
  scope.getService(createUnsavedSessionsStore).putSession(createTestTimerSession(overrides));
  await renderScreen(<TimerResultScreen sessionId="session-1" />, scope);
  return () => scope.getService(createSavedSessionsStore).getState().sessions;
}

async function chooseRowAction(rowTitle: string, action: RegExp) {
  await pressButton(`Edit: ${rowTitle}`);
  await pressButton(action);
  screen.UNSAFE_getAllByType(Modal).forEach((modal) => fireEvent(modal, "dismiss"));
  await advanceTime(0);
}

const listRowLabels = () => screen.getAllByLabelText(/^Point \d/).map((row) => row.props.accessibilityLabel as string);
const isLeavingGuarded = () => jest.mocked(usePreventRemove).mock.lastCall?.[0];

test("filtering 25 points by 13 keeps their numbers and splits", async () => {
  await renderResult({ taps: Array.from({ length: 25 }, (_, index) => 1000 * (index + 1) + 13 * index ** 2) });
  const expectedLabels = listRowLabels().filter((label) => label.includes(", 13, "));

  await pressButton("Show only 13");

  expect(expectedLabels).toHaveLength(12);
  expect(listRowLabels()).toEqual(expectedLabels);
});

test("filtering by a block in Judge mode keeps its build and inter times apart", async () => {
  await renderResult({ countingMode: "judge", taps: [2000, 3000, 7000] });

  await pressButton("Show only 13");

  expect(screen.getByLabelText("Median build: 1.00 s")).toBeOnTheScreen();
  expect(screen.getByLabelText("Median inter: 4.00 s")).toBeOnTheScreen();
});

test("a bust lowers the total", async () => {
  await renderResult();
  await chooseRowAction("Point 2, 13", /^Mark as bust/);
  expect(screen.getByLabelText("3 points, 4 in time · 1 bust")).toBeOnTheScreen();
});

test("a deleted tap can be restored", async () => {
  await renderResult();
  await chooseRowAction("Point 2, 13", /^Delete tap/);
  expect(listRowLabels()).toHaveLength(3);

  await pressButton("Undo");

  expect(listRowLabels()).toHaveLength(4);
});

test("a note added to a saved result is stored", async () => {
  const listSaved = await renderResult();
  await pressButton("Save result");

  await pressButton("Add a note");
  fireEvent.changeText(screen.getByLabelText("What to remember from this dive"), "Key sooner");
  await pressButton("Close");

  expect(listSaved()).toMatchObject([{ note: "Key sooner" }]);
});

test("leaving is guarded until the result is saved", async () => {
  await renderResult();
  expect(isLeavingGuarded()).toBe(true);
  await pressButton("Save result");
  expect(isLeavingGuarded()).toBe(false);
});

test("a failed save is shown and keeps the result", async () => {
  const phone = createTestPhone();
  await renderResult({}, phone);
  phone.storage.capacityBytes = 0;

  await pressButton("Time again");

  expect(screen.getByText(/Couldn't save to this phone/)).toBeOnTheScreen();
  expect(isLeavingGuarded()).toBe(true);
  expect(router.replace).not.toHaveBeenCalled();
});

test("Time again saves the result and starts the same setup", async () => {
  const listSaved = await renderResult({ workingTimeSec: 20 });

  await pressButton("Time again");

  expect(listSaved()).toHaveLength(1);
  const params = expect.objectContaining({ codes: "A-13", workingTimeSec: "20" });
  expect(router.replace).toHaveBeenCalledWith({ pathname: "/timer/run", params });
});

test("a saved result leads to its trends", async () => {
  await renderResult();
  await pressButton("Save result");

  await pressButton("See trends");

  expect(router.push).toHaveBeenCalledWith({ pathname: "/timer/history", params: { trendSessionId: "session-1" } });
});

test("a result without a sequence offers no trends", async () => {
  await renderResult({ sequence: [] });
  await pressButton("Save result");
  expect(screen.queryByLabelText("See trends")).toBeNull();
});

test("a row of a video result seeks to its frame", async () => {
  setFakeVideoFile({ frameRate: 60, frameCount: 1200 });
  await renderResult({ video: CLIP, taps: [2017] });
  await advanceTime(100);

  await pressButton(/^Point 1/);

  expect(getFakePlayer().displayedFrameIndex).toBe(301);
});

test("a result outlives its deleted clip", async () => {
  setFakeVideoFile({ getResponse: () => "error" });
  await renderResult({ video: CLIP });
  await advanceTime(500);

  expect(screen.getByText(/This clip can't be played/)).toBeOnTheScreen();
  expect(listRowLabels()).toHaveLength(4);
});
