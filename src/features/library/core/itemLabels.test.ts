import { formatDuration, getTypeLabel } from "./itemLabels";

test.each([
  [6, "0:06"],
  [59.6, "1:00"],
  [3725, "1:02:05"],
])("formats %d seconds as %s", (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected);
});

test("labels a rendered video as an animation", () => {
  expect(getTypeLabel({ type: "video", tags: ["Animation"] })).toBe("Animation");
});
