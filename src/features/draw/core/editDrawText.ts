import { formatSequence } from "../../../core/codeSequence";
import type { Token } from "./text/readTokens";

/** The spaces keep the replacement apart from its neighbours in a text without separators, such as `A0K`. */
export function replaceToken(text: string, token: Token, replacement: string): string {
  const before = text.slice(0, token.offset).replace(/([\p{L}\p{N}])$/u, "$1 ");
  const after = text.slice(token.offset + token.text.length).replace(/^([\p{L}\p{N}])/u, " $1");
  return before + replacement + after;
}

/** `tokens` must be in the order of the text. A space stays in each one's position, to keep its neighbours apart. */
export function removeTokens(text: string, tokens: readonly Token[]): string {
  return tokens.reduceRight(
    (result, token) => `${result.slice(0, token.offset)} ${result.slice(token.offset + token.text.length)}`,
    text,
  );
}

export function appendRound(text: string, roundNumber: number, codes: readonly string[]): string {
  return `${text.trimEnd()}\nR${roundNumber}: ${formatSequence(codes)}`.trimStart();
}
