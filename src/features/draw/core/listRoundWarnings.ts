import type { CompetitionClass } from "../../../api/types";
import { formatCount } from "../../../core/formatCount";
import type { PoolFormation } from "./Draw";
import { listLegalTotals } from "./drawPool";
import { countRoundPoints } from "./rounds";

export interface RoundWarning {
  /** In the user's words. */
  message: string;
  /** The formation that the warning concerns, if it concerns one. */
  code?: string;
}

export interface WarningContext {
  rounds: string[][];
  formationPool: readonly PoolFormation[];
  competitionClass: CompetitionClass;
}

function describeCodeProblem(context: WarningContext, roundIndex: number, code: string): string | undefined {
  const { rounds, formationPool, competitionClass } = context;
  const codes = rounds[roundIndex] ?? [];
  if (!formationPool.some((formation) => formation.code === code)) return `${code} is not in the dive pool.`;
  if (!competitionClass.formationCodes.includes(code)) return `${code} is not in the ${competitionClass.name} class.`;
  if (codes.indexOf(code) !== codes.lastIndexOf(code)) return `${code} is repeated in this round.`;

  const firstRoundIndex = rounds.findIndex((round) => round.includes(code));
  if (firstRoundIndex === roundIndex) return undefined;
  // A small pool runs out and is refilled, after which a repeat is legal.
  const usedCodes = new Set(rounds.flat());
  const isPoolExhausted = competitionClass.formationCodes.every((classCode) => usedCodes.has(classCode));
  return isPoolExhausted ? undefined : `${code} is also in round ${firstRoundIndex + 1}.`;
}

function describeLengthProblem(codes: string[], competitionClass: CompetitionClass): string | undefined {
  const { name, minPoints } = competitionClass;
  const points = countRoundPoints(codes);
  const legalTotals = listLegalTotals(competitionClass);
  if (!legalTotals.includes(points)) {
    return `This round has ${formatCount(points, "point")}. ${name} rounds have ${legalTotals.join(" or ")}.`;
  }
  // A round stops on reaching the minimum, so only a closing block takes it one point further.
  const isCompleteEarlier = countRoundPoints(codes.slice(0, -1)) >= minPoints;
  return isCompleteEarlier ? `This round already has ${minPoints} points before ${codes.at(-1)}.` : undefined;
}

/** Lists how a round departs from the rules of its class. None of these prevents saving it. */
export function listRoundWarnings(context: WarningContext, roundIndex: number): RoundWarning[] {
  const codes = context.rounds[roundIndex] ?? [];
  const warnings = [...new Set(codes)].flatMap((code): RoundWarning[] => {
    const message = describeCodeProblem(context, roundIndex, code);
    return message === undefined ? [] : [{ code, message }];
  });

  const message = describeLengthProblem(codes, context.competitionClass);
  return message === undefined ? warnings : [...warnings, { message }];
}
