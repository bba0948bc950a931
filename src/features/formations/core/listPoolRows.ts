import type { Formation } from "../../../api/types";

/** A row is as wide as a block's three panels, or three randoms. */
export const RANDOM_COLUMN_COUNT = 3;

export type PoolRow = { key: string } & (
  | { type: "heading"; title: string; formationCount: number }
  | { type: "randoms"; formations: Formation[] }
  | { type: "block"; formation: Formation }
);

function prependHeading(title: string, formationCount: number, rows: PoolRow[]): PoolRow[] {
  return formationCount === 0 ? [] : [{ type: "heading", key: title, title, formationCount }, ...rows];
}

export function listPoolRows(formations: readonly Formation[]): PoolRow[] {
  const randoms = formations.filter(({ kind }) => kind === "random");
  const blocks = formations.filter(({ kind }) => kind === "block");
  const randomRows = Array.from({ length: Math.ceil(randoms.length / RANDOM_COLUMN_COUNT) }, (_, index): PoolRow => {
    const start = index * RANDOM_COLUMN_COUNT;
    return { type: "randoms", key: `randoms/${index}`, formations: randoms.slice(start, start + RANDOM_COLUMN_COUNT) };
  });
  const blockRows = blocks.map((formation): PoolRow => ({ type: "block", key: formation.code, formation }));
  return [
    ...prependHeading("Randoms", randoms.length, randomRows),
    ...prependHeading("Blocks", blocks.length, blockRows),
  ];
}
