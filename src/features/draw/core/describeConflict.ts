import { formatCount } from "../../../core/formatCount";
import { findConstraintConflict, listAllowedFormations, type DrawRules } from "./findConstraintConflict";
import { sumPoints } from "./rounds";

/** Returns the reason why no draw can be made, in the user's words, or undefined when one can. */
export function describeConflict(rules: DrawRules, className: string): string | undefined {
  const { includeBlock } = rules.constraints;
  switch (findConstraintConflict(rules)) {
    case "included_block_outside_class":
      return `Block ${includeBlock} is not in the ${className} class. Choose another block or class.`;
    case "included_block_excluded":
      return `Block ${includeBlock} is both included and excluded.`;
    case "class_has_no_blocks":
      return `The first point must be a block, but the ${className} class has no blocks.`;
    case "all_blocks_excluded":
      return "The first point must be a block, but every block is excluded.";
    case "too_few_points":
      return `A round needs ${rules.minPoints} points, but the formations left are worth ${formatCount(sumPoints(listAllowedFormations(rules)), "point")}. Exclude fewer.`;
    case undefined:
      return undefined;
  }
}
