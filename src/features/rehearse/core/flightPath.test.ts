import { createTimeline } from "../../../core/formations/motion/createTimeline";
import { getTimelineFrame } from "../../../core/formations/motion/getTimelineFrame";
import { findUnusableCaptures } from "../../../core/formations/testing/findUnusableCaptures";
import { STAR, SWITCHING_BLOCK } from "../../../core/formations/testing/testFormations";
import { createDestinationPath, createTrackPath, listPathPoses } from "./flightPath";
import { getScore } from "./pacing";

const timeline = createTimeline([SWITCHING_BLOCK, STAR], { pointCount: 3, durationMs: 9000 });

test("the path after a slot switch ends where the flyer builds the point", () => {
  expect(listPathPoses(timeline, 2, 0).at(-1)).toEqual(getTimelineFrame(timeline, 9000).poses[0]);
});

test("there is no path after the last point", () => {
  expect(listPathPoses(timeline, 3, 0)).toEqual([]);
});

test.each(Object.entries({ listPathPoses, createTrackPath, createDestinationPath, getScore }))(
  "%s calls only worklets",
  (_name, worklet) => {
    expect(findUnusableCaptures(worklet)).toEqual([]);
  },
);
