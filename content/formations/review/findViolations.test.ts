import { getShapeFrame } from "../../../src/core/formations/motion/getMotionFrame";
import { STAR_SHAPE } from "../../../src/core/formations/testing/testFormations";
import { source as zigZag } from "../4way/21";
import { source as star } from "../4way/M";
import { mirrorShape, reassignShape } from "../pieces";
import type { BlockSource, FormationSource, FourWaySlot } from "../source";
import { findFrameViolations } from "./findFrameViolations";
import { findViolations } from "./findViolations";

function findBrokenRules(source: FormationSource): string[] {
  const code = "inter" in source ? "21" : "M";
  return findViolations({ discipline: "4way", code, source }).map((violation) => violation.rule);
}

function findRulesWithPointAt(y: number, height: number): string[] {
  const poses = [{ x: 0, y, heading: 180, height }, ...STAR_SHAPE.poses.slice(1)];
  return findFrameViolations({ ...getShapeFrame(STAR_SHAPE), poses }, "4way").map((violation) => violation.rule);
}

function createBlock(inter: BlockSource<FourWaySlot>["inter"]): BlockSource<FourWaySlot> {
  return { first: zigZag.first, second: zigZag.second, inter };
}

test("reports a grip that is out of reach", () => {
  expect(findRulesWithPointAt(-220, 0)).toContain("reach");
});

test("reports flyers who overlap on the same level", () => {
  expect(findRulesWithPointAt(100, 0)).toContain("overlap");
});

test("lets a raised flyer pass over another", () => {
  expect(findRulesWithPointAt(100, 60)).not.toContain("overlap");
});

test("reports a hand that holds two grips", () => {
  const grips = [...star.first.grips, "P left > IC right arm" as const];
  expect(findBrokenRules({ first: { ...star.first, grips } })).toContain("hands");
});

test("reports grips whose sides contradict the rough poses", () => {
  expect(findBrokenRules({ first: { ...star.first, grips: mirrorShape(star.first).grips } })).not.toEqual([]);
});

test("reports a subgroup that no grip joins", () => {
  const block = createBlock([
    { slots: ["P", "T"], turn: -360 },
    { slots: ["OC", "IC"], turn: -360 },
  ]);
  expect(findBrokenRules(block)).toContain("subgroups");
});

test("reports turns that cannot lead to the second shape", () => {
  const block = createBlock([
    { slots: ["P", "OC"], turn: -360 },
    { slots: ["IC", "T"], turn: -180 },
  ]);
  expect(findBrokenRules(block)).toContain("degrees");
});

test("accepts a mirrored shape with exchanged flyers", () => {
  expect(findBrokenRules({ first: reassignShape(mirrorShape(star.first), { P: "OC", OC: "P" }) })).toEqual([]);
});

test("refuses subgroups that leave out a slot", () => {
  expect(() => findBrokenRules(createBlock([{ slots: ["P", "OC"], turn: 360 }]))).toThrow("each slot once");
});

test("refuses nextSlots that put two flyers in one slot", () => {
  expect(() => findBrokenRules({ ...zigZag, nextSlots: { P: "OC" } })).toThrow("permutation");
});
