import { createSeededRandomInt, FULL_POOL } from "../testing/testPool";
import { NO_CONSTRAINTS } from "./Draw";
import { generateDraw } from "./generateDraw";
import { redrawRound } from "./redrawRound";

const RULES = { formationPool: FULL_POOL, minPoints: 5, constraints: NO_CONSTRAINTS };

test.each([1, 2, 3, 4, 5])("uses no formation of the other rounds (seed %p)", (seed) => {
  const getRandomInt = createSeededRandomInt(seed);
  const rounds = generateDraw({ ...RULES, roundCount: 10 }, getRandomInt);
  const codes = redrawRound({ ...RULES, rounds, roundIndex: 0 }, getRandomInt);
  expect(codes.filter((code) => rounds.slice(1).flat().includes(code))).toEqual([]);
});

test("keeps the included block in its round", () => {
  const constraints = { ...NO_CONSTRAINTS, includeBlock: "13" };
  const input = { ...RULES, constraints, rounds: [["A", "13", "5"]], roundIndex: 0 };
  expect(redrawRound(input, createSeededRandomInt(1))).toContain("13");
});

test("returns the old round when it is the only legal one", () => {
  const input = { ...RULES, formationPool: FULL_POOL.slice(0, 1), minPoints: 1, rounds: [["A"]], roundIndex: 0 };
  expect(redrawRound(input, createSeededRandomInt(1))).toEqual(["A"]);
});
