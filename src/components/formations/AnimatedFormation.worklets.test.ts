import { createLayerPaths } from "../../core/formations/drawing/createLayerPaths";
import { createLayers } from "../../core/formations/drawing/layers";
import { createTimeline } from "../../core/formations/motion/createTimeline";
import { centerFrameOnFlyer, getTimelineFrame } from "../../core/formations/motion/getTimelineFrame";
import { copyToIsolatedRuntime } from "../../core/formations/testing/copyToIsolatedRuntime";
import { STAR, SWITCHING_BLOCK } from "../../core/formations/testing/testFormations";

const timeline = createTimeline([SWITCHING_BLOCK, STAR], { pointCount: 3, durationMs: 9000, technique: "vertical" });
const layers = createLayers("4way", 0);
const worklets = { getTimelineFrame, centerFrameOnFlyer, createLayerPaths };

function drawEachHalfSecond(runtime: typeof worklets): string[][] {
  return Array.from({ length: 19 }, (_, index) => {
    const frame = runtime.centerFrameOnFlyer(runtime.getTimelineFrame(timeline, index * 500), 0);
    return runtime.createLayerPaths(frame, "4way", layers);
  });
}

test("a dive draws the same paths on the UI runtime as on the JavaScript one", () => {
  const isolatedWorklets = {
    getTimelineFrame: copyToIsolatedRuntime(getTimelineFrame),
    centerFrameOnFlyer: copyToIsolatedRuntime(centerFrameOnFlyer),
    createLayerPaths: copyToIsolatedRuntime(createLayerPaths),
  };

  expect(drawEachHalfSecond(isolatedWorklets)).toEqual(drawEachHalfSecond(worklets));
});
