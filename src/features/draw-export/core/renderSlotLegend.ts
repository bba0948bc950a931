import { INK_COLOR } from "../../../core/formations/drawing/colors";
import { getSlots } from "../../../core/formations/slots";
import type { Discipline } from "../../../core/formations/types";
import { CONTENT_WIDTH, renderFullWidthSvg } from "./pageLayout";

const COLUMN_COUNT = 4;
const ROW_HEIGHT = 20;

/** The swatches are SVG fills, because iOS leaves CSS backgrounds out of a printed page. */
export function renderSlotLegend(discipline: Discipline): string {
  const slots = getSlots(discipline);
  const entries = slots.map(({ name, letters, color, labelColor }, index) => {
    const x = (index % COLUMN_COUNT) * (CONTENT_WIDTH / COLUMN_COUNT);
    const y = Math.floor(index / COLUMN_COUNT) * ROW_HEIGHT;
    return (
      `<g transform="translate(${x} ${y})">` +
      `<circle cx="9" cy="9" r="8" fill="${color}" stroke="${INK_COLOR}" stroke-width="0.6"/>` +
      `<text x="9" y="11.5" font-size="7" font-weight="700" text-anchor="middle" fill="${labelColor}">${letters}</text>` +
      `<text x="23" y="12.3" font-size="9.5">${name}</text></g>`
    );
  });
  return renderFullWidthSvg(Math.ceil(slots.length / COLUMN_COUNT) * ROW_HEIGHT, entries.join(""));
}
