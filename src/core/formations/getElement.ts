/** Reads an index that the caller knows to exist. */
export function getElement<Element>(array: readonly Element[], index: number): Element {
  "worklet";
  const element = array[index];
  if (element === undefined) {
    throw new RangeError(`index must be between 0 and ${array.length - 1}; received ${index}`);
  }
  return element;
}
