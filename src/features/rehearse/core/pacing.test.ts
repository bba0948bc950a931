import fc from "fast-check";
import { planDive } from "../../../core/formations/motion/planDive";
import { completePlanning } from "../../../core/formations/motion/planning";
import { STAR, SWITCHING_BLOCK } from "../../../core/formations/testing/testFormations";
import { getNextPointTime, getPreviousPointTime, getScore, paceDive } from "./pacing";
import { MAX_TARGET_SCORE, MIN_TARGET_SCORE } from "./rehearsalSettings";

const PLANS = [[STAR], [SWITCHING_BLOCK], [STAR, SWITCHING_BLOCK], [SWITCHING_BLOCK, STAR, STAR, SWITCHING_BLOCK]].map(
  (formations) => completePlanning(planDive(formations)),
);
const dives = fc
  .record({
    plan: fc.constantFrom(...PLANS),
    targetScore: fc.integer({ min: MIN_TARGET_SCORE, max: MAX_TARGET_SCORE }),
    workingTimeMs: fc.integer({ min: 5_000, max: 300_000 }),
  })
  .map(({ plan, ...pace }) => ({ ...pace, timeline: paceDive(plan, pace) }));

function assertForEveryDive(assertion: (dive: typeof dives extends fc.Arbitrary<infer Dive> ? Dive : never) => void) {
  fc.assert(fc.property(dives, assertion), { seed: 35, numRuns: 300 });
}

test("the target score is reached exactly at the working time", () => {
  assertForEveryDive(({ timeline, targetScore, workingTimeMs }) => {
    expect(getScore(timeline, workingTimeMs - 1)).toBe(targetScore - 1);
    expect(getScore(timeline, workingTimeMs)).toBe(targetScore);
  });
});

test("a block's inter gets more time than any random", () => {
  assertForEveryDive(({ timeline }) => {
    const listDurations = (kind: string) =>
      timeline.steps.filter((step) => step.kind === kind).map((step) => step.completionMs - step.startMs);
    expect(Math.min(...listDurations("inter"))).toBeGreaterThan(Math.max(...listDurations("transition")));
  });
});

test("the points fill the loop without a gap", () => {
  assertForEveryDive(({ timeline: { steps, durationMs } }) => {
    expect([...steps.map((step) => step.startMs), durationMs]).toEqual([0, ...steps.map((step) => step.endMs)]);
  });
});

test("stepping forward scores one point at a time and then starts again", () => {
  assertForEveryDive(({ timeline }) => {
    let timeMs = 0;
    const scores = timeline.steps.map(() => getScore(timeline, (timeMs = getNextPointTime(timeline, timeMs))));
    expect(scores).toEqual(timeline.steps.map((_, index) => index + 1));
    expect(getNextPointTime(timeline, timeMs)).toBe(0);
  });
});

test("stepping back undoes a step forward", () => {
  assertForEveryDive(({ timeline }) => {
    const times = [0, ...timeline.steps.slice(0, -1).map((step) => step.completionMs)];
    expect(times.map((timeMs) => getPreviousPointTime(timeline, getNextPointTime(timeline, timeMs)))).toEqual(times);
  });
});
