import type { Bounds } from "../../../src/core/formations/drawing/bounds";
import { PLATE_COLOR } from "../../../src/core/formations/drawing/colors";
import { drawFrame } from "../../../src/core/formations/drawing/drawFrame";
import { renderSvg } from "../../../src/core/formations/drawing/renderSvg";
import type { Discipline } from "../../../src/core/formations/types";
import { rasterizeSvg } from "../../rasterizeSvg";
import type { Shot } from "../scenes/Scene";
import { STAGE_SIZE } from "./layout";

const CENTER_LINE_COLOR = "#cbd5e1";

/** The flyers over the centre lines, which cross at the formation's origin. */
export function renderStage({ frame, highlightedSlot }: Shot, discipline: Discipline, bounds: Bounds): Promise<Buffer> {
  const [originX, originY] = [bounds.x, bounds.y].map((edge) => Math.round((-edge * STAGE_SIZE) / bounds.width));
  const content =
    `<rect width="${STAGE_SIZE}" height="${STAGE_SIZE}" fill="${PLATE_COLOR}"/>` +
    `<path d="M${originX} 0v${STAGE_SIZE}M0 ${originY}h${STAGE_SIZE}" stroke="${CENTER_LINE_COLOR}" stroke-width="2"/>` +
    renderSvg({ ...drawFrame(frame, discipline, highlightedSlot), bounds }, { width: STAGE_SIZE, height: STAGE_SIZE });
  return rasterizeSvg(content, STAGE_SIZE, STAGE_SIZE).raw().toBuffer();
}
