import type { Discipline } from "../../../api/types";
import { packDiagramRows } from "../../draw/core/packDiagramRows";

export interface Grid {
  panelsPerRow: number;
  /** In points. */
  tileHeight: number;
}

const MIN_PANELS_PER_ROW = 3;
/** Three rounds of two rows fit on the first page, and so do twelve blocks, the longest round that can be pasted. */
const COMPACT_GRID: Grid = { panelsPerRow: 6, tileHeight: 98 };
/** For 8-way, whose flyers are told apart by their letters. A page holds two rounds of two rows, or of two and three. */
const LARGE_GRID: Grid = { panelsPerRow: 5, tileHeight: 138 };
const MAX_LARGE_ROW_COUNT = 4;

/** Takes the fewest rows that the discipline's grid allows, and then the widest panels that fill no more rows. */
export function chooseGrid(discipline: Discipline, tiles: { panelCount: number }[]): Grid {
  const countRows = (panelsPerRow: number): number => packDiagramRows(tiles, panelsPerRow).length;
  const isLarge = discipline === "8way" && countRows(LARGE_GRID.panelsPerRow) <= MAX_LARGE_ROW_COUNT;
  const grid = isLarge ? LARGE_GRID : COMPACT_GRID;
  const rowCount = countRows(grid.panelsPerRow);

  let panelsPerRow = MIN_PANELS_PER_ROW;
  while (countRows(panelsPerRow) > rowCount) panelsPerRow += 1;
  return { panelsPerRow, tileHeight: grid.tileHeight };
}
