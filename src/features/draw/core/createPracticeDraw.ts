import type { GetRandomInt } from "./createRoundBuilder";
import { DEFAULT_CLASS_ID, NO_CONSTRAINTS, type DrawConstraints, type NewDraw } from "./Draw";
import { createDrawRules, getClass, type DrawPool } from "./drawPool";
import { isBlock } from "./findConstraintConflict";
import { generateDraw, MAX_ROUND_COUNT } from "./generateDraw";

export interface GeneratorSettings {
  classId: string;
  roundCount: number;
  hasTieBreak: boolean;
  constraints: DrawConstraints;
}

export const DEFAULT_GENERATOR_SETTINGS: GeneratorSettings = {
  classId: DEFAULT_CLASS_ID,
  roundCount: MAX_ROUND_COUNT,
  hasTieBreak: false,
  constraints: NO_CONSTRAINTS,
};

export function createPracticeDraw(pool: DrawPool, settings: GeneratorSettings, getRandomInt: GetRandomInt): NewDraw {
  const { roundCount, hasTieBreak, constraints } = settings;
  const { id: classId, name: className, discipline } = getClass(pool, settings.classId);
  const rules = createDrawRules(pool, classId, constraints);
  const rounds = generateDraw({ ...rules, roundCount, hasTieBreak }, getRandomInt);
  return { name: "Practice draw", discipline, classId, className, constraints, rounds, hasTieBreak };
}

/** One round per block of `blockCodes`, which opens it. No other block appears. */
export function createTrainingDraw(pool: DrawPool, blockCodes: readonly string[], getRandomInt: GetRandomInt): NewDraw {
  const poolBlockCodes = pool.formations.filter(isBlock).map(({ code }) => code);
  const exclude = poolBlockCodes.filter((code) => !blockCodes.includes(code));
  const roundCount = Math.min(poolBlockCodes.length - exclude.length, MAX_ROUND_COUNT);
  const settings = { ...DEFAULT_GENERATOR_SETTINGS, roundCount, constraints: { firstIsBlock: true, exclude } };
  return { ...createPracticeDraw(pool, settings, getRandomInt), name: "Block training" };
}
