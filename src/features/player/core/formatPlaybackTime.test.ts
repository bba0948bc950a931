import { formatPlaybackTime } from "./formatPlaybackTime";

test.each([
  [0, "0:00.00"],
  [104 / 30, "0:03.47"],
  [59.999, "1:00.00"],
  [754.5, "12:34.50"],
])("%d s is %s", (positionSec, expected) => {
  expect(formatPlaybackTime(positionSec)).toBe(expected);
});
