import { describeDownloads } from "./describeDownloads";

test.each([
  [{}, "No videos yet"],
  [{ count: 12, bytes: 184e6 }, "12 videos · 184 MB"],
  [{ count: 2, queuedCount: 3 }, "2 saved · 3 to go"],
  [{ count: 2, queuedCount: 3, failedCount: 1 }, "2 saved · 1 failed"],
])("describes %j as %s", (summary, expected) => {
  expect(describeDownloads({ count: 0, bytes: 0, queuedCount: 0, failedCount: 0, ...summary })).toBe(expected);
});
