import type { Formation } from "../../../src/api/types";
import { getElement } from "../../../src/core/formations/getElement";
import { createTimeline, type Timeline, type TimelineStep } from "../../../src/core/formations/motion/createTimeline";
import { getTimelineFrame } from "../../../src/core/formations/motion/getTimelineFrame";
import { sumPoints } from "../../../src/features/draw/core/rounds";
import { toFrameCount, type Scene, type Shot, type TitlePanel } from "./Scene";
import { alignPosterShot } from "./shots";

/** The second page shows the transition back to the first formation, and any slot switch. */
const PAGE_COUNT = 2;
const MS_PER_POINT = { "4way": 1100, "8way": 1400 };
const HOLD_SEC = 0.5;

function createPointShots(timeline: Timeline, { startMs, completionMs }: TimelineStep, panel: TitlePanel): Shot[] {
  const motionFrameCount = toFrameCount((completionMs - startMs) / 1000);
  return Array.from({ length: motionFrameCount }, (_, index) => ({
    frame: getTimelineFrame(timeline, startMs + ((completionMs - startMs) * (index + 1)) / motionFrameCount),
    panel,
    frameCount: index === motionFrameCount - 1 ? toFrameCount(HOLD_SEC) : 1,
  }));
}

/** Two pages of a dive from an open start, with the current formation and point shown. */
export function createDiveScene(formations: readonly Formation[]): Scene {
  const { discipline } = getElement(formations, 0);
  const pointCount = PAGE_COUNT * sumPoints(formations);
  const timeline = createTimeline(formations, { pointCount, durationMs: pointCount * MS_PER_POINT[discipline] });
  const codes = formations.map(({ code }) => code);
  const shotsByPoint = timeline.steps.map((step, index) =>
    createPointShots(timeline, step, {
      kind: "title",
      codes,
      activeIndex: step.formationIndex,
      name: getElement(timeline.motions, step.motionIndex).to.name,
      label: `Point ${index + 1} of ${pointCount}`,
    }),
  );
  const posterIndex = shotsByPoint.slice(0, Math.ceil(pointCount / 3)).flat().length - 1;
  const shots = alignPosterShot(shotsByPoint.flat(), posterIndex);
  return { discipline, shots, approachShotCount: getElement(shotsByPoint, 0).length - 1 };
}
