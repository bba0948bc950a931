import type { Line } from "./readLines";
import { isWord, normalizeCode } from "./readTokens";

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
    label !== undefined || (tokens.length > 1 && normalizeCode(tokens[0]?.text ?? "") === String(index + 1));
  return lines.filter(({ label }) => label === undefined).length > 1 && lines.every(isNumbered);
}

function findFirstRoundIndex(lines: Line[]): number {
  const firstLabelIndex = lines.findIndex(({ label }) => label !== undefined);
  const isAboveRoundOne = (index: number): boolean => lines[firstLabelIndex]?.label === 1 && index < firstLabelIndex;
  const isDoubtful = ({ tokens }: Line): boolean =>
    tokens.some(({ code, isFromLetterRun }) => !code || isFromLetterRun);
  const index = lines.findIndex(
    (line, lineIndex) => !isProse(line, 1) && !(isAboveRoundOne(lineIndex) && isDoubtful(line)),
  );
  // Text without any round has no heading, so that its words are reported.
  return Math.max(index, 0);
}

export function classifyLines(lines: Line[]): ClassifiedLines {
  const firstRoundIndex = findFirstRoundIndex(lines);
  const bodyLines = lines.slice(firstRoundIndex);
  const isComment = (line: Line, index: number): boolean => index > 0 && isProse(line, 2);
  const roundLines = bodyLines.filter((line, index) => !isComment(line, index));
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
