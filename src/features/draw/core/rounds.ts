import { formatCount } from "../../../core/formatCount";
import { CODE_POOL } from "./codePool";
import type { Draw, PoolFormation } from "./Draw";

type Schedule = Pick<Draw, "rounds" | "hasTieBreak">;

export function isTieBreakRound({ rounds, hasTieBreak }: Schedule, roundIndex: number): boolean {
  return hasTieBreak && roundIndex === rounds.length - 1;
}

/** "Round 3" or "Tie-break". */
export function getRoundLabel(draw: Schedule, roundIndex: number): string {
  return isTieBreakRound(draw, roundIndex) ? "Tie-break" : `Round ${roundIndex + 1}`;
}

/** "10 rounds" or "10 rounds + tie-break". */
export function formatRoundCount({ rounds, hasTieBreak }: Schedule): string {
  return hasTieBreak ? `${formatCount(rounds.length - 1, "round")} + tie-break` : formatCount(rounds.length, "round");
}

export function sumPoints(formations: readonly PoolFormation[]): number {
  return formations.reduce((total, { pointValue }) => total + pointValue, 0);
}

/** Returns the formations of `codes` in order, without the codes that `formationPool` lacks. */
export function findFormations<Item extends PoolFormation>(
  codes: readonly string[],
  formationPool: readonly Item[],
): Item[] {
  return codes.flatMap((code) => formationPool.find((formation) => formation.code === code) ?? []);
}

/** The point total of `codes`. A formation that the coaches have withdrawn still counts. */
export function countRoundPoints(codes: readonly string[]): number {
  return sumPoints(findFormations(codes, CODE_POOL));
}
