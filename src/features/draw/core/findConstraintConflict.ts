import type { DrawConstraints, PoolFormation } from "./Draw";
import { sumPoints } from "./rounds";

export interface DrawRules {
  /** The formations of the class. */
  formationPool: readonly PoolFormation[];
  minPoints: number;
  constraints: DrawConstraints;
}

export type ConstraintConflict =
  | "included_block_outside_class"
  | "included_block_excluded"
  | "class_has_no_blocks"
  | "all_blocks_excluded"
  | "too_few_points";

export function isBlock({ kind }: PoolFormation): boolean {
  return kind === "block";
}

export function listAllowedFormations({ formationPool, constraints }: DrawRules): PoolFormation[] {
  return formationPool.filter(({ code }) => !constraints.exclude.includes(code));
}

/** Returns the reason why no legal draw exists, or undefined when one does. */
export function findConstraintConflict(rules: DrawRules): ConstraintConflict | undefined {
  const { firstIsBlock, includeBlock, exclude } = rules.constraints;
  const classBlocks = rules.formationPool.filter(isBlock);
  const allowedFormations = listAllowedFormations(rules);

  if (includeBlock && !classBlocks.some(({ code }) => code === includeBlock)) return "included_block_outside_class";
  if (includeBlock && exclude.includes(includeBlock)) return "included_block_excluded";
  if (firstIsBlock && classBlocks.length === 0) return "class_has_no_blocks";
  if (firstIsBlock && !allowedFormations.some(isBlock)) return "all_blocks_excluded";
  if (sumPoints(allowedFormations) < rules.minPoints) return "too_few_points";
  return undefined;
}
