import type { CompetitionClass } from "../../../api/types";
import { BLOCK_CODES } from "../../../core/formationCodes";
import { DEFAULT_CLASS_ID, type DrawConstraints, type PoolFormation } from "./Draw";
import type { DrawRules } from "./findConstraintConflict";

/** One discipline's formations and classes. */
export interface DrawPool<Item extends PoolFormation = PoolFormation> {
  formations: Item[];
  classes: CompetitionClass[];
  defaultClass: CompetitionClass;
}

/** Returns undefined while the catalogue has no formation or no class of the discipline. */
export function createDrawPool<Item extends PoolFormation>(
  formations: Item[],
  classes: CompetitionClass[],
): DrawPool<Item> | undefined {
  const defaultClass = classes.find(({ id }) => id === DEFAULT_CLASS_ID) ?? classes[0];
  return defaultClass && formations.length > 0 ? { formations, classes, defaultClass } : undefined;
}

/** Falls back to the default class, because the disciplines have different classes and a class can be withdrawn. */
export function getClass({ classes, defaultClass }: DrawPool, classId: string): CompetitionClass {
  return classes.find(({ id }) => id === classId) ?? defaultClass;
}

export function countBlocks({ formationCodes }: CompetitionClass): number {
  return formationCodes.filter((code) => BLOCK_CODES.includes(code)).length;
}

/** The point totals that a round of the class can have. Only a block can take it past the minimum. */
export function listLegalTotals(competitionClass: CompetitionClass): number[] {
  const { minPoints } = competitionClass;
  return countBlocks(competitionClass) > 0 ? [minPoints, minPoints + 1] : [minPoints];
}

export function createDrawRules(pool: DrawPool, classId: string, constraints: DrawConstraints): DrawRules {
  const { formationCodes, minPoints } = getClass(pool, classId);
  return { formationPool: pool.formations.filter(({ code }) => formationCodes.includes(code)), minPoints, constraints };
}
