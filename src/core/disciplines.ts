import type { Discipline } from "../api/types";

export const DISCIPLINES: readonly Discipline[] = ["4way", "8way"];

export const DISCIPLINE_LABELS: Record<Discipline, string> = { "4way": "4-way", "8way": "8-way" };

/** For route parameters, which can hold any text. */
export function parseDiscipline(text: string | undefined): Discipline | undefined {
  return DISCIPLINES.find((discipline) => discipline === text);
}
