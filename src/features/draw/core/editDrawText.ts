import { formatSequence } from "../../../core/codeSequence";
import type { Token } from "./text/readTokens";

/** The spaces keep the replacement apart from its neighbours in a text without separators, such as `A0K`. */
export function replaceToken(text: string, token: Token, replacement: string): string {
  const before = text.slice(0, token.offset).replace(/([\p{L}\p{N}])$/u, "$1 ");
  const after = text.slice(token.offset + token.text.length).replace(/^([\p{L}\p{N}])/u, " $1");
  return before + replacement + after;
}

export function appendRound(text: string, roundNumber: number, codes: readonly string[]): string {
  return `${text.trimEnd()}\nR${roundNumber}: ${formatSequence(codes)}`.trimStart();
}
