/** Returns NaN for no values. */
export function calculateMedian(values: readonly number[]): number {
  // A typed array sorts natively, with no comparator call, which matters on an engine without a JIT compiler.
  const sortedValues = new Float64Array(values).sort();
  const middleIndex = (sortedValues.length - 1) / 2;
  return ((sortedValues[Math.floor(middleIndex)] ?? NaN) + (sortedValues[Math.ceil(middleIndex)] ?? NaN)) / 2;
}
