import { getRandomValues } from "expo-crypto";

const UINT32_RANGE = 2 ** 32;

/** Returns an integer from 0 to `exclusiveMax - 1`. Values past the last whole multiple are redrawn to avoid bias. */
export function getRandomInt(exclusiveMax: number): number {
  if (!Number.isInteger(exclusiveMax) || exclusiveMax < 1 || exclusiveMax > UINT32_RANGE) {
    throw new RangeError(`exclusiveMax must be an integer from 1 to ${UINT32_RANGE}; received ${exclusiveMax}`);
  }
  const limit = UINT32_RANGE - (UINT32_RANGE % exclusiveMax);
  const [value = 0] = getRandomValues(new Uint32Array(1));
  return value < limit ? value % exclusiveMax : getRandomInt(exclusiveMax);
}
