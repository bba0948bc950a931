import { getElement } from "../../../../core/formations/getElement";
import { isColumnHeader } from "./heading";
import { isRoundNumbering } from "./isRoundNumbering";
import type { Line } from "./readLines";
import { isWord, readNumber } from "./readTokens";

export interface ClassifiedLines {
  /** The lines above the first round. */
  headingLines: Line[];
  roundLines: Line[];
  /** Sentences between or below the rounds, such as "Good luck all". */
  commentLines: Line[];
  hasBareNumberLabels: boolean;
}

function isProse({ label, tokens }: Line, minWordCount: number): boolean {
  const codeCount = tokens.filter(({ code, isFromLetterRun }) => code && !isFromLetterRun).length;
  return label === undefined && tokens.filter(isWord).length >= minWordCount && codeCount * 2 <= tokens.length;
}

function countsFromOne(lines: Line[]): boolean {
  const isNumbered = ({ label, tokens }: Line, index: number): boolean =>
    label !== undefined || (tokens.length > 1 && readNumber(tokens[0]) === index + 1);
  return lines.filter(({ label }) => label === undefined).length > 1 && lines.every(isNumbered);
}

/** Joins `1` with `E 14 3` when such lines alternate, as the cells of a two-column table do when it is copied. */
function joinLoneNumbers(lines: Line[]): Line[] {
  const numberLines = lines.filter((_, index) => index % 2 === 0);
  const codeLines = lines.filter((_, index) => index % 2 === 1);
  const isTable =
    codeLines.length > 1 &&
    codeLines.length === numberLines.length &&
    lines.every(({ label, tokens }, index) => label === undefined && (tokens.length === 1) === (index % 2 === 0)) &&
    isRoundNumbering(numberLines.map(({ tokens }) => readNumber(tokens[0])));
  if (!isTable) return lines;
  return codeLines.map((line, index) => ({
    ...line,
    tokens: [...getElement(numberLines, index).tokens, ...line.tokens],
  }));
}

function findFirstRoundIndex(lines: Line[]): number {
  const firstLabelIndex = lines.findIndex(({ label }) => label !== undefined);
  const isAboveRoundOne = (index: number): boolean => lines[firstLabelIndex]?.label === 1 && index < firstLabelIndex;
  const isDoubtful = ({ tokens }: Line): boolean =>
    tokens.some(({ code, isFromLetterRun }) => !code || isFromLetterRun);
  // A header row can number its columns, as in `Round | F1 | F2`, and then looks like codes.
  const isHeaderAboveRoundOne = (line: Line, index: number): boolean =>
    isColumnHeader(line.text) && readNumber(lines[index + 1]?.tokens[0]) === 1;
  const isHeading = (line: Line, index: number): boolean =>
    isProse(line, 1) || (isAboveRoundOne(index) && isDoubtful(line)) || isHeaderAboveRoundOne(line, index);
  const index = lines.findIndex((line, lineIndex) => !isHeading(line, lineIndex));
  // Text without any round has no heading, so that its words are reported.
  return Math.max(index, 0);
}

export function classifyLines(lines: Line[]): ClassifiedLines {
  const firstRoundIndex = findFirstRoundIndex(lines);
  const bodyLines = lines.slice(firstRoundIndex);
  const isComment = (line: Line, index: number): boolean => index > 0 && isProse(line, 2);
  const roundLines = joinLoneNumbers(bodyLines.filter((line, index) => !isComment(line, index)));
  const hasBareNumberLabels = countsFromOne(roundLines);
  const removeBareNumber = (line: Line, index: number): Line =>
    line.label === undefined ? { ...line, label: index + 1, tokens: line.tokens.slice(1) } : line;

  return {
    headingLines: lines.slice(0, firstRoundIndex),
    roundLines: hasBareNumberLabels ? roundLines.map(removeBareNumber) : roundLines,
    commentLines: bodyLines.filter(isComment),
    hasBareNumberLabels,
  };
}
