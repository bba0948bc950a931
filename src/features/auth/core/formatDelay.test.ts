import { formatDelay } from "./formatDelay";

test.each([
  [59, "59 s"],
  [60, "1 min"],
  [61, "2 min"],
  [3600, "60 min"],
  [3601, "2 h"],
])("formats %i seconds as %s", (delaySec, expected) => {
  expect(formatDelay(delaySec)).toBe(expected.replace(" ", "\u00a0"));
});
