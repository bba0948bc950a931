import fc from "fast-check";
import { BLOCK_CODES } from "../../../core/formationCodes";
import { hasLegalDraw, isLegalRound } from "../testing/drawOracle";
import { COMPETITION_CLASSES, countPoints, createSeededRandomInt, FULL_POOL, isBlockCode } from "../testing/testPool";
import { NO_CONSTRAINTS, type PoolFormation } from "./Draw";
import { findConstraintConflict } from "./findConstraintConflict";
import { generateDraw, type GenerateDrawInput } from "./generateDraw";
import { redrawRound } from "./redrawRound";

const OPEN_DRAW = { formationPool: FULL_POOL, minPoints: 5, roundCount: 10, constraints: NO_CONSTRAINTS };
const PARAMETERS = { seed: 1, numRuns: 3000 };

function createInputArbitrary(formationPool: PoolFormation[], minPoints: number, blockCodes: readonly string[]) {
  return fc.record({
    formationPool: fc.constant(formationPool),
    minPoints: fc.constant(minPoints),
    roundCount: fc.integer({ min: 1, max: 10 }),
    hasTieBreak: fc.boolean(),
    constraints: fc.record({
      firstIsBlock: fc.boolean(),
      includeBlock: fc.option(fc.constantFrom(...blockCodes), { nil: undefined, freq: 2 }),
      isIncludedInEveryRound: fc.boolean(),
      exclude: fc.subarray(formationPool.map(({ code }) => code)),
    }),
  });
}

const classInput = fc.constantFrom(...COMPETITION_CLASSES).chain(({ formationCodes, minPoints }) =>
  createInputArbitrary(
    FULL_POOL.filter(({ code }) => formationCodes.includes(code)),
    minPoints,
    BLOCK_CODES,
  ),
);
const smallPoolInput = fc
  .tuple(fc.subarray(FULL_POOL.filter(({ code }) => /^[ABC123]$/.test(code))), fc.integer({ min: 1, max: 5 }))
  .chain(([formationPool, minPoints]) => createInputArbitrary(formationPool, minPoints, ["1", "2", "3"]));
const possibleInput = fc.oneof(classInput, smallPoolInput).filter((input) => !findConstraintConflict(input));

function assertForEveryDraw(check: (rounds: string[][], input: GenerateDrawInput) => void) {
  const property = fc.property(possibleInput, fc.nat(), (input, seed) =>
    check(generateDraw(input, createSeededRandomInt(seed)), input),
  );
  fc.assert(property, PARAMETERS);
}

describe("over every class and combination of constraints", () => {
  test("every round is legal", () => {
    assertForEveryDraw((rounds, input) => expect(rounds.filter((codes) => !isLegalRound(codes, input))).toEqual([]));
  });

  test("the tie-break is extra to the requested rounds", () => {
    assertForEveryDraw((rounds, { roundCount, hasTieBreak }) =>
      expect(rounds).toHaveLength(roundCount + Number(hasTieBreak)),
    );
  });

  test("the included block is in a scheduled round", () => {
    assertForEveryDraw((rounds, { roundCount, constraints: { includeBlock } }) => {
      if (includeBlock) expect(rounds.slice(0, roundCount).flat()).toContain(includeBlock);
    });
  });

  test("no code repeats until the pool is empty, other than opening blocks and a block in every round", () => {
    assertForEveryDraw((rounds, { formationPool, constraints }) => {
      const codes = rounds.flat();
      const unusedCodes = formationPool
        .map(({ code }) => code)
        .filter((code) => ![...codes, ...constraints.exclude].includes(code));
      const mayRepeat = (code: string) =>
        unusedCodes.length === 0 ||
        (code === constraints.includeBlock && constraints.isIncludedInEveryRound) ||
        (constraints.firstIsBlock && isBlockCode(code) && !unusedCodes.some(isBlockCode));
      expect(codes.filter((code, index) => codes.indexOf(code) < index && !mayRepeat(code))).toEqual([]);
    });
  });

  test("a random source that always returns 0 still ends with legal rounds", () => {
    const property = fc.property(possibleInput, (input) =>
      generateDraw(input, () => 0).every((codes) => isLegalRound(codes, input)),
    );
    fc.assert(property, PARAMETERS);
  });

  test("a redrawn round is legal", () => {
    assertForEveryDraw((rounds, input) => {
      expect(isLegalRound(redrawRound({ ...input, rounds, roundIndex: 0 }, createSeededRandomInt(1)), input)).toBe(
        true,
      );
    });
  });
});

test("a conflict is reported exactly when brute force finds no legal draw", () => {
  const property = fc.property(
    smallPoolInput,
    (input) => (findConstraintConflict(input) === undefined) === hasLegalDraw(input),
  );
  fc.assert(property, PARAMETERS);
});

test("100,000 Open draws have the figures of a fair draw", () => {
  const getRandomInt = createSeededRandomInt(1);
  let blockFirstCount = 0;
  let sixPointCount = 0;
  for (let drawIndex = 0; drawIndex < 100_000; drawIndex += 1) {
    const rounds = generateDraw(OPEN_DRAW, getRandomInt);
    blockFirstCount += rounds.filter((codes) => isBlockCode(codes[0])).length;
    sixPointCount += rounds.filter((codes) => countPoints(codes) === 6).length;
  }
  expect(blockFirstCount / 10_000).toBeCloseTo(57.9, 0);
  expect(sixPointCount / 10_000).toBeCloseTo(38.7, 0);
});

test("the included block reaches every round and every position", () => {
  const getRandomInt = createSeededRandomInt(1);
  const input = { ...OPEN_DRAW, roundCount: 3, constraints: { ...NO_CONSTRAINTS, includeBlock: "13" } };
  const positions = Array.from({ length: 2000 }, () =>
    generateDraw(input, getRandomInt)
      .map((codes) => codes.indexOf("13"))
      .join(),
  );
  expect(new Set(positions).size).toBe(3 * 4);
});

test.each([0, 11, 2.5, NaN])("refuses roundCount %p", (roundCount) => {
  expect(() => generateDraw({ ...OPEN_DRAW, roundCount }, () => 0)).toThrow(`received ${roundCount}`);
});

test("refuses impossible constraints instead of looping", () => {
  const constraints = { firstIsBlock: true, exclude: [...BLOCK_CODES] };
  expect(() => generateDraw({ ...OPEN_DRAW, constraints }, () => 0)).toThrow("all_blocks_excluded");
});
