import fc from "fast-check";
import { DISCIPLINES } from "../../src/core/disciplines";
import { createTimeline } from "../../src/core/formations/motion/createTimeline";
import { getTimelineFrame } from "../../src/core/formations/motion/getTimelineFrame";
import type { Block } from "../../src/core/formations/types";
import { getDistance, normalizeDegrees } from "../../src/core/formations/vectors";
import { buildDivePool } from "./buildDivePool";
import { listFormationKeys, loadEntry } from "./loadPool";
import { findViolations } from "./review/findViolations";

const divePool = buildDivePool();

function listFourWayBlockCodes(predicate: (block: Block) => boolean): string[] {
  return divePool.formations
    .filter(({ discipline, geometry: { block } }) => discipline === "4way" && block && predicate(block))
    .map(({ code }) => code);
}

test.each(listFormationKeys())("%s breaks no rule of the model", (key) => {
  expect(findViolations(loadEntry(key))).toEqual([]);
});

test("4-way blocks 6, 11, 13, 18, 21 and 22 have a vertical technique", () => {
  expect(listFourWayBlockCodes((block) => block.vertical !== undefined)).toEqual(["6", "11", "13", "18", "21", "22"]);
});

test("4-way blocks 3, 5, 10, 12, 16 and 17 switch slots", () => {
  const codes = listFourWayBlockCodes((block) => block.nextSlots.some((nextSlot, slot) => nextSlot !== slot));
  expect(codes).toEqual(["3", "5", "10", "12", "16", "17"]);
});

test("the published pool is under 300 KB", () => {
  expect(Buffer.byteLength(JSON.stringify(divePool))).toBeLessThan(300_000);
});

test.each(DISCIPLINES)("no flyer jumps between the points of a %s dive", (discipline) => {
  const formations = fc.constantFrom(...divePool.formations.filter((formation) => formation.discipline === discipline));
  const techniques = fc.constantFrom("onLevel" as const, "vertical" as const);
  fc.assert(
    fc.property(fc.array(formations, { minLength: 1, maxLength: 4 }), techniques, (sequence, technique) => {
      const timeline = createTimeline(sequence, { pointCount: 12, durationMs: 35_000, technique });
      for (const { startMs } of timeline.steps.slice(1)) {
        const previousPoses = getTimelineFrame(timeline, startMs - 1).poses;
        getTimelineFrame(timeline, startMs).poses.forEach((pose, flyer) => {
          expect(getDistance(pose, previousPoses[flyer])).toBeLessThan(1);
          expect(Math.abs(normalizeDegrees(pose.heading - previousPoses[flyer].heading))).toBeLessThan(1);
        });
      }
    }),
    { seed: 1, numRuns: 12 },
  );
});
