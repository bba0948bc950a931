export interface Token {
  /** As typed. */
  text: string;
  /** The index of the token's first character in the whole text. */
  offset: number;
  /** Undefined when the token is not a code of the pool. */
  code?: string;
  /** The token is one letter of a run such as `HJP`, which could also be a word. */
  isFromLetterRun?: boolean;
}

const RUN_PATTERN = /[48][- ]?way\b|\p{L}+|\p{N}+/giu;
const DIGIT_PATTERN = /\d/;

export function normalizeCode(text: string): string {
  return text.normalize("NFKC").toUpperCase();
}

/** NaN unless the token is a number. `07` is 7. */
export function readNumber(token: Token | undefined): number {
  const text = normalizeCode(token?.text ?? "");
  return /^\d+$/.test(text) ? Number(text) : NaN;
}

export function isWord({ text, code }: Token): boolean {
  return code === undefined && /\p{L}{2}/u.test(text);
}

/** `HJP`, and `kb` in `13kb5`, are codes. `Open` and `camp` are words, although each of their letters is a code. */
function isRunOfCodes(run: string, neighbors: string, poolCodes: ReadonlySet<string>): boolean {
  const letters = [...run.toUpperCase()];
  const isUpperCase = run === run.toUpperCase();
  const isBetweenCodes = run === run.toLowerCase() && DIGIT_PATTERN.test(neighbors);
  const areDistinctCodes = new Set(letters).size === run.length && letters.every((letter) => poolCodes.has(letter));
  return !DIGIT_PATTERN.test(run) && (isUpperCase || isBetweenCodes) && areDistinctCodes;
}

/** Splits `text`, which starts at `textOffset` in the whole text. Anything but a letter or a digit separates tokens. */
export function readTokens(text: string, textOffset: number, poolCodes: ReadonlySet<string>): Token[] {
  return [...text.matchAll(RUN_PATTERN)].flatMap(({ 0: run, index }): Token[] => {
    const offset = textOffset + index;
    const code = normalizeCode(run);
    if (poolCodes.has(code)) return [{ text: run, offset, code }];

    const neighbors = text.charAt(index - 1) + text.charAt(index + run.length);
    if (!isRunOfCodes(run, neighbors, poolCodes)) return [{ text: run, offset }];
    return [...run].map((letter, letterIndex) => ({
      text: letter,
      offset: offset + letterIndex,
      code: letter.toUpperCase(),
      isFromLetterRun: !DIGIT_PATTERN.test(neighbors),
    }));
  });
}
