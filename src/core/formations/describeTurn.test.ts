import { describeInterTurn, describeTurn } from "./describeTurn";
import { mirrorFormation } from "./mirrorFormation";
import { createTransition } from "./motion/createTransition";
import { getInterMotion } from "./motion/getInterMotion";
import { STAR_SHAPE, SWITCHING_BLOCK } from "./testing/testFormations";

test("gives the printed degrees, the direction and the partner", () => {
  expect(describeTurn(getInterMotion(SWITCHING_BLOCK.geometry)!, "4way", 0)).toBe(
    "Turn 360° left with Outside Center.",
  );
});

test("says who goes over and under in a vertical technique", () => {
  const motion = getInterMotion(SWITCHING_BLOCK.geometry, "vertical")!;
  expect(describeTurn(motion, "4way", 1)).toBe("Turn 360° left with Point, going over.");
  expect(describeTurn(motion, "4way", 3)).toBe("Turn 360° right with Inside Center, going under.");
});

test("a mirrored block turns the other way", () => {
  const motion = getInterMotion(mirrorFormation(SWITCHING_BLOCK).geometry)!;
  expect(describeTurn(motion, "4way", 0)).toBe("Turn 360° right with Outside Center.");
});

test("a flyer who does not turn holds their heading", () => {
  expect(describeTurn(createTransition(STAR_SHAPE, STAR_SHAPE), "4way", 0)).toBe("Hold your heading.");
});

test("an inter's turn without printed degrees is given as an estimate", () => {
  const motion = getInterMotion(SWITCHING_BLOCK.geometry)!;
  const subgroups = motion.subgroups.map((subgroup) => ({ ...subgroup, printedDegrees: null }));
  expect(describeInterTurn({ ...motion, subgroups }, "4way", 0)).toBe("Turn about 360° left with Outside Center.");
});
