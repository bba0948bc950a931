import type { CompetitionClass } from "../../../api/types";
import { MAX_POSTED_ROUND_COUNT, MAX_ROUND_LENGTH, NO_CONSTRAINTS, normalizeDrawName, type NewDraw } from "./Draw";
import type { DrawPool } from "./drawPool";
import { inferClass } from "./inferClass";
import { listRoundWarnings, type RoundWarning } from "./listRoundWarnings";
import { quoteText, type DrawTextError, type ParsedDraw } from "./parseDrawText";
import { getRoundLabel } from "./rounds";
import type { Line } from "./text/readLines";
import type { Token } from "./text/readTokens";

const MAX_QUOTED_LINE_COUNT = 3;

export interface ReviewedRound {
  label: string;
  tokens: Token[];
  errors: DrawTextError[];
  warnings: RoundWarning[];
}

export interface PostedDrawReview {
  draw: NewDraw;
  canSave: boolean;
  rounds: ReviewedRound[];
  /** Why the text as a whole cannot be read. `rounds` is then empty. */
  textError?: string;
  /** Asks what a column of numbers is. The draw cannot be saved until it is answered. */
  columnError?: DrawTextError;
  /** How ambiguous parts of the text were read. */
  notes: string[];
}

function findTextError({ errors, roundLines }: ParsedDraw): string | undefined {
  if (roundLines.length > MAX_POSTED_ROUND_COUNT) {
    return `This text has ${roundLines.length} rounds. A draw can have up to ${MAX_POSTED_ROUND_COUNT}.`;
  }
  const longRoundIndex = roundLines.findIndex(({ tokens }) => tokens.length > MAX_ROUND_LENGTH);
  if (longRoundIndex >= 0) {
    return `Round ${longRoundIndex + 1} has more than ${MAX_ROUND_LENGTH} entries. Put each round on its own line.`;
  }
  return errors.find(({ roundIndex, column }) => roundIndex === undefined && !column)?.message;
}

function listNotes({ hasBareNumberLabels, skippedLines }: ParsedDraw): string[] {
  const quotedLines = skippedLines.slice(0, MAX_QUOTED_LINE_COUNT).map(quoteText).join(", ");
  const remainingCount = skippedLines.length - MAX_QUOTED_LINE_COUNT;
  return [
    hasBareNumberLabels && "The numbers that start the lines were read as round numbers, not as blocks.",
    skippedLines.length > 0 &&
      `Not read as a round: ${quotedLines}${remainingCount > 0 ? ` and ${remainingCount} more` : ""}`,
  ].filter((note) => note !== false);
}

function listLineWarnings({ label, tokens }: Line, roundIndex: number): RoundWarning[] {
  const letters = tokens.filter(({ isFromLetterRun }) => isFromLetterRun).map(({ text }) => text);
  return [
    typeof label === "number" && label !== roundIndex + 1 && `The text calls this round ${label}.`,
    letters.length > 0 && `Joined letters were read as ${letters.join(", ")}.`,
  ].flatMap((message) => (message ? [{ message }] : []));
}

/** Builds the preview of a parsed text. Without `selectedClass`, the class is inferred. */
export function reviewPostedDraw(
  parsed: ParsedDraw,
  pool: DrawPool,
  selectedClass?: CompetitionClass,
): PostedDrawReview {
  const { rounds, hasTieBreak } = parsed;
  const textError = findTextError(parsed);
  const columnError = parsed.errors.find(({ column }) => column);
  const competitionClass = selectedClass ?? (textError ? pool.defaultClass : inferClass(parsed, pool));
  const { id: classId, name: className, discipline } = competitionClass;
  const name = normalizeDrawName(parsed.title ?? "") || "Posted draw";

  const reviewRound = (line: Line, index: number): ReviewedRound => {
    const errors = parsed.errors.filter(({ roundIndex }) => roundIndex === index);
    const ruleWarnings = listRoundWarnings({ rounds, formationPool: pool.formations, competitionClass }, index);
    const warnings = errors.length > 0 || columnError ? [] : [...listLineWarnings(line, index), ...ruleWarnings];
    return { label: getRoundLabel(parsed, index), tokens: line.tokens, errors, warnings };
  };

  return {
    draw: { name, discipline, classId, className, constraints: NO_CONSTRAINTS, rounds, hasTieBreak },
    canSave: rounds.length > 0 && parsed.errors.length === 0 && textError === undefined,
    rounds: textError ? [] : parsed.roundLines.map(reviewRound),
    textError,
    columnError,
    notes: listNotes(parsed),
  };
}
