import { act, renderHook } from "@testing-library/react-native";
import { useLoopClock } from "./useLoopClock";

afterEach(() => jest.restoreAllMocks());

function getTimeAfterOneSecond(isRunning: boolean) {
  const { result } = renderHook(() => useLoopClock(5000, isRunning));
  act(() => jest.advanceTimersByTime(1000));
  return result.current.get();
}

test("a running clock advances", () => {
  expect(getTimeAfterOneSecond(true)).toBeGreaterThan(0);
});

test("a paused clock stays still", () => {
  expect(getTimeAfterOneSecond(false)).toBe(0);
});

test("the clock stays still while the screen is not focused", () => {
  jest.spyOn(jest.requireMock("expo-router"), "useIsFocused").mockReturnValue(false);
  expect(getTimeAfterOneSecond(true)).toBe(0);
});
