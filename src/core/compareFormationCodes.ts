const FIRST_BLOCK_RANK = 1000;

/** Returns a number that sorts randoms by letter, then blocks by number. */
export function getFormationCodeRank(code: string): number {
  const blockNumber = Number(code);
  return Number.isNaN(blockNumber) ? code.charCodeAt(0) : FIRST_BLOCK_RANK + blockNumber;
}

/** Sorts as the dive pool is printed: A to Q, then 1 to 22, with 2 before 10. */
export function compareFormationCodes(first: string, second: string): number {
  return getFormationCodeRank(first) - getFormationCodeRank(second);
}
