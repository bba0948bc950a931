import { STAR, SWITCHING_BLOCK } from "../testing/testFormations";
import { createTimeline } from "./createTimeline";
import { centerFrameOnFlyer, getStepIndex, getTimelineFrame } from "./getTimelineFrame";

const timeline = createTimeline([SWITCHING_BLOCK, STAR], { pointCount: 7, durationMs: 35_000 });

test("the sequence repeats, with two points for a block", () => {
  expect(timeline.steps.map((step) => step.formationIndex)).toEqual([0, 0, 1, 0, 0, 1, 0]);
});

test("the last point ends with the working time", () => {
  expect(timeline.steps[6].endMs).toBeCloseTo(35_000);
});

test("an inter gets more time than a transition", () => {
  const [transitionMs, interMs] = timeline.steps.map((step) => step.completionMs - step.startMs);
  expect(interMs).toBeGreaterThan(transitionMs);
});

test("flyers stay in their switched slots until the block comes round again", () => {
  expect(timeline.steps.map((step) => step.flyerBySlot[0])).toEqual([0, 0, 1, 1, 1, 0, 0]);
});

test("times outside the dive give its first and last steps", () => {
  expect([getStepIndex(timeline, -1), getStepIndex(timeline, 99_000)]).toEqual([0, 6]);
});

test("a centred flyer is at the origin and heads up", () => {
  expect(centerFrameOnFlyer(getTimelineFrame(timeline, 9000), 2).poses[2]).toMatchObject({
    x: expect.closeTo(0),
    y: expect.closeTo(0),
    heading: 0,
  });
});

test.each([0, 1.5, 201])("refuses a pointCount of %d", (pointCount) => {
  expect(() => createTimeline([STAR], { pointCount, durationMs: 1000 })).toThrow("pointCount");
});

test("refuses an empty sequence", () => {
  expect(() => createTimeline([], { pointCount: 1, durationMs: 1000 })).toThrow("formations");
});
