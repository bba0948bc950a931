import { createRoundBuilder, type GetRandomInt } from "./createRoundBuilder";
import type { DrawRules } from "./findConstraintConflict";

/** A pool can be so small that the old round is the only legal one, so the attempts are bounded. */
const MAX_ATTEMPT_COUNT = 20;

interface RedrawInput extends DrawRules {
  rounds: string[][];
  roundIndex: number;
}

/** Returns a new round from the formations that the other rounds use least. It keeps the included block. */
export function redrawRound(input: RedrawInput, getRandomInt: GetRandomInt): string[] {
  const { rounds, roundIndex, constraints } = input;
  const oldRound = rounds[roundIndex] ?? [];
  const usedCodes = rounds.filter((_, index) => index !== roundIndex).flat();
  const { includeBlock, isIncludedInEveryRound } = constraints;
  const needsIncludedBlock = includeBlock && (isIncludedInEveryRound || oldRound.includes(includeBlock));

  for (let attemptCount = 0; attemptCount < MAX_ATTEMPT_COUNT; attemptCount += 1) {
    const builder = createRoundBuilder(input, usedCodes, getRandomInt);
    const fillRound = needsIncludedBlock ? builder.reserveIncludedRound() : builder.reserveRound();
    const round = fillRound();
    if (round.join() !== oldRound.join()) return round;
  }
  return oldRound;
}
