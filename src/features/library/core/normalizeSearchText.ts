const COMBINING_MARKS = /[\u0300-\u036f]/g;
const APOSTROPHES = /['’]/g;
/** ASCII and Latin-1 punctuation, and the Unicode blocks of dashes and arrows. Letters of every script remain. */
const SEPARATORS = /[\s!-/:-@[-`{-~\u00a1-\u00bf\u2000-\u206f\u2190-\u21ff]+/g;
const DISCIPLINE_NAMES = /\b([48]) way\b/g;

/** Returns lower-case words without accents, separated by single spaces. "4-way" becomes one word, and not code 4. */
export function normalizeSearchText(text: string): string {
  return text
    .toLowerCase()
    .normalize("NFD")
    .replace(COMBINING_MARKS, "")
    .replace(APOSTROPHES, "")
    .replace(SEPARATORS, " ")
    .replace(DISCIPLINE_NAMES, "$1way")
    .trim();
}
