import { formatSequence } from "../../../../core/codeSequence";
import { normalizeCode } from "./readTokens";

const MAX_SPLIT_LENGTH = 6;
const MAX_SUGGESTION_COUNT = 3;
const LOOKALIKES = new Map([
  ["I", ["1", "J"]],
  ["0", ["O", "Q"]],
  ["S", ["5"]],
  ["Z", ["2"]],
]);

function listSplits(text: string, poolCodes: ReadonlySet<string>): string[][] {
  if (text === "") return [[]];
  return [text.slice(0, 2), text.slice(0, 1)]
    .filter((head, index, heads) => poolCodes.has(head) && heads.indexOf(head) === index)
    .flatMap((head) => listSplits(text.slice(head.length), poolCodes).map((tail) => [head, ...tail]));
}

/** Returns what an unknown token may have meant, such as "12 1" and "1 21" for `121`. Each can replace the token. */
export function suggestCodes(tokenText: string, poolCodes: ReadonlySet<string>): string[] {
  const text = normalizeCode(tokenText);
  const lookalikes = LOOKALIKES.get(text);
  if (lookalikes) return lookalikes.filter((code) => poolCodes.has(code));
  if (text.length > MAX_SPLIT_LENGTH) return [];

  const splits = listSplits(text.replace(/^0+(?=\d)/, ""), poolCodes);
  const distinctSplits = splits.filter((codes) => new Set(codes).size === codes.length);
  return (distinctSplits.length > 0 ? distinctSplits : splits)
    .sort((first, second) => first.length - second.length)
    .slice(0, MAX_SUGGESTION_COUNT)
    .map((codes) => codes.join(" "));
}

/** "12-1" for the suggestion "12 1", whose space is easy to miss in a sentence. */
export function formatSuggestion(suggestion: string): string {
  return formatSequence(suggestion.split(" "));
}
