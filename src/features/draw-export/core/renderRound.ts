import type { Formation } from "../../../api/types";
import { listFormationPanels } from "../../../components/formations/listFormationPanels";
import { formatCount } from "../../../core/formatCount";
import { PLATE_COLOR } from "../../../core/formations/drawing/colors";
import { drawFormation } from "../../../core/formations/drawing/drawFormation";
import { renderSvg } from "../../../core/formations/drawing/renderSvg";
import type { DrawRound } from "../../draw/core/drawHistory";
import { packDiagramRows } from "../../draw/core/packDiagramRows";
import { countRoundPoints, findFormations, getRoundLabel } from "../../draw/core/rounds";
import { isSlotSwitching } from "../../formations/core/describeSlotSteps";
import { chooseGrid, type Grid } from "./chooseGrid";
import { escapeHtml } from "./escapeHtml";
import { CONTENT_WIDTH, renderFullWidthSvg, RULE_COLOR, SECONDARY_COLOR } from "./pageLayout";

const GAP = 5;
const HEADING_HEIGHT = 28;
const CODES_X = 72;
const CODE_HEIGHT = 14;
const NAME_HEIGHT = 14;
const NAME_FONT_SIZE = 8;
/** The mean width of a character, as a fraction of the font size, in the widest fallback font. */
const CHARACTER_WIDTH = 0.58;

export interface PrintOptions {
  formationPool: readonly Formation[];
  isMirrored: boolean;
}

interface Tile {
  code: string;
  formation: Formation | undefined;
  panelCount: number;
}

/** The distance from one panel to the next. */
function getPanelPitch({ panelsPerRow }: Grid): number {
  return (CONTENT_WIDTH + GAP) / panelsPerRow;
}

/** SVG text does not wrap, so a long name gets a smaller font. */
function renderName(name: string, panelIndex: number, grid: Grid): string {
  const width = getPanelPitch(grid) - GAP;
  const fontSize = Math.min(NAME_FONT_SIZE, width / (CHARACTER_WIDTH * name.length));
  const x = panelIndex * getPanelPitch(grid) + width / 2;
  return `<text x="${x}" y="${grid.tileHeight - 5}" font-size="${fontSize}" text-anchor="middle">${escapeHtml(name)}</text>`;
}

function renderTile({ code, formation, panelCount }: Tile, grid: Grid, isMirrored: boolean): string {
  const pitch = getPanelPitch(grid);
  const width = panelCount * pitch - GAP;
  const plate =
    `<rect width="${width}" height="${grid.tileHeight}" rx="6" fill="${PLATE_COLOR}"/>` +
    `<text x="5" y="13" font-size="12" font-weight="700">${escapeHtml(code)}</text>`;
  if (!formation) return plate + renderName("Not in the dive pool", 0, grid);

  const viewport = { y: CODE_HEIGHT, width: pitch - GAP, height: grid.tileHeight - CODE_HEIGHT - NAME_HEIGHT };
  const panels = listFormationPanels(formation).map(
    ({ panel, name }, index) =>
      renderSvg(drawFormation(formation, { panel, isMirrored }), { ...viewport, x: index * pitch }) +
      renderName(name, index, grid),
  );
  const badge = `<text x="${width - 5}" y="11" font-size="7" font-weight="700" text-anchor="end">Slot switch</text>`;
  return plate + panels.join("") + (isSlotSwitching(formation) ? badge : "");
}

/** The whole round is one SVG element, which a web view keeps on one page even where it ignores CSS page breaks. */
export function renderRound({ draw, roundIndex }: DrawRound, { formationPool, isMirrored }: PrintOptions): string {
  const codes = draw.rounds[roundIndex] ?? [];
  const tiles = codes.map((code): Tile => {
    const [formation] = findFormations([code], formationPool);
    return { code, formation, panelCount: formation ? listFormationPanels(formation).length : 1 };
  });
  const grid = chooseGrid(draw.discipline, tiles);
  const rows = packDiagramRows(tiles, grid.panelsPerRow).map((row, rowIndex) =>
    row.map((tile, index) => {
      const x = row.slice(0, index).reduce((sum, { panelCount }) => sum + panelCount * getPanelPitch(grid), 0);
      const y = HEADING_HEIGHT + rowIndex * (grid.tileHeight + GAP);
      return `<g transform="translate(${x} ${y})">${renderTile(tile, grid, isMirrored)}</g>`;
    }),
  );
  const points = formatCount(countRoundPoints(codes), "point");
  const heading =
    `<path d="M0 5H${CONTENT_WIDTH}" stroke="${RULE_COLOR}" stroke-width="0.6"/>` +
    `<text y="21" font-size="12" font-weight="700">${getRoundLabel(draw, roundIndex)}</text>` +
    `<text x="${CODES_X}" y="21" font-size="12">${escapeHtml(codes.join(" - "))}</text>` +
    `<text x="${CONTENT_WIDTH}" y="21" font-size="9" text-anchor="end" fill="${SECONDARY_COLOR}">${points}</text>`;
  return renderFullWidthSvg(HEADING_HEIGHT + rows.length * (grid.tileHeight + GAP), heading + rows.flat().join(""));
}
