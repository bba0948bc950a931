import { createLayerPaths } from "./drawing/createLayerPaths";
import { getMotionFrame } from "./motion/getMotionFrame";
import { centerFrameOnFlyer, getTimelineFrame } from "./motion/getTimelineFrame";

/** The captured names that the UI thread could not use: plain functions, and worklets declared after their caller. */
function findUnusableCaptures(worklet: object): string[] {
  const closure: Record<string, unknown> = Reflect.get(worklet, "__closure");
  return Object.entries(closure).flatMap(([name, value]) => {
    if (value === undefined) return [name];
    if (typeof value !== "function") return [];
    return "__workletHash" in value ? findUnusableCaptures(value) : [name];
  });
}

test.each(Object.entries({ getMotionFrame, getTimelineFrame, centerFrameOnFlyer, createLayerPaths }))(
  "%s calls only worklets",
  (_name, worklet) => {
    expect(findUnusableCaptures(worklet)).toEqual([]);
  },
);
