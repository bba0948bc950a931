import type { Formation } from "../../../api/types";
import { listFormationPanels } from "../../../components/formations/listFormationPanels";
import { formatCount } from "../../../core/formatCount";
import { PLATE_COLOR } from "../../../core/formations/drawing/colors";
import { drawFormation } from "../../../core/formations/drawing/drawFormation";
import { renderSvg } from "../../../core/formations/drawing/renderSvg";
import type { DrawRound } from "../../draw/core/drawHistory";
import { packDiagramRows } from "../../draw/core/packDiagramRows";
import { findFormations, getRoundLabel, sumPoints } from "../../draw/core/rounds";
import { isSlotSwitching } from "../../formations/core/describeSlotSteps";
import { escapeHtml } from "./escapeHtml";
import { CONTENT_WIDTH, renderFullWidthSvg, RULE_COLOR, SECONDARY_COLOR } from "./pageLayout";

const PANELS_PER_ROW = 6;
const GAP = 5;
const PANEL_PITCH = (CONTENT_WIDTH + GAP) / PANELS_PER_ROW;
const PANEL_WIDTH = PANEL_PITCH - GAP;
const HEADING_HEIGHT = 24;
const CODE_HEIGHT = 13;
const NAME_HEIGHT = 13;
/** A round of twelve blocks, the longest that can be pasted, fits on the first page. */
const TILE_HEIGHT = 102;

export interface PrintOptions {
  formationPool: readonly Formation[];
  isMirrored: boolean;
}

interface Tile {
  code: string;
  formation: Formation | undefined;
  panelCount: number;
}

function renderName(name: string, panelIndex: number, y: number): string {
  const x = panelIndex * PANEL_PITCH + PANEL_WIDTH / 2;
  return `<text x="${x}" y="${y}" font-size="7" text-anchor="middle">${escapeHtml(name)}</text>`;
}

function renderTile({ code, formation, panelCount }: Tile, isMirrored: boolean): string {
  const width = panelCount * PANEL_PITCH - GAP;
  const plate =
    `<rect width="${width}" height="${TILE_HEIGHT}" rx="6" fill="${PLATE_COLOR}"/>` +
    `<text x="5" y="13" font-size="12" font-weight="700">${escapeHtml(code)}</text>`;
  if (!formation) return plate + renderName("Not in the dive pool", 0, TILE_HEIGHT / 2);

  const viewport = { y: CODE_HEIGHT, width: PANEL_WIDTH, height: TILE_HEIGHT - CODE_HEIGHT - NAME_HEIGHT };
  const panels = listFormationPanels(formation).map(
    ({ panel, name }, index) =>
      renderSvg(drawFormation(formation, { panel, isMirrored }), { ...viewport, x: index * PANEL_PITCH }) +
      renderName(name, index, TILE_HEIGHT - 5),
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
  const rows = packDiagramRows(tiles, PANELS_PER_ROW).map((row, rowIndex) =>
    row.map((tile, index) => {
      const x = row.slice(0, index).reduce((sum, { panelCount }) => sum + panelCount * PANEL_PITCH, 0);
      const y = HEADING_HEIGHT + rowIndex * (TILE_HEIGHT + GAP);
      return `<g transform="translate(${x} ${y})">${renderTile(tile, isMirrored)}</g>`;
    }),
  );
  const points = formatCount(sumPoints(findFormations(codes, formationPool)), "point");
  const heading =
    `<path d="M0 0.5H${CONTENT_WIDTH}" stroke="${RULE_COLOR}" stroke-width="0.6"/>` +
    `<text y="17" font-size="12" font-weight="700">${getRoundLabel(draw, roundIndex)}</text>` +
    `<text x="${PANEL_PITCH}" y="17" font-size="12">${escapeHtml(codes.join(" - "))}</text>` +
    `<text x="${CONTENT_WIDTH}" y="17" font-size="9" text-anchor="end" fill="${SECONDARY_COLOR}">${points}</text>`;
  return renderFullWidthSvg(HEADING_HEIGHT + rows.length * (TILE_HEIGHT + GAP), heading + rows.flat().join(""));
}
