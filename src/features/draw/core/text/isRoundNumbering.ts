/** Ten rounds and a tie-break. */
const MAX_MEET_ROUND_NUMBER = 11;
const MAX_MISSING_NUMBER_COUNT = 2;

/** True for distinct round numbers in either order, with or without gaps, and for a shuffled 1 to n. */
export function isRoundNumbering(numbers: number[]): boolean {
  if (numbers.some(Number.isNaN)) return false;
  const sortedNumbers = [...new Set(numbers)].sort((first, second) => first - second);
  const highestNumber = Math.max(...numbers);
  const isSorted = [numbers, numbers.toReversed()].some((order) => order.join() === sortedNumbers.join());
  if (isSorted) return highestNumber <= Math.max(MAX_MEET_ROUND_NUMBER, numbers.length + MAX_MISSING_NUMBER_COUNT);
  return sortedNumbers.length === numbers.length && highestNumber === numbers.length;
}
