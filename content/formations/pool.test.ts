import fc from "fast-check";
import { DISCIPLINES } from "../../src/core/disciplines";
import { createTimeline } from "../../src/core/formations/motion/createTimeline";
import { createApproach, createTransition } from "../../src/core/formations/motion/createTransition";
import { getMotionFrame } from "../../src/core/formations/motion/getMotionFrame";
import { getTimelineFrame } from "../../src/core/formations/motion/getTimelineFrame";
import { getExitShape } from "../../src/core/formations/motion/planDive";
import type { Block, Discipline, Geometry, Motion, Shape } from "../../src/core/formations/types";
import { getDistance, getHeading, normalizeDegrees } from "../../src/core/formations/vectors";
import { buildDivePool } from "./buildDivePool";
import { listFormationKeys, loadEntry } from "./loadPool";
import { findFrameViolations } from "./review/findFrameViolations";
import { findViolations } from "./review/findViolations";

const divePool = buildDivePool();

function listFourWayBlockCodes(predicate: (block: Block) => boolean): string[] {
  return divePool.formations
    .filter(({ discipline, geometry: { block } }) => discipline === "4way" && block && predicate(block))
    .map(({ code }) => code);
}

function getGeometry(key: string): Geometry {
  return divePool.formations.find(({ diagramKey }) => diagramKey === key)!.geometry;
}

/** The slots of `shape` clockwise about its centre, from Point. */
function listClockwiseSlots({ poses }: Shape): number[] {
  const headings = poses.map((pose) => getHeading({ x: 0, y: 0 }, pose));
  const getAngle = (slot: number): number => (headings[slot] - headings[0] + 360) % 360;
  return poses.map((_, slot) => slot).sort((first, second) => getAngle(first) - getAngle(second));
}

function listOverlaps(motion: Motion, discipline: Discipline): string[] {
  const frames = Array.from({ length: 60 }, (_, index) => ({ ...getMotionFrame(motion, index / 60), grips: [] }));
  return frames.flatMap((frame) => findFrameViolations(frame, discipline)).map(({ message }) => message);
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

test.each(["1", "11", "12"])("8-way block %s leaves the slots in the order that it found them in", (code) => {
  const geometry = getGeometry(`8way/${code}`);
  expect(listClockwiseSlots(getExitShape(geometry))).toEqual(listClockwiseSlots(geometry.first));
});

test.each(divePool.formations)("no bodies overlap in the approach to $diagramKey", ({ geometry, discipline }) => {
  expect(listOverlaps(createApproach(geometry.first), discipline)).toEqual([]);
});

test.each([
  ["4way", "19", "9"],
  ["4way", "19", "11"],
  ["4way", "20", "22"],
  ["8way", "22", "4"],
] as const)("no bodies overlap in the tight %s transition from %s to %s", (discipline, fromCode, toCode) => {
  const [from, to] = [fromCode, toCode].map((code) => getGeometry(`${discipline}/${code}`));
  expect(listOverlaps(createTransition(getExitShape(from), to.first), discipline)).toEqual([]);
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
