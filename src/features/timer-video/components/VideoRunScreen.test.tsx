import { act, fireEvent, screen } from "@testing-library/react-native";
import { AppState } from "react-native";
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
const PAD_LABEL = /^(Mark exit|Log )/;
/** The touch clock counts from boot, unlike the fake `performance.now()`. */
const TOUCH_CLOCK_OFFSET_MS = 987_654;

/** Delivers a tap that landed `delayMs` ago. */
const tapPad = (delayMs = 0) => landFinger(PAD_LABEL, TOUCH_CLOCK_OFFSET_MS + performance.now() - delayMs);

function expectWithinFrame(taps: number[], expectedMs: number) {
  expect(taps).toHaveLength(1);
  expect(Math.abs((taps[0] ?? NaN) - expectedMs)).toBeLessThan(FRAME_MS);
}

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

describe("a tap that is delivered late", () => {
  test.each([
    ["1×", 1000],
    ["0.25×", 250],
  ])("at %s is logged where the video was when the finger landed", async (speedLabel, expectedMs) => {
    const getTaps = await startVideoRun();
    await pressButton(speedLabel);
    await pressButton("Play");
    await advanceTime(3000);

    tapPad(2000);

    expectWithinFrame(getTaps(), expectedMs);
  });

  test("counts when it landed before the freeze at time", async () => {
    const getTaps = await startVideoRun();
    await pressButton("Play");
    await advanceTime(5500);

    tapPad(700);

    expectWithinFrame(getTaps(), 4800);
  });

  test("is not moved back while the video is buffering", async () => {
    const getTaps = await startVideoRun();
    await pressButton("Play");
    await advanceTime(1000);
    getFakePlayer().setStatus("loading");
    await advanceTime(1000);

    tapPad(500);

    expectWithinFrame(getTaps(), 1000);
  });

  test("is not moved back to before playback began", async () => {
    const getTaps = await startVideoRun();
    await stepFrames("Next frame", 15);
    await advanceTime(2000);
    await pressButton("Play");

    tapPad(400);

    expectWithinFrame(getTaps(), 500);
  });
});

test("a touch clock that fell behind while the app was away does not move a point", async () => {
  const getTaps = await startVideoRun();
  act(() => jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener("active")));
  await pressButton("Play");
  await advanceTime(1000);

  landFinger(PAD_LABEL, TOUCH_CLOCK_OFFSET_MS + performance.now() - 60_000);

  expectWithinFrame(getTaps(), 1000);
});

test("a screen reader logs the present position", async () => {
  const getTaps = await startVideoRun();
  await pressButton("Play");
  await advanceTime(1000);

  fireEvent(screen.getByLabelText(PAD_LABEL), "accessibilityAction", { nativeEvent: { actionName: "activate" } });

  expectWithinFrame(getTaps(), 1000);
});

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
