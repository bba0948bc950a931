import { calculateMedian } from "../../timer/core/calculateMedian";
import { listResultRows } from "../../timer/core/listResultRows";
import type { TimerSession } from "../../timer/core/TimerSession";
import { createTestTimerSession, TEST_SETUP } from "../../timer/testing/createTestTimerSession";
import { createTimerHistory } from "../../timer/testing/createTimerHistory";
import { calculateTrends, listSlowestBlocks } from "./calculateTrends";
import { listHistoryEntries } from "./listHistoryEntries";

const JUDGE_GROUP = { ...TEST_SETUP, countingMode: "judge" } as const;

test("gives each formation's count, median and best, without the point after the exit", () => {
  expect(calculateTrends([createTestTimerSession()], TEST_SETUP)).toMatchObject([
    { code: "A", splitCount: 1, medianMs: 1500, bestMs: 1500 },
    { code: "13", splitCount: 2, medianMs: 3250, bestMs: 3000 },
  ]);
});

test.each<Partial<TimerSession>>([
  { discipline: "8way" },
  { countingMode: "judge" },
  { venue: "tunnel" },
  { video: { kind: "library", itemId: "video-1", exitSec: 0 } },
])("leaves out a result with %j", (overrides) => {
  expect(calculateTrends([createTestTimerSession(overrides)], TEST_SETUP)).toEqual([]);
});

test("a bust is never a best time", () => {
  expect(calculateTrends([createTestTimerSession({ bustTapIndexes: [1] })], TEST_SETUP)[1]?.bestMs).toBe(3500);
});

test("in Judge mode a block's time is its inter", () => {
  const trends = calculateTrends([createTestTimerSession({ countingMode: "judge" })], JUDGE_GROUP);
  expect(trends[1]).toMatchObject({ code: "13", splitCount: 1, medianMs: 1500 });
});

test("the chart has the latest 30 dives, oldest first", () => {
  const sessions = Array.from({ length: 40 }, (_, index) => createTestTimerSession({ taps: [1000, 2000 + index] }));
  const medians = calculateTrends(sessions, TEST_SETUP)[0]?.chartPoints.map(({ medianMs }) => medianMs);
  expect(medians).toEqual(Array.from({ length: 30 }, (_, index) => 1029 - index));
});

test("agrees with the rows that the results show", () => {
  const sessions = createTimerHistory(60);
  const points = sessions.flatMap((session) =>
    listResultRows(session)
      .filter((row) => row.kind === "point")
      .filter(({ tapIndex, isBust, part }) => tapIndex > 0 && !isBust && part !== "first")
      .filter(({ tapIndex }) => !session.omissionTapIndexes.includes(tapIndex)),
  );
  const trends = calculateTrends(sessions, JUDGE_GROUP);

  expect(trends).toHaveLength(new Set(points.map(({ code }) => code)).size);
  for (const trend of trends) {
    const splits = points.filter(({ code }) => code === trend.code).map(({ splitMs }) => splitMs);
    expect(trend).toMatchObject({
      splitCount: splits.length,
      medianMs: calculateMedian(splits),
      bestMs: Math.min(...splits),
    });
  }
});

test("lists the three slowest blocks and no random", () => {
  const session = createTestTimerSession({
    sequence: ["A", "1", "2", "3", "4", "B"],
    taps: [1000, 3000, 7000, 8000, 11_000, 20_000],
  });
  expect(listSlowestBlocks(calculateTrends([session], TEST_SETUP)).map(({ code }) => code)).toEqual(["2", "4", "1"]);
});

test("history has one heading per local day", () => {
  const dates = [new Date(2027, 2, 2, 0, 0), new Date(2027, 2, 1, 23, 59), new Date(2027, 2, 1, 0, 0)];
  const entries = listHistoryEntries(dates.map((date) => createTestTimerSession({ createdAt: date.toISOString() })));
  expect(entries.map((entry) => (entry.kind === "day" ? entry.day.getDate() : "result"))).toEqual([
    2,
    "result",
    1,
    "result",
    "result",
  ]);
});
