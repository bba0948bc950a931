import type { PoolFormation } from "./Draw";
import { classifyLines } from "./text/classifyLines";
import { findDoubtfulColumn, type DoubtfulColumn } from "./text/findDoubtfulColumn";
import { isColumnHeader, readHeading, readSharedHeading, type Heading } from "./text/heading";
import { readLines, type Line } from "./text/readLines";
import { readNumber, type Token } from "./text/readTokens";
import { formatSuggestion, suggestCodes } from "./text/suggestCodes";

export const MAX_DRAW_TEXT_LENGTH = 10_000;
const MAX_QUOTED_LENGTH = 24;
const MAX_QUOTED_NUMBER_COUNT = 4;

export interface DrawTextError {
  /** In the user's words. */
  message: string;
  roundIndex?: number;
  token?: Token;
  /** Replacements for `token`. */
  suggestions: string[];
  /** The numbers that were read as blocks but may be something else. */
  column?: DoubtfulColumn;
}

export interface ParseOptions {
  /** The user has answered that the numbers of a doubtful column are blocks. */
  areNumbersBlocks?: boolean;
}

export interface ParsedDraw extends Heading {
  /** The valid codes of each round. They are the whole draw only when `errors` is empty. */
  rounds: string[][];
  errors: DrawTextError[];
  hasTieBreak: boolean;
  /** The label and every token of each round, valid or not. */
  roundLines: Line[];
  /** Lines that are neither the title nor a round. */
  skippedLines: string[];
  /** The numbers that open the lines count 1, 2, 3, and were read as labels instead of blocks. */
  hasBareNumberLabels: boolean;
}

export function quoteText(text: string): string {
  return `“${text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text}”`;
}

function createTokenError(token: Token, roundIndex: number, poolCodes: ReadonlySet<string>): DrawTextError {
  const suggestions = suggestCodes(token.text, poolCodes);
  const advice =
    suggestions.length > 0
      ? `Did you mean ${suggestions.map(formatSuggestion).join(" or ")}?`
      : "Use A to Q and 1 to 22.";
  return { message: `${quoteText(token.text)} is not a formation. ${advice}`, roundIndex, token, suggestions };
}

function createColumnError(column: DoubtfulColumn): DrawTextError {
  const numbers = column.tokens.slice(0, MAX_QUOTED_NUMBER_COUNT).map(({ text }) => text);
  const quotedNumbers = numbers.join(", ") + (column.tokens.length > numbers.length ? "…" : "");
  const meaning = column.meaning === "roundNumbers" ? "round numbers" : "point totals";
  return { message: `Are ${quotedNumbers} ${meaning} or blocks?`, suggestions: [], column };
}

/** The first row reads `Round | 1 | 2 | 3` or `R1 | R2 | R3`, so each round runs down the table. */
function hasRoundPerColumn([firstLine, secondLine, thirdLine]: Line[]): boolean {
  if (!firstLine || !thirdLine) return false;
  const { text, label, tokens } = firstLine;
  if (isColumnHeader(text)) return readNumber(tokens[1]) === 1 && readNumber(tokens[2]) === 2;
  return label === 1 && tokens.length === 0 && /[\t,|]/.test(text) && secondLine?.label === 2;
}

function listErrors(roundLines: Line[], poolCodes: ReadonlySet<string>): DrawTextError[] {
  if (hasRoundPerColumn(roundLines)) {
    return [{ message: "This table has a column for each round. Put each round on its own line.", suggestions: [] }];
  }
  return roundLines.flatMap(({ label, tokens }, roundIndex) => {
    if (tokens.length === 0) return [{ message: "This round has no formations yet.", roundIndex, suggestions: [] }];
    if (label === "tieBreak" && roundIndex < roundLines.length - 1) {
      return [{ message: "The tie-break must be the last round.", roundIndex, suggestions: [] }];
    }
    return tokens.filter(({ code }) => !code).map((token) => createTokenError(token, roundIndex, poolCodes));
  });
}

/** Reads a typed or pasted draw, and never throws. docs/draws.md lists the formats. */
export function parseDrawText(
  text: string,
  formationPool: readonly PoolFormation[],
  { areNumbersBlocks }: ParseOptions = {},
): ParsedDraw {
  if (text.length > MAX_DRAW_TEXT_LENGTH) {
    const message = "This text is over 10,000 characters. Paste only the draw.";
    return { ...parseDrawText("", formationPool), errors: [{ message, suggestions: [] }] };
  }

  const poolCodes = new Set(formationPool.map(({ code }) => code));
  const sharedHeading = readSharedHeading(text);
  const lines = readLines(text, sharedHeading?.endOffset ?? 0, poolCodes);
  const { headingLines, roundLines, commentLines, hasBareNumberLabels } = classifyLines(lines);
  const { title, discipline, className } = sharedHeading ?? readHeading(headingLines.map((line) => line.text));
  const column = sharedHeading || areNumbersBlocks ? undefined : findDoubtfulColumn(roundLines);

  return {
    rounds: roundLines.map(({ tokens }) => tokens.flatMap(({ code }) => code ?? [])),
    errors: [...(column ? [createColumnError(column)] : []), ...listErrors(roundLines, poolCodes)],
    title,
    discipline,
    className,
    hasTieBreak: roundLines.at(-1)?.label === "tieBreak",
    roundLines,
    skippedLines: [...headingLines.slice(sharedHeading || !title ? 0 : 1), ...commentLines].map((line) =>
      line.text.replace(/\s+/g, " ").trim(),
    ),
    hasBareNumberLabels,
  };
}
