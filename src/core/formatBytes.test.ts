import { formatBytes } from "./formatBytes";

test.each([
  [0, "0 KB"],
  [1, "1 KB"],
  [340_000, "340 KB"],
  [999_999, "1 MB"],
  [1_240_000, "1.2 MB"],
  [184_300_000, "184 MB"],
  [999_700_000, "1 GB"],
])("formats %d bytes as %s", (sizeBytes, expected) => {
  expect(formatBytes(sizeBytes)).toBe(expected);
});
