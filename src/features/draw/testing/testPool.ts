import { COMPETITION_CLASSES } from "../../../../content/formations/classes";
import type { Discipline } from "../../../api/types";
import { CODE_POOL } from "../core/codePool";
import { createDrawPool, type DrawPool } from "../core/drawPool";

export { COMPETITION_CLASSES };
export const FULL_POOL = CODE_POOL;

export function createTestPool(discipline: Discipline = "4way"): DrawPool {
  const classes = COMPETITION_CLASSES.filter((competitionClass) => competitionClass.discipline === discipline);
  return createDrawPool(FULL_POOL, classes) as DrawPool;
}

export const isBlockCode = (code: string | undefined) => /^\d/.test(code ?? "");

export const countPoints = (codes: string[]) => codes.length + codes.filter(isBlockCode).length;

/** The Park-Miller generator. Its period of 2^31 - 2 is far above what a test draws from it. */
export function createSeededRandomInt(seed: number): (exclusiveMax: number) => number {
  const modulus = 2 ** 31 - 1;
  let state = (Math.abs(seed) % (modulus - 1)) + 1;
  return (exclusiveMax) => {
    state = (state * 48_271) % modulus;
    return state % exclusiveMax;
  };
}
