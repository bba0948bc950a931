import { loadFormation } from "../../../../content/formations/loadPool";
import { describeGrips } from "../../../core/formations/describeGrips";
import { getElement } from "../../../core/formations/getElement";
import { createTimeline } from "../../../core/formations/motion/createTimeline";
import { getTimelineFrame } from "../../../core/formations/motion/getTimelineFrame";
import { describePoint } from "./describePoint";

const [POINT, OUTSIDE_CENTER] = [0, 1];
// Block 3 switches Point and Outside Center, so the Bows at indexes 0 and 3 are flown from different slots.
const timeline = createTimeline(["4way/H", "4way/3"].map(loadFormation), { pointCount: 6, durationMs: 12_000 });
const pointGripsText = describeGrips(loadFormation("4way/H").geometry.first.grips, "4way", POINT);

function describeStep(stepIndex: number, flyer: number) {
  return describePoint(timeline, getElement(timeline.steps, stepIndex), "4way", flyer);
}

test("before a slot switch a flyer has their own slot's grips", () => {
  expect(describeStep(0, POINT).gripsText).toBe(pointGripsText);
});

test("after a slot switch a flyer has the new slot's grips, and team-mates keep their names", () => {
  expect(describeStep(3, OUTSIDE_CENTER).gripsText).toBe(pointGripsText.replaceAll("Outside Center", "Point"));
});

test.each([0, 1, 2, 3])("the turns told to flyer %d are those that the animation flies", (flyer) => {
  const getHeading = (timeMs: number) => getElement(getTimelineFrame(timeline, timeMs).poses, flyer).heading;
  for (const [stepIndex, step] of timeline.steps.entries()) {
    if (step.kind === "inter") continue;
    const flownDegrees = getHeading(step.completionMs) - getHeading(step.startMs);
    expect(Math.abs(describeStep(stepIndex, flyer).turnDegrees - flownDegrees)).toBeLessThanOrEqual(7.5);
  }
});
