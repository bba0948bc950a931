import type { CompetitionClass } from "../../../api/types";
import type { DrawPool } from "./drawPool";
import { listRoundWarnings } from "./listRoundWarnings";
import type { ParsedDraw } from "./parseDrawText";

/** One or two rounds fit several classes by chance. */
const MIN_ROUND_COUNT = 3;

/** Returns the class that the text names; else the default if the rounds obey it; else the smallest class they obey. */
export function inferClass({ rounds, className }: ParsedDraw, pool: DrawPool): CompetitionClass {
  const namedClass = pool.classes.find(({ name }) => name === className);
  if (namedClass) return namedClass;
  if (rounds.length < MIN_ROUND_COUNT) return pool.defaultClass;

  const isObeyed = (competitionClass: CompetitionClass): boolean =>
    rounds.every(
      (_, index) => listRoundWarnings({ rounds, formationPool: pool.formations, competitionClass }, index).length === 0,
    );
  const classesBySize = [...pool.classes].sort(
    (first, second) => first.formationCodes.length - second.formationCodes.length,
  );
  return [pool.defaultClass, ...classesBySize].find(isObeyed) ?? pool.defaultClass;
}
