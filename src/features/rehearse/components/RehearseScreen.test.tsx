import { act, screen } from "@testing-library/react-native";
import { impactAsync } from "expo-haptics";
import { useKeepAwake } from "expo-keep-awake";
import { router } from "expo-router";
import { Profiler } from "react";
import { useReducedMotion } from "react-native-reanimated";
import { renderScreen } from "../../../testing/renderScreen";
import { createDrawHistoryStore } from "../../draw/createDrawHistoryStore";
import { createTestDraw } from "../../draw/testing/renderDrawScreen";
import { launchWithPool } from "../../formations/testing/launchWithPool";
import { pressControl } from "../../formations/testing/pressControl";
import type { RehearsalParameters } from "../core/parseRehearsalParameters";
import { RehearseScreen } from "./RehearseScreen";

jest.mock("expo-haptics", () => ({ ...jest.requireActual("expo-haptics"), impactAsync: jest.fn(async () => {}) }));
jest.mock("expo-keep-awake", () => ({ useKeepAwake: jest.fn() }));
jest.mock("react-native-reanimated", () => ({
  ...jest.requireActual("react-native-reanimated"),
  __esModule: true,
  useReducedMotion: jest.fn(),
}));

const AS_POINT = { slotIndexByDiscipline: { "4way": 0 } };
/** At the default target of 12, the first point of M-3 scores at 1.9 s and the second at 4.4 s. */
const FIRST_POINT_MS = 2200;
const onRender = jest.fn();

const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTimeAsync(durationMs));
const getScore = () => screen.getByRole("adjustable", { name: "Position in the round" }).props["aria-valuenow"];

async function renderRehearsal(parameters: RehearsalParameters = {}, preferences: object = AS_POINT) {
  const { scope } = await launchWithPool({ preferences });
  const draws = [createTestDraw({ rounds: [["M", "3"], ["M"]] })];
  await scope.getService(createDrawHistoryStore).update(() => ({ draws }));
  await renderScreen(
    <Profiler id="screen" onRender={onRender}>
      <RehearseScreen parameters={{ discipline: "4way", codes: "M-3", title: "Round 1", ...parameters }} />
    </Profiler>,
    scope,
  );
  await advanceTime(20);
  return scope;
}

async function stepForward() {
  await pressControl("Next point");
  await advanceTime(1000);
}

beforeEach(() => jest.mocked(useReducedMotion).mockReturnValue(false));
afterEach(() => jest.spyOn(jest.requireMock("expo-router"), "useIsFocused").mockRestore());

test("starts flying without a tap, and beats on the point", async () => {
  await renderRehearsal();
  await advanceTime(FIRST_POINT_MS);
  expect(getScore()).toBe(1);
  expect(impactAsync).toHaveBeenCalledTimes(1);
});

test("frames cause no render", async () => {
  await renderRehearsal();
  await advanceTime(100);
  onRender.mockClear();
  for (let frameIndex = 0; frameIndex < 30; frameIndex++) await advanceTime(17);
  expect(onRender).not.toHaveBeenCalled();
});

test("Pause stops the round", async () => {
  await renderRehearsal();
  await pressControl("Pause");
  await advanceTime(FIRST_POINT_MS);
  expect(getScore()).toBe(0);
});

test("keeps the screen awake", async () => {
  await renderRehearsal();
  expect(useKeepAwake).toHaveBeenCalled();
});

test("under another screen it neither flies nor keeps the screen awake", async () => {
  jest.spyOn(jest.requireMock("expo-router"), "useIsFocused").mockReturnValue(false);
  await renderRehearsal();
  await advanceTime(FIRST_POINT_MS);
  expect(getScore()).toBe(0);
  expect(useKeepAwake).not.toHaveBeenCalled();
});

test("under reduced motion it waits on the first point", async () => {
  jest.mocked(useReducedMotion).mockReturnValue(true);
  await renderRehearsal();
  await advanceTime(3 * FIRST_POINT_MS);
  expect(getScore()).toBe(1);
});

test("two quick steps advance two points", async () => {
  await renderRehearsal();
  await pressControl("Next point");
  await stepForward();
  expect(getScore()).toBe(2);
});

test("the beat can be turned off", async () => {
  await renderRehearsal();
  await pressControl("Rehearsal settings");
  act(() => screen.getByLabelText("Beat on each point").props.onChange({ nativeEvent: { value: false } }));
  await advanceTime(0);
  await advanceTime(FIRST_POINT_MS);
  expect(impactAsync).not.toHaveBeenCalled();
});

test("choosing a slot inline highlights it", async () => {
  await renderRehearsal({}, {});
  await pressControl("I fly Tail");
  expect(screen.getByLabelText("The dive from above, Tail highlighted")).toBeOnTheScreen();
});

test("Time it passes the round to the timer", async () => {
  await renderRehearsal();
  await pressControl("Time it");
  expect(router.push).toHaveBeenCalledWith({
    pathname: "/timer",
    params: { discipline: "4way", codes: "M-3", title: "Round 1" },
  });
});

test("the next round of a draw opens in place and becomes the current one", async () => {
  const scope = await renderRehearsal({ drawId: "draw-1", roundIndex: "0" });
  await pressControl("Next: Round 2");
  expect(router.setParams).toHaveBeenCalledWith(expect.objectContaining({ codes: "M", roundIndex: "1" }));
  expect(scope.getService(createDrawHistoryStore).getState().value.selection?.roundIndex).toBe(1);
});

test("a draw's round is titled by its number, with the draw's name below", async () => {
  await renderRehearsal({ drawId: "draw-1", roundIndex: "1", title: "Round 2 · Spring league" });
  expect(screen.getByRole("heading", { name: "Round 2" })).toBeOnTheScreen();
  expect(screen.getByText("Spring league")).toBeOnTheScreen();
});

test("a round with a withdrawn formation leads to its draw, where it can be edited", async () => {
  await renderRehearsal({ codes: "M-Q", drawId: "draw-1", roundIndex: "0" });
  await pressControl("Open the draw");
  expect(router.dismissTo).toHaveBeenCalledWith("/draws/draw-1");
});

test("the last round offers no next one", async () => {
  await renderRehearsal({ drawId: "draw-1", roundIndex: "1" });
  expect(screen.queryByRole("button", { name: /^Next: / })).toBeNull();
});

test.each([
  ["M-99", "This round can't be read"],
  ["M-Q", "Q isn't in the dive pool"],
])("the codes %s show: %s", async (codes, message) => {
  await renderRehearsal({ codes });
  expect(screen.getByText(message)).toBeOnTheScreen();
});
