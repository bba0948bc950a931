import type { Discipline, Formation } from "../../../api/types";

export const DEFAULT_CLASS_ID = "open";
export const MAX_DRAW_NAME_LENGTH = 60;
export const MAX_POSTED_ROUND_COUNT = 30;
export const MAX_ROUND_LENGTH = 12;

export type PoolFormation = Pick<Formation, "code" | "kind" | "pointValue">;

export interface DrawConstraints {
  firstIsBlock: boolean;
  includeBlock?: string;
  /** Places `includeBlock` in every round instead of one. */
  isIncludedInEveryRound?: boolean;
  exclude: string[];
}

export const NO_CONSTRAINTS: DrawConstraints = { firstIsBlock: false, exclude: [] };

export interface Draw {
  id: string;
  name: string;
  discipline: Discipline;
  classId: string;
  /** The class's name when the draw was saved. */
  className: string;
  constraints: DrawConstraints;
  /** The formation codes of each round. With `hasTieBreak`, the last round is the tie-break. */
  rounds: string[][];
  hasTieBreak: boolean;
  /** An ISO 8601 instant. */
  createdAt: string;
}

export type NewDraw = Omit<Draw, "id" | "createdAt">;

/** Puts a name on one line, within the length limit. */
export function normalizeDrawName(text: string): string {
  return [...text.replace(/\s+/g, " ").trim()].slice(0, MAX_DRAW_NAME_LENGTH).join("").trim();
}
