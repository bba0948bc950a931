import { DISCIPLINE_LABELS } from "../../../core/disciplines";
import { INK_COLOR } from "../../../core/formations/drawing/colors";
import type { Draw } from "../../draw/core/Draw";
import { formatRoundCount, getRoundLabel } from "../../draw/core/rounds";
import { escapeHtml } from "./escapeHtml";
import { RULE_COLOR, SECONDARY_COLOR } from "./pageLayout";
import { renderRound, type PrintOptions } from "./renderRound";
import { renderSlotLegend } from "./renderSlotLegend";

export interface DrawHtmlOptions extends PrintOptions {
  /** Prints only this round, without the page of codes. */
  roundIndex?: number;
}

/** The page of codes shrinks its rows when there are more rounds than this. */
const FULL_SIZE_ROW_COUNT = 12;
const FULL_FONT_SIZE_PT = 24;

const STYLE = `
@page { size: A4; margin: 28pt; }
body { margin: 0; color: ${INK_COLOR}; font-family: Helvetica, Roboto, Arial, sans-serif; }
h1 { margin: 0; font-size: 18pt; line-height: 22pt; overflow-wrap: anywhere; }
p { margin: 1pt 0 7pt; font-size: 9.5pt; color: ${SECONDARY_COLOR}; }
body > svg { display: block; width: 100%; fill: ${INK_COLOR}; page-break-inside: avoid; }
section { page-break-before: always; }
table { width: 100%; border-collapse: collapse; }
tr { border-top: 0.6pt solid ${RULE_COLOR}; page-break-inside: avoid; }
th { width: 90pt; font-size: 12pt; font-weight: 400; text-align: left; color: ${SECONDARY_COLOR}; }
td { padding: 0.55em 0; font-weight: 700; }`;

function renderTitle(draw: Draw, details: string[]): string {
  const subtitle = [DISCIPLINE_LABELS[draw.discipline], draw.className, ...details].join(" · ");
  return `<h1>${escapeHtml(draw.name)}</h1><p>${escapeHtml(subtitle)}</p>`;
}

function renderCodesPage(draw: Draw): string {
  const fontSizePt = Math.floor(FULL_FONT_SIZE_PT * Math.min(1, FULL_SIZE_ROW_COUNT / draw.rounds.length));
  const rows = draw.rounds.map(
    (codes, index) => `<tr><th>${getRoundLabel(draw, index)}</th><td>${escapeHtml(codes.join(" - "))}</td></tr>`,
  );
  const table = `<table style="font-size: ${fontSizePt}pt">${rows.join("")}</table>`;
  return `<section>${renderTitle(draw, ["Codes only"])}${table}</section>`;
}

/** A page to print on A4. It loads no font, image or script, so it prints offline. */
export function createDrawHtml(draw: Draw, { roundIndex, ...options }: DrawHtmlOptions): string {
  const isWholeDraw = roundIndex === undefined;
  const roundIndexes = isWholeDraw ? draw.rounds.map((_, index) => index) : [roundIndex];
  const details = [...(isWholeDraw ? [formatRoundCount(draw)] : []), ...(options.isMirrored ? ["Mirrored"] : [])];
  return [
    `<!DOCTYPE html><html lang="en"><head><meta charset="utf-8">`,
    `<title>${escapeHtml(draw.name)}</title><style>${STYLE}</style></head><body>`,
    renderTitle(draw, details),
    renderSlotLegend(draw.discipline),
    ...roundIndexes.map((index) => renderRound({ draw, roundIndex: index }, options)),
    isWholeDraw ? renderCodesPage(draw) : "",
    "</body></html>",
  ].join("");
}
