import { getElement } from "../../src/core/formations/getElement";
import { getInterMotion } from "../../src/core/formations/motion/getInterMotion";
import { getMotionFrame } from "../../src/core/formations/motion/getMotionFrame";
import type { Motion, TechniqueName } from "../../src/core/formations/types";
import { normalizeDegrees } from "../../src/core/formations/vectors";
import { EIGHT_WAY_BLOCKS_12_TO_22 } from "./fixtures/eightWayBlocks12To22";
import { EIGHT_WAY_BLOCKS_1_TO_11 } from "./fixtures/eightWayBlocks1To11";
import { EIGHT_WAY_RANDOMS } from "./fixtures/eightWayRandoms";
import { FOUR_WAY_BLOCKS_12_TO_22 } from "./fixtures/fourWayBlocks12To22";
import { FOUR_WAY_BLOCKS_1_TO_11 } from "./fixtures/fourWayBlocks1To11";
import { FOUR_WAY_RANDOMS } from "./fixtures/fourWayRandoms";
import { isRandomMatch, listBlockMatches, type BlockMatch } from "./fixtures/matchReading";
import { FLYER_LETTERS } from "./fixtures/parseGripList";
import { listFormationKeys, loadFormation } from "./loadPool";

const TURN_TOLERANCE_DEGREES = 15;
const FRAME_COUNT = 60;

function pairWithFormations<Reading extends { code: string }>(discipline: string, readings: Reading[]) {
  return readings.map((reading) => {
    const key = `${discipline}/${reading.code}`;
    return { key, reading, formation: loadFormation(key) };
  });
}

const randoms = [...pairWithFormations("4way", FOUR_WAY_RANDOMS), ...pairWithFormations("8way", EIGHT_WAY_RANDOMS)];
const blocks = [
  ...pairWithFormations("4way", [...FOUR_WAY_BLOCKS_1_TO_11, ...FOUR_WAY_BLOCKS_12_TO_22]),
  ...pairWithFormations("8way", [...EIGHT_WAY_BLOCKS_1_TO_11, ...EIGHT_WAY_BLOCKS_12_TO_22]),
];
const inters = blocks.flatMap((block) =>
  (["onLevel", "vertical"] as const)
    .filter((technique) => block.formation.geometry.block?.[technique])
    .map((technique) => ({ ...block, technique })),
);
const printedTurns = inters.flatMap(({ key, formation, technique }) => {
  const motion = getInterMotion(formation.geometry, technique);
  if (!motion) return [];
  return motion.subgroups.flatMap(({ slots, printedDegrees }) =>
    printedDegrees === null ? [] : [{ key, technique, motion, slots, printedDegrees }],
  );
});

/** The model's subgroups by the letters of their members in the reading. */
function describeSubgroups({ block, slotByFlyer }: BlockMatch, technique: TechniqueName) {
  const entries = block[technique]?.subgroups.map(({ slots, printedDegrees, turn }) => {
    const letters = slots.map((slot) => FLYER_LETTERS[slotByFlyer.indexOf(slot)]);
    const direction = getElement(turn, turn.length - 1) > 0 ? "clockwise" : "counterclockwise";
    return [letters.sort().join(""), { degrees: printedDegrees, direction }] as const;
  });
  return Object.fromEntries(entries ?? []);
}

/** The mean change of heading of `slots`, accumulated over the frames of `motion`. */
function measureTurnDegrees(motion: Motion, slots: readonly number[]): number {
  const getHeading = (slot: number, frameIndex: number): number =>
    getElement(getMotionFrame(motion, frameIndex / FRAME_COUNT).poses, slot).heading;
  let totalDegrees = 0;
  for (const slot of slots) {
    for (let frameIndex = 0; frameIndex < FRAME_COUNT; frameIndex++) {
      totalDegrees += normalizeDegrees(getHeading(slot, frameIndex + 1) - getHeading(slot, frameIndex));
    }
  }
  return Math.abs(totalDegrees / slots.length);
}

test("every code of the pool has one reading", () => {
  expect([...randoms, ...blocks].map(({ key }) => key).sort()).toEqual(listFormationKeys().sort());
});

test.each(randoms)("$key has the grips of its card", ({ reading, formation }) => {
  expect(isRandomMatch(reading.grips, formation)).toBe(true);
});

test.each(blocks)("$key has the grips of its card in both formations", ({ reading, formation }) => {
  expect(listBlockMatches(reading, formation)).not.toHaveLength(0);
});

test.each(inters)("$key $technique has the subgroups and arrows of its card", ({ reading, formation, technique }) => {
  const expectedEntries = reading.subgroups.map(
    ({ flyers, degrees, direction }) =>
      [flyers, { degrees: degrees ?? null, direction: direction ?? (expect.any(String) as string) }] as const,
  );
  const candidates = listBlockMatches(reading, formation).map((match) => describeSubgroups(match, technique));
  expect(candidates).toContainEqual(Object.fromEntries(expectedEntries));
});

test.each(printedTurns)("$key $technique turns slots $slots by $printedDegrees degrees", (turn) => {
  const turnedDegrees = measureTurnDegrees(turn.motion, turn.slots);
  expect(Math.abs(turnedDegrees - turn.printedDegrees)).toBeLessThanOrEqual(TURN_TOLERANCE_DEGREES);
});
