import type { Discipline } from "../../../api/types";
import { formatSequence, parseCodesParameter } from "../../../core/codeSequence";
import { parseDiscipline } from "../../../core/disciplines";
import { BLOCK_CODES, RANDOM_CODES } from "../../../core/formationCodes";
import { MAX_ROUND_LENGTH } from "../../draw/core/Draw";
import { MAX_TITLE_LENGTH } from "../../timer/core/TimerSession";

/** Route parameters, which can hold any text and can be repeated. */
export type RehearsalParameters = Partial<
  Record<"discipline" | "codes" | "title" | "drawId" | "roundIndex", string | string[]>
>;

export interface RehearsalRound {
  discipline: Discipline;
  codes: string[];
  title: string;
  /** Present when the round was opened from a saved draw. */
  source?: { drawId: string; roundIndex: number };
}

function isFormationCode(code: string): boolean {
  return RANDOM_CODES.includes(code) || BLOCK_CODES.includes(code);
}

/** Returns undefined unless the parameters name a discipline and 1 to 12 formation codes. */
export function parseRehearsalParameters(parameters: RehearsalParameters): RehearsalRound | undefined {
  const discipline = parseDiscipline(parameters.discipline?.toString());
  const codes = parseCodesParameter(parameters.codes?.toString() ?? "");
  if (!discipline || codes.length > MAX_ROUND_LENGTH || !codes.every(isFormationCode)) return undefined;

  const title = parameters.title?.toString().trim().slice(0, MAX_TITLE_LENGTH) || formatSequence(codes);
  const drawId = parameters.drawId?.toString();
  const roundIndex = Number(parameters.roundIndex);
  const source = drawId && Number.isInteger(roundIndex) && roundIndex >= 0 ? { drawId, roundIndex } : undefined;
  return { discipline, codes, title, source };
}
