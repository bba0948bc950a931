import type { Formation } from "../../src/api/types";

/** The distinct names of the shapes in `formations`; a block has two shapes. */
export function listShapeNames(formations: readonly Formation[]): string[] {
  const names = formations.flatMap(({ geometry: { first, block } }) => [first.name, block?.second.name ?? first.name]);
  return [...new Set(names)];
}
