/**
 * Returns the first match of `selector`, and throws if it is missing or not an `elementClass`.
 * @template {Element} Result
 * @param {ParentNode} parent
 * @param {string} selector
 * @param {new () => Result} elementClass
 * @returns {Result}
 */
export function getElement(parent, selector, elementClass) {
  const element = parent.querySelector(selector);
  if (element instanceof elementClass) return element;
  throw new Error(`selector "${selector}" must match an ${elementClass.name}`);
}
