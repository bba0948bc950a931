import { MAX_POSTED_ROUND_COUNT } from "../Draw";
import { countRoundPoints } from "../rounds";
import { isRoundNumbering } from "./isRoundNumbering";
import type { Line } from "./readLines";
import { readNumber, type Token } from "./readTokens";

/** No class has a longer round. */
const MAX_LEGAL_POINTS = 6;
const MAX_COLUMN_COUNT = 8;
/** Blocks match either pattern by chance in fewer rows than this, so those need an overlong round as evidence too. */
const CONCLUSIVE_ROW_COUNT = 5;
const MIN_ROW_COUNT = 3;

/** A number in the same position of several lines, which may describe the round instead of being a block in it. */
export interface DoubtfulColumn {
  meaning: "roundNumbers" | "pointTotals";
  tokens: Token[];
}

function countPoints(tokens: Token[]): number {
  const codes = tokens.flatMap(({ code }) => code ?? []);
  return countRoundPoints(codes);
}

/** `columnIndex` -1 is each line's last token. One line may have an empty cell there. */
function findRoundNumbers(lines: Line[], columnIndex: number): Token[] {
  const cells = lines.flatMap(({ tokens }) => tokens.at(columnIndex) ?? []);
  const columns = [cells, ...cells.map((omittedCell) => cells.filter((cell) => cell !== omittedCell))];
  const isRoundNumbers = (tokens: Token[]): boolean =>
    tokens.length >= Math.max(MIN_ROW_COUNT, lines.length - 1) && isRoundNumbering(tokens.map(readNumber));
  return columns.find(isRoundNumbers) ?? [];
}

function findPointTotals(lines: Line[]): Token[] {
  const totals = lines.flatMap(({ tokens }) =>
    tokens.slice(-1).filter((token) => readNumber(token) === countPoints(tokens.slice(0, -1))),
  );
  return totals.length === lines.length ? totals : [];
}

/** Finds round numbers that are moved, have a gap or do not start at 1, and a last column of point totals. */
export function findDoubtfulColumn(roundLines: Line[]): DoubtfulColumn | undefined {
  if (roundLines.length > MAX_POSTED_ROUND_COUNT) return undefined;
  const unlabelledLines = roundLines.filter(({ label }) => label === undefined);
  const columnIndexes = [0, -1, ...Array.from({ length: MAX_COLUMN_COUNT - 1 }, (_, index) => index + 1)];
  const columns: DoubtfulColumn[] = [
    ...columnIndexes.map((index): DoubtfulColumn => ({
      meaning: "roundNumbers",
      tokens: findRoundNumbers(unlabelledLines, index),
    })),
    { meaning: "pointTotals", tokens: findPointTotals(roundLines) },
  ];
  const hasOverlongRound = roundLines.some(({ tokens }) => countPoints(tokens) > MAX_LEGAL_POINTS);
  return columns.find(({ tokens }) => tokens.length >= (hasOverlongRound ? MIN_ROW_COUNT : CONCLUSIVE_ROW_COUNT));
}
