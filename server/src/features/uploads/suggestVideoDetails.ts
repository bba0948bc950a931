import { formationCodeSchema, type Discipline } from "../formations/schemas";

export interface VideoDetails {
  title: string;
  formationCodes: string[];
  /** Set only when the name states it. */
  discipline?: Discipline;
}

const MAX_TITLE_LENGTH = 120;
const MONTH_PATTERN =
  "(?:jan|feb|mar|apr|may|june?|july?|aug|sept?|oct|nov|dec|january|february|march|april|august|september|october|november|december)";
const DISCIPLINE_EXPRESSION = /\b(?:(4|four)|8|eight)[ -]?way\b/i;

/** Numbers and letters that look like codes but are something else. */
const NON_CODE_EXPRESSIONS = [
  new RegExp(DISCIPLINE_EXPRESSION, "gi"),
  // Dates, and the time that may follow one: 2027-03-12 14.05.09, 12.03.2027, 12 March, March 12.
  /\b20\d\d[-. ]\d\d?[-. ]\d\d?\b(?:(?: at |[- ])\d\d?[-.: ]\d\d[-.: ]\d\d\b)?/gi,
  /\b\d\d?[-. ]\d\d?[-. ]20\d\d\b/g,
  new RegExp(`\\b\\d\\d?[ -]?${MONTH_PATTERN}\\b|\\b${MONTH_PATTERN}[ -]?\\d\\d?\\b`, "gi"),
  // Counters: round 3, take 2, camera B, and the (1) of a copy.
  /\b(?:round|rd|jump|take|day|part|week|session|camp|clip|video|img|copy|version|cam|camera)[ #-]*\d+\b|\(\d+\)/gi,
  /\b(?:cam|camera|team)[ -][a-z]\b/gi,
  // Measurements, the codec H.264, and the article in "a good exit".
  /\b\d+(?:\.\d+)?[ -]?(?:points?|pts|sec|seconds|fps|min)\b|\bh\.26\d\b/gi,
  /(?<!random[ -])\ba(?= [a-z]{2})/g,
];

/** Reads `13`, `07`, `k`, `block21` and a run such as `A13K5`. Any other word holds no code. */
function readCodes(word: string): string[] {
  const parts = word.replace(/^(?:BLOCK|BLK)(?=\d)/, "").match(/\d+|\D+/g) ?? [];
  const codes = parts.map((part) => part.replace(/^0(?=\d$)/, ""));
  // Two parts are more often something else: 4K, or B21 for block 21.
  if (codes.length === 2) return [];
  return codes.every((code) => formationCodeSchema.safeParse(code).success) ? codes : [];
}

/** Suggests an item's details from a name such as `4way_dive_A-13-K_round2.MOV`. A coach checks them before publishing. */
export function suggestVideoDetails(fileName: string): VideoDetails {
  const name = fileName
    .replace(/\.[^.]*$/, "")
    .replace(/[_\s\p{Cc}]+/gu, " ")
    .trim();
  const words = NON_CODE_EXPRESSIONS.reduce((text, expression) => text.replace(expression, " "), name)
    .toUpperCase()
    .split(/[^\p{L}\p{M}\d'’]+/u);
  const disciplineMatch = DISCIPLINE_EXPRESSION.exec(name);
  const title = name.replace(/^[a-z]/, (letter) => letter.toUpperCase()).slice(0, MAX_TITLE_LENGTH);

  return {
    title: title.trim() || "Untitled video",
    formationCodes: [...new Set(words.flatMap(readCodes))],
    ...(disciplineMatch && { discipline: disciplineMatch[1] ? "4way" : "8way" }),
  };
}
