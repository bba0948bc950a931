import { readTokens, type Token } from "./readTokens";

/** A line of the text, or the part of one that holds a single round. */
export interface Line {
  text: string;
  /** The number in a label such as `Rd 1:`. */
  label?: number | "tieBreak";
  /** The tokens after the label. */
  tokens: Token[];
}

interface Span {
  text: string;
  offset: number;
}

const ROW_PATTERN = /[^\r\n\u2028\u2029]+/g;
const ROUND_WORD = String.raw`(?:round|rnd|rd|r|jump|dive)[ \u00a0.#]*(\d{1,2})(?!\d)`;
const TIE_BREAK_WORD = String.raw`(tb|tie[- ]?break(?:er)?|jump[- ]?off)(?![a-z])`;
/** `1)`, `1:`, `1.`, `#1` and the keycap emoji. In `1.21.B.7` the dots separate codes. */
const MARKED_NUMBER = String.raw`(\d{1,2})(?: ?[):]|\.(?=\s|[^.]*$)|\ufe0f?\u20e3)|#(\d{1,2})(?!\d)`;
const ORDINAL = String.raw`(\d{1,2})(?:st|nd|rd|th) (?:round|jump|dive)`;
const LABEL = `${TIE_BREAK_WORD}|${ROUND_WORD}|${MARKED_NUMBER}|${ORDINAL}`;
const LABEL_PATTERN = new RegExp(`^[^\\p{L}\\p{N}]*?(?:${LABEL})`, "iu");
const INLINE_LABEL_PATTERN = new RegExp(`\\b(?:${TIE_BREAK_WORD}|${ROUND_WORD})`, "gi");
/** The time and sender that a chat app puts before each message when several are copied together. */
const CHAT_PREFIX_PATTERN = /^\W?\[[^\]]{0,20}\d[:.]\d\d[^\]]{0,20}\] [^:]{1,40}: /;

function matchSpans({ text, offset }: Span, pattern: RegExp): Span[] {
  return [...text.matchAll(pattern)].map((match) => ({ text: match[0], offset: offset + match.index }));
}

function readLine({ text, offset }: Span, poolCodes: ReadonlySet<string>): Line {
  const match = LABEL_PATTERN.exec(text);
  if (!match) return { text, tokens: readTokens(text, offset, poolCodes) };
  const [labelText, tieBreakWord, ...numbers] = match;
  const label = tieBreakWord ? "tieBreak" : Number(numbers.find(Boolean));
  return { text, label, tokens: readTokens(text.slice(labelText.length), offset + labelText.length, poolCodes) };
}

function removeChatPrefix({ text, offset }: Span): Span {
  const prefixLength = CHAT_PREFIX_PATTERN.exec(text)?.[0].length ?? 0;
  return { text: text.slice(prefixLength), offset: offset + prefixLength };
}

/** The indexes of `2)` and `3)` in `1) A 13 2) B 7 3) C 9`: each later label counts on and repeats the first one's mark. */
function listNumberedLabelIndexes(text: string): number[] {
  const [, firstNumber, mark] = /^\s*(\d{1,2})([.):]) /.exec(text) ?? [];
  if (mark === undefined) return [];
  const indexes: number[] = [];
  for (let number = Number(firstNumber) + 1; ; number += 1) {
    const index = text.trimEnd().indexOf(` ${number}${mark} `, indexes.at(-1));
    if (index === -1) return indexes;
    indexes.push(index);
  }
}

/** Splits `R1 A 13 R2 B 7` before each label. `Round 11 (tie-break)` splits too, and its labels are merged later. */
function splitAtLabels(span: Span): Span[] {
  const firstLabelLength = LABEL_PATTERN.exec(span.text)?.[0].length;
  if (firstLabelLength === undefined) return [span];
  const wordIndexes = [...span.text.matchAll(INLINE_LABEL_PATTERN)].map(({ index }) => index);
  const labelIndexes = [...listNumberedLabelIndexes(span.text), ...wordIndexes].sort((first, second) => first - second);
  const starts = [0, ...labelIndexes.filter((index) => index >= firstLabelLength)];
  return starts.map((start, index) => ({
    text: span.text.slice(start, starts[index + 1]),
    offset: span.offset + start,
  }));
}

/** Gives a label that stands alone to the line below it, and drops the lines that hold neither label nor token. */
function mergeLoneLabels(lines: Line[]): Line[] {
  const mergedLines: Line[] = [];
  for (const line of lines.filter(({ label, tokens }) => label !== undefined || tokens.length > 0)) {
    const previous = mergedLines.at(-1);
    const isContinuation = previous?.tokens.length === 0 && typeof line.label !== "number";
    if (isContinuation) mergedLines[mergedLines.length - 1] = { ...line, label: line.label ?? previous.label };
    else mergedLines.push(line);
  }
  return mergedLines;
}

/** Reads the lines of `text` from index `startOffset` on. */
export function readLines(text: string, startOffset: number, poolCodes: ReadonlySet<string>): Line[] {
  const rows = matchSpans({ text: text.slice(startOffset), offset: startOffset }, ROW_PATTERN).map(removeChatPrefix);
  const splitCells = (row: Span): Span[] => matchSpans(row, /[^;]+/g);
  const isTableRow = (row: Span): boolean =>
    row.text.includes(";") && splitCells(row).every((cell) => readLine(cell, poolCodes).tokens.length <= 1);

  // A semicolon separates rounds, except in a table, where several rows hold one code between semicolons.
  const isTable = rows.filter(isTableRow).length > 1;
  const spans = isTable ? rows : rows.flatMap(splitCells);
  return mergeLoneLabels(spans.flatMap(splitAtLabels).map((span) => readLine(span, poolCodes)));
}
