import { screen } from "@testing-library/react-native";
import { createTestPhone } from "../../../testing/createTestPhone";
import { getFakePlayer, setFakeVideoFile } from "../../../testing/fakeExpoVideo";
import { renderScreen } from "../../../testing/renderScreen";
import { createUnsavedSessionsStore } from "../../timer/services/createUnsavedSessionsStore";
import { TEST_SETUP } from "../../timer/testing/createTestTimerSession";
import { advanceTime, landFinger, pressButton } from "../../timer/testing/timerSteps";
import { createVideoRequestStore } from "../services/createVideoRequestStore";
import { VideoRunScreen } from "./VideoRunScreen";

jest.mock("expo-video", () => jest.requireActual("../../../testing/fakeExpoVideo"));

const FRAME_MS = 1000 / 30;
const tapPad = () => landFinger(/^(Mark exit|Log )/, performance.now());

/** Opens a 10 s clip with 5 s of working time and marks the exit on its third frame. */
async function startVideoRun() {
  setFakeVideoFile({ frameCount: 300 });
  const scope = await createTestPhone().launchSignedIn();
  const video = { kind: "phone", uri: "file:///cache/jump.mov" } as const;
  scope
    .getService(createVideoRequestStore)
    .setState({ request: { setup: { ...TEST_SETUP, workingTimeSec: 5 }, video } });
  await renderScreen(<VideoRunScreen />, scope);
  await advanceTime(100);
  await stepFrames("Next frame", 2);
  tapPad();
  return () => scope.getService(createUnsavedSessionsStore).getState().sessions[0]?.taps ?? [];
}

async function stepFrames(label: "Next frame" | "Previous frame", frameCount: number) {
  for (let index = 0; index < frameCount; index++) await pressButton(label);
}

/** Plays at `speedLabel` and taps as each of `frameIndexes` appears. */
async function timeFrames(speedLabel: string, frameIndexes: number[]) {
  const getTaps = await startVideoRun();
  await pressButton(speedLabel);
  await pressButton("Play");
  for (const frameIndex of frameIndexes) {
    while (getFakePlayer().displayedFrameIndex < frameIndex) await advanceTime(20);
    tapPad();
  }
  screen.unmount();
  return getTaps().map((tapMs, index, taps) => tapMs - (taps[index - 1] ?? 0));
}

test("the same clip at 1× and at 0.25× gives the same splits within one frame", async () => {
  const fullSpeedSplits = await timeFrames("1×", [17, 26, 47]);
  const quarterSpeedSplits = await timeFrames("0.25×", [17, 26, 47]);

  [500, 300, 700].forEach((expectedMs, index) => {
    expect(Math.abs((fullSpeedSplits[index] ?? NaN) - expectedMs)).toBeLessThan(FRAME_MS);
    expect(Math.abs((fullSpeedSplits[index] ?? NaN) - (quarterSpeedSplits[index] ?? NaN))).toBeLessThan(FRAME_MS);
  });
}, 30_000);

test("points logged while stepping back are kept in dive order", async () => {
  const getTaps = await startVideoRun();
  await stepFrames("Next frame", 6);
  tapPad();
  await stepFrames("Previous frame", 3);
  tapPad();
  expect(getTaps()).toEqual([100, 200]);
});

test("a frame before the exit is refused with the reason", async () => {
  const getTaps = await startVideoRun();
  await stepFrames("Previous frame", 1);
  tapPad();
  expect(getTaps()).toEqual([]);
  expect(screen.getByText("That frame is before the exit")).toBeOnTheScreen();
});

test("playback freezes at the end of working time", async () => {
  await startVideoRun();
  await pressButton("Play");
  await advanceTime(7000);
  expect(getFakePlayer()).toMatchObject({ playing: false, displayedFrameIndex: 152 });
});

test("the frozen frame takes a point only after a second", async () => {
  const getTaps = await startVideoRun();
  await pressButton("Play");

  await advanceTime(5300);
  tapPad();
  expect(getTaps()).toEqual([]);

  await advanceTime(1000);
  tapPad();
  expect(getTaps()).toEqual([5000]);
});

test("Undo removes the latest point and then the exit", async () => {
  await startVideoRun();
  await stepFrames("Next frame", 1);
  tapPad();

  await pressButton("Undo last point");
  await pressButton("Undo exit");

  expect(screen.getByLabelText("Mark exit")).toBeOnTheScreen();
});
