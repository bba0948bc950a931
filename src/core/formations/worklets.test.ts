import { createLayerPaths } from "./drawing/createLayerPaths";
import { getMotionFrame } from "./motion/getMotionFrame";
import { centerFrameOnFlyer, getTimelineFrame } from "./motion/getTimelineFrame";
import { findUnusableCaptures } from "./testing/findUnusableCaptures";

test.each(Object.entries({ getMotionFrame, getTimelineFrame, centerFrameOnFlyer, createLayerPaths }))(
  "%s calls only worklets",
  (_name, worklet) => {
    expect(findUnusableCaptures(worklet)).toEqual([]);
  },
);
