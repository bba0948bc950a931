import { createRoundBuilder, type GetRandomInt } from "./createRoundBuilder";
import type { DrawRules } from "./findConstraintConflict";

export const MAX_ROUND_COUNT = 10;

export interface GenerateDrawInput extends DrawRules {
  roundCount: number;
  /** Appends one round to the `roundCount` scheduled ones. */
  hasTieBreak?: boolean;
}

/** Throws a `RangeError` for a `roundCount` out of range, and for constraints that `findConstraintConflict` refuses. */
export function generateDraw(input: GenerateDrawInput, getRandomInt: GetRandomInt): string[][] {
  const { roundCount, minPoints, hasTieBreak, constraints } = input;
  if (!Number.isInteger(roundCount) || roundCount < 1 || roundCount > MAX_ROUND_COUNT) {
    throw new RangeError(`roundCount must be an integer between 1 and ${MAX_ROUND_COUNT}; received ${roundCount}`);
  }
  if (!Number.isInteger(minPoints) || minPoints < 1) {
    throw new RangeError(`minPoints must be a positive integer; received ${minPoints}`);
  }

  const { reserveIncludedRound, reserveRound } = createRoundBuilder(input, [], getRandomInt);
  const isIncludedInEveryRound = Boolean(constraints.includeBlock && constraints.isIncludedInEveryRound);
  const reserveNextRound = isIncludedInEveryRound ? reserveIncludedRound : reserveRound;

  // Every reservation precedes any filling. Otherwise the early rounds could use up the blocks that later ones need.
  const includedRound = constraints.includeBlock ? reserveIncludedRound() : undefined;
  const reservedRounds = Array.from({ length: includedRound ? roundCount - 1 : roundCount }, reserveNextRound);
  if (includedRound) reservedRounds.splice(getRandomInt(roundCount), 0, includedRound);

  const rounds = reservedRounds.map((fillRound) => fillRound());
  if (!hasTieBreak) return rounds;
  const fillTieBreak = reserveNextRound();
  return [...rounds, fillTieBreak()];
}
