import { getLoopRestartIndex, getNextLoop } from "./loop";

test("B before A swaps the marks", () => {
  expect(getNextLoop({ startIndex: 90, endIndex: null }, 30)).toEqual({ startIndex: 30, endIndex: 90 });
});

test("B on A is ignored", () => {
  expect(getNextLoop({ startIndex: 30, endIndex: null }, 30)).toEqual({ startIndex: 30, endIndex: null });
});

test("A alone never restarts playback", () => {
  expect(getLoopRestartIndex({ startIndex: 30, endIndex: null }, 179)).toBeNull();
});
