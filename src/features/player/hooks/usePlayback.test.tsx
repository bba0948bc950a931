import { act, renderHook, screen } from "@testing-library/react-native";
import { AppState } from "react-native";
import { getFakePlayer, VideoView } from "../../../testing/fakeExpoVideo";
import type { FakeVideoFile } from "../../../testing/FakeVideoPlayer";
import type { VideoSource } from "../services/connectSource";
import type { Playback } from "../services/createPlayback";
import { advanceTime, createPlayerPhone, renderLoaded, renderPlayer } from "../testing/renderPlayer";
import { usePlayback } from "./usePlayback";
import { usePlaybackSource } from "./usePlaybackSource";

jest.mock("expo-video", () => jest.requireActual("../../../testing/fakeExpoVideo"));

const CLIP_SOURCE = { uri: "file:///cache/jump.mov" };

/** Plays a clip that the catalogue does not describe, as the timer does. */
async function renderClip(
  file: Partial<FakeVideoFile> = {},
  source: Promise<VideoSource> = Promise.resolve(CLIP_SOURCE),
) {
  const onRender = jest.fn<void, [Playback]>();
  function Clip() {
    const playback = usePlayback();
    usePlaybackSource(playback, () => source);
    onRender(playback);
    return null;
  }
  await renderLoaded(<Clip />, createPlayerPhone({ file }));
  return { playback: onRender.mock.calls[0][0], onRender };
}

test("reads the frame rate and length from the file", async () => {
  const { playback } = await renderClip({ frameRate: 60, frameCount: 600 });
  expect(playback.store.getState()).toMatchObject({ frameRate: 60, frameCount: 600, isPlaying: false });
});

test("steps by 1/30 s when the file reports no frame rate", async () => {
  const { playback } = await renderClip({ frameRate: 60, reportedFrameRate: null });
  playback.stepFrame(1);
  expect(playback.getPositionSec()).toBe(1 / 30);
});

test.each([1, 0.25])("gives the exact position between time updates at speed %d", async (speed) => {
  const { playback } = await renderClip();
  playback.setSpeed(speed);
  playback.play();
  const startSec = playback.getPositionSec();
  await advanceTime(1010 / speed);
  expect(playback.getPositionSec() - startSec).toBeCloseTo(1.01, 2);
});

test("seeks to the frame that contains a time", async () => {
  const { playback } = await renderClip();
  playback.seekToTime(2.02);
  expect(getFakePlayer().displayedFrameIndex).toBe(60);
});

test("freezes on the frame of the stop time", async () => {
  const { playback } = await renderClip({ frameRate: 60 });
  playback.setStopTime(1.5);
  playback.play();
  await advanceTime(2500);
  expect(getFakePlayer()).toMatchObject({ playing: false, displayedFrameIndex: 90 });
});

test("keeps the screen awake and sets what differs between platforms", async () => {
  await renderClip();
  expect(getFakePlayer()).toMatchObject({
    keepScreenOnWhilePlaying: true,
    preservesPitch: true,
    audioMixingMode: "auto",
  });
});

test("time updates do not re-render the caller", async () => {
  const { playback, onRender } = await renderClip();
  playback.play();
  await advanceTime(2000);
  expect(onRender).toHaveBeenCalledTimes(1);
});

test("time updates do not re-render the video view", async () => {
  await renderPlayer();
  await advanceTime(2000);
  expect(VideoView).toHaveBeenCalledTimes(1);
});

test("follows a pause by the system, such as a call", async () => {
  const { playback } = await renderClip();
  playback.play();
  getFakePlayer().pause();
  await advanceTime(1000);
  expect(playback.store.getState().isPlaying).toBe(false);
});

test("pauses when the app enters the background", async () => {
  const { playback } = await renderClip();
  playback.play();
  act(() => jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener("background")));
  expect(getFakePlayer().playing).toBe(false);
});

test("pauses when the screen loses focus", () => {
  const { result, rerender } = renderHook(() => usePlayback({ shouldAutoplay: true }));
  jest.spyOn(jest.requireMock("expo-router"), "useIsFocused").mockReturnValueOnce(false);
  rerender(undefined);
  expect(result.current.store.getState().isPlaying).toBe(false);
});

test("a command after unmount does not reach the released player", async () => {
  const { playback } = await renderClip();
  playback.play();
  screen.unmount();
  expect(() => playback.player.pause()).toThrow();
  expect(playback.pause).not.toThrow();
});

test("a source that arrives after unmount is dropped", async () => {
  const source = new Promise<VideoSource>((resolve) => setTimeout(resolve, 1000, CLIP_SOURCE));
  const { playback } = await renderClip({}, source);
  screen.unmount();
  await advanceTime(1000);
  expect(playback.store.getState()).toMatchObject({ status: "idle", error: null });
});
