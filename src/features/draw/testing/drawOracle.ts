import type { GenerateDrawInput } from "../core/generateDraw";
import { countPoints, isBlockCode } from "./testPool";

/** States the rules of one round without using the generator's code. */
export function isLegalRound(codes: string[], { formationPool, minPoints, constraints }: GenerateDrawInput): boolean {
  const { firstIsBlock, exclude, includeBlock, isIncludedInEveryRound } = constraints;
  return (
    codes.every((code) => formationPool.some((formation) => formation.code === code) && !exclude.includes(code)) &&
    new Set(codes).size === codes.length &&
    countPoints(codes) >= minPoints &&
    countPoints(codes.slice(0, -1)) < minPoints &&
    (!firstIsBlock || isBlockCode(codes[0])) &&
    (!includeBlock || !isIncludedInEveryRound || codes.includes(includeBlock))
  );
}

function listSequences(codes: string[]): string[][] {
  const continuations = codes.flatMap((first) =>
    listSequences(codes.filter((code) => code !== first)).map((rest) => [first, ...rest]),
  );
  return [[], ...continuations];
}

/** Tries every sequence. One legal round with the included block is enough, because an empty pool is refilled. */
export function hasLegalDraw(input: GenerateDrawInput): boolean {
  const { includeBlock } = input.constraints;
  return listSequences(input.formationPool.map(({ code }) => code)).some(
    (codes) => isLegalRound(codes, input) && (!includeBlock || codes.includes(includeBlock)),
  );
}
