import { act, fireEvent, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { createTestVideo } from "../../../testing/createTestItem";
import { getFakePlayer } from "../../../testing/fakeExpoVideo";
import { REPEAT_INTERVAL_MS } from "../hooks/useHoldToRepeat";
import { advanceTime, createPlayerPhone, pressControl, renderPlayer } from "../testing/renderPlayer";
import { THUMB_RADIUS } from "./ScrubTrack";

jest.mock("expo-video", () => jest.requireActual("../../../testing/fakeExpoVideo"));

const renderPausedAt = (startSec: number) => renderPlayer(createPlayerPhone(), startSec);

/** Drags from the first frame to `frameIndex` on a bar with one point per frame. */
async function scrubToFrame(frameIndex: number, finalState: State = State.END) {
  fireEvent(screen.getByRole("adjustable"), "layout", { nativeEvent: { layout: { width: 179 + 2 * THUMB_RADIUS } } });
  await advanceTime(0);
  const x = THUMB_RADIUS + frameIndex;
  act(() =>
    fireGestureHandler(getByGestureTestId("scrub"), [
      { state: State.BEGAN, x: THUMB_RADIUS },
      { state: State.ACTIVE, x: THUMB_RADIUS },
      { state: State.ACTIVE, x },
      { state: finalState, x },
    ]),
  );
  await advanceTime(0);
}

async function setLoop(startIndex: number, endIndex: number) {
  await scrubToFrame(startIndex);
  await pressControl("Set loop start");
  await scrubToFrame(endIndex);
  await pressControl("Set loop end");
}

describe("frame stepping", () => {
  test.each([
    { frameRate: 30000 / 1001, pausedIndex: 30 },
    { frameRate: 60, pausedIndex: 61 },
  ])(
    "after a pause at 1.017 s, each of 30 steps forward and back is exact at $frameRate fps",
    async ({ frameRate, pausedIndex }) => {
      await renderPlayer(createPlayerPhone({ items: [createTestVideo({ frameRate })], file: { frameRate } }));
      await advanceTime(1017 - Math.round(getFakePlayer().currentTime * 1000));
      await pressControl("Pause");

      const displayedIndexes = [getFakePlayer().displayedFrameIndex];
      for (let stepIndex = 0; stepIndex < 60; stepIndex++) {
        await pressControl(stepIndex < 30 ? "Next frame" : "Previous frame");
        displayedIndexes.push(getFakePlayer().displayedFrameIndex);
      }

      expect(displayedIndexes).toEqual(
        Array.from({ length: 61 }, (_, index) => pausedIndex + 30 - Math.abs(30 - index)),
      );
    },
  );

  test("is disabled while playing", async () => {
    await renderPlayer();
    expect(screen.getByLabelText("Next frame")).toBeDisabled();
  });

  test("updates the time and frame readout", async () => {
    await renderPausedAt(1);
    await pressControl("Next frame");
    expect(screen.getByText("0:01.03")).toBeOnTheScreen();
    expect(screen.getByText("Frame 32 of 180")).toBeOnTheScreen();
  });

  test("stops at the first frame", async () => {
    await renderPausedAt(0);
    await pressControl("Previous frame");
    await pressControl("Next frame");
    expect(getFakePlayer().displayedFrameIndex).toBe(1);
  });

  test("repeats during a hold and stops on release", async () => {
    await renderPausedAt(1);
    fireEvent(screen.getByLabelText("Next frame"), "longPress");
    await advanceTime(4 * REPEAT_INTERVAL_MS);
    fireEvent(screen.getByLabelText("Next frame"), "pressOut");
    await advanceTime(1000);
    expect(getFakePlayer().displayedFrameIndex).toBe(35);
  });

  test("stays paused when stepping back from the end", async () => {
    await renderPlayer();
    await advanceTime(6500);
    await pressControl("Previous frame");
    expect(getFakePlayer()).toMatchObject({ playing: false, displayedFrameIndex: 178 });
  });
});

describe("playback", () => {
  test("choosing a speed does not start a paused video", async () => {
    await renderPausedAt(1);
    await pressControl("0.25×");
    expect(getFakePlayer().playing).toBe(false);
  });

  test("a speed chosen while paused applies on Play", async () => {
    await renderPausedAt(1);
    await pressControl("0.25×");
    await pressControl("Play");
    expect(getFakePlayer()).toMatchObject({ playing: true, playbackRate: 0.25 });
  });

  test("Play at the end starts again", async () => {
    await renderPausedAt(99);
    await pressControl("Play");
    expect(getFakePlayer()).toMatchObject({ playing: true, displayedFrameIndex: 0 });
  });

  test("Play soon after Pause is not mistaken for an interruption", async () => {
    await renderPlayer();
    await pressControl("Pause");
    await advanceTime(350);
    const player = getFakePlayer();
    const play = player.play.bind(player);
    jest.spyOn(player, "play").mockImplementation(() => void setTimeout(play, 100));

    await pressControl("Play");
    await advanceTime(1000);

    expect(screen.getByLabelText("Pause")).toBeOnTheScreen();
  });

  test("Mute silences the video", async () => {
    await renderPlayer();
    await pressControl("Mute");
    expect(getFakePlayer()).toMatchObject({ muted: true, playing: true });
  });
});

describe("the scrub bar", () => {
  test("shows the frame under the finger and stays paused", async () => {
    await renderPausedAt(0);
    await scrubToFrame(104);
    expect(getFakePlayer()).toMatchObject({ playing: false, displayedFrameIndex: 104 });
  });

  test.each([
    ["released", State.END],
    ["cancelled", State.CANCELLED],
  ])("resumes playback when the drag is %s", async (_, finalState) => {
    await renderPlayer();
    await scrubToFrame(90, finalState);
    expect(getFakePlayer()).toMatchObject({ playing: true, displayedFrameIndex: 90 });
  });

  test("returns to a position that it has been dragged to before", async () => {
    await renderPausedAt(1);
    await scrubToFrame(0);
    await pressControl("Next frame");
    await scrubToFrame(0);
    expect(getFakePlayer().displayedFrameIndex).toBe(0);
  });

  test("moves a twentieth of the video for a screen reader", async () => {
    await renderPausedAt(1);
    fireEvent(screen.getByRole("adjustable"), "accessibilityAction", { nativeEvent: { actionName: "increment" } });
    await advanceTime(0);
    expect(screen.getByRole("adjustable")).toHaveAccessibilityValue({ now: 39, text: "0:01.30 of 0:06.00" });
  });
});

describe("the loop", () => {
  test.each([
    ["in the middle", 30, 60],
    ["at the very end", 149, 179],
  ])("repeats with B %s", async (_, startIndex, endIndex) => {
    await renderPausedAt(0);
    await setLoop(startIndex, endIndex);
    await pressControl("Play");
    await advanceTime(3500);
    expect(getFakePlayer().playing).toBe(true);
    expect(Math.abs(getFakePlayer().displayedFrameIndex - (startIndex + 15))).toBeLessThanOrEqual(3);
  });

  test("does not undo a step past B", async () => {
    await renderPausedAt(0);
    await setLoop(30, 60);
    await pressControl("Next frame");
    await advanceTime(500);
    expect(getFakePlayer().displayedFrameIndex).toBe(61);
  });

  test("is cleared by a third press", async () => {
    await renderPausedAt(0);
    await setLoop(30, 60);
    await pressControl("Clear loop");
    await pressControl("Play");
    await advanceTime(1000);
    expect(getFakePlayer().displayedFrameIndex).toBeGreaterThan(80);
  });
});

describe("orientation", () => {
  const initialWindow = Dimensions.get("window");
  afterEach(() => act(() => Dimensions.set({ window: initialWindow })));

  test("Full screen asks for landscape, and leaving asks for portrait", async () => {
    const phone = createPlayerPhone();
    await renderPlayer(phone);
    await pressControl("Full screen");
    screen.unmount();
    expect(jest.mocked(phone.adapters.lockOrientation).mock.calls).toEqual([["landscape"], ["portrait"]]);
  });

  test("landscape has every control", async () => {
    await renderPausedAt(1);
    act(() => Dimensions.set({ window: { ...initialWindow, width: 844, height: 390 } }));
    const labels = ["Close player", "Play", "Previous frame", "Next frame", "0.5×", "Video position"];
    for (const label of [...labels, "Set loop start", "Mute", "Mirror", "Exit full screen"]) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
  });
});
