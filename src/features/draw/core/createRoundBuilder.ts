import { getElement } from "../../../core/formations/getElement";
import type { PoolFormation } from "./Draw";
import { findConstraintConflict, isBlock, listAllowedFormations, type DrawRules } from "./findConstraintConflict";
import { sumPoints } from "./rounds";

/** Returns an integer from 0 to `exclusiveMax - 1`. */
export type GetRandomInt = (exclusiveMax: number) => number;

interface PoolEntry extends PoolFormation {
  useCount: number;
}

export interface RoundBuilder {
  /** Reserves the included block, and returns a function that fills a round and inserts the block into it. */
  reserveIncludedRound: () => () => string[];
  /** Reserves the opening block if `firstIsBlock` needs one, and returns a function that fills the round. */
  reserveRound: () => () => string[];
}

/**
 * Builds rounds by always picking among the least used formations that are not yet in the round. That equals drawing
 * from a container that is refilled when empty. `usedCodes` are the codes of the rounds that already exist.
 */
export function createRoundBuilder(
  rules: DrawRules,
  usedCodes: readonly string[],
  getRandomInt: GetRandomInt,
): RoundBuilder {
  const { minPoints, constraints } = rules;
  const conflict = findConstraintConflict(rules);
  if (conflict) throw new RangeError(`constraints allow no legal draw: ${conflict}`);

  const entries = listAllowedFormations(rules).map(({ code, kind, pointValue }) => ({
    code,
    kind,
    pointValue,
    useCount: usedCodes.filter((usedCode) => usedCode === code).length,
  }));

  function pickLeastUsed(candidates: PoolEntry[]): PoolEntry {
    const minUseCount = candidates.reduce((min, { useCount }) => (useCount < min ? useCount : min), Infinity);
    const leastUsed = candidates.filter(({ useCount }) => useCount === minUseCount);
    const entry = getElement(leastUsed, getRandomInt(leastUsed.length));
    entry.useCount += 1;
    return entry;
  }

  function pickRemainder(reserved: PoolEntry[]): PoolEntry[] {
    const round = [...reserved];
    while (sumPoints(round) < minPoints) round.push(pickLeastUsed(entries.filter((entry) => !round.includes(entry))));
    return round.slice(reserved.length);
  }

  return {
    reserveIncludedRound: () => {
      const includedBlock = pickLeastUsed(entries.filter(({ code }) => code === constraints.includeBlock));
      return () => {
        const round = pickRemainder([includedBlock]);
        const mustOpenRound = constraints.firstIsBlock && round[0]?.kind !== "block";
        round.splice(mustOpenRound ? 0 : getRandomInt(round.length + 1), 0, includedBlock);
        return round.map(({ code }) => code);
      };
    },
    reserveRound: () => {
      const opening = constraints.firstIsBlock ? [pickLeastUsed(entries.filter(isBlock))] : [];
      return () => [...opening, ...pickRemainder(opening)].map(({ code }) => code);
    },
  };
}
