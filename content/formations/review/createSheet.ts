import type { Sharp } from "sharp";
import { INK_COLOR, PLATE_COLOR } from "../../../src/core/formations/drawing/colors";
import { drawFormation, type DiagramOptions } from "../../../src/core/formations/drawing/drawFormation";
import { renderSvg } from "../../../src/core/formations/drawing/renderSvg";
import { getSlot } from "../../../src/core/formations/slots";
import type { FormationModel, Shape, TechniqueName } from "../../../src/core/formations/types";
import { rasterizeSvg, renderText } from "../../rasterizeSvg";

interface Cell {
  formation: FormationModel;
  caption: string;
  options: DiagramOptions;
}

const SHEET_WIDTH = 1800;
const CAPTION_HEIGHT = 26;
const STRIP_PROGRESSES = [0.15, 0.25, 0.35, 0.45, 0.55, 0.65, 0.75, 0.85];

function createPanelCells(formation: FormationModel): Cell[] {
  const { first, block } = formation.geometry;
  const getCaption = ({ name, keySlots }: Shape): string =>
    `${formation.code} ${name} (${keySlots.map((slot) => getSlot(formation.discipline, slot).letters).join(", ")})`;
  const firstCell = { formation, caption: getCaption(first), options: {} };
  if (!block) return [firstCell];
  const isSlotSwitching = block.nextSlots.some((nextSlot, slot) => nextSlot !== slot);
  return [
    firstCell,
    { formation, caption: isSlotSwitching ? "Inter, switches slots" : "Inter", options: { panel: "inter" } },
    { formation, caption: getCaption(block.second), options: { panel: "second" } },
  ];
}

function createStripCells(formation: FormationModel, technique: TechniqueName): Cell[] {
  if (!formation.geometry.block?.[technique]) return [];
  return STRIP_PROGRESSES.map((progress) => ({
    formation,
    caption: `${technique} ${progress}`,
    options: { progress, technique },
  }));
}

/** Stacks grids of cells, each with its own number of columns. */
function renderGrids(grids: readonly { cells: Cell[]; columnCount: number }[]): Sharp {
  let top = 0;
  const elements = grids.flatMap(({ cells, columnCount }) => {
    const [size, gridTop] = [SHEET_WIDTH / columnCount, top];
    top += Math.ceil(cells.length / columnCount) * (size + CAPTION_HEIGHT);
    return cells.map(({ formation, caption, options }, index) => {
      const x = (index % columnCount) * size;
      const y = gridTop + Math.floor(index / columnCount) * (size + CAPTION_HEIGHT);
      return (
        `<rect x="${x}" y="${y}" width="${size}" height="${size + CAPTION_HEIGHT}" fill="${PLATE_COLOR}" stroke="#94a3b8"/>` +
        renderText(caption, { x: x + 8, y: y + 22, fontSize: 16, color: INK_COLOR }) +
        renderSvg(drawFormation(formation, options), { x, y: y + CAPTION_HEIGHT, width: size, height: size })
      );
    });
  });
  return rasterizeSvg(elements.join(""), SHEET_WIDTH, Math.ceil(top)).flatten({ background: "#ffffff" });
}

export function createOverviewSheet(formations: readonly FormationModel[], columnCount: number): Sharp {
  return renderGrids([{ cells: formations.flatMap(createPanelCells), columnCount }]);
}

/** A block's three panels, large, above a strip of each technique's inter. */
export function createBlockSheet(formation: FormationModel): Sharp {
  const columnCount = formation.discipline === "4way" ? STRIP_PROGRESSES.length : STRIP_PROGRESSES.length / 2;
  return renderGrids([
    { cells: createPanelCells(formation), columnCount: 3 },
    { cells: createStripCells(formation, "onLevel"), columnCount },
    { cells: createStripCells(formation, "vertical"), columnCount },
  ]);
}
