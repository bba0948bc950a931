import { formatViewBox } from "./bounds";
import { INK_COLOR } from "./colors";
import type { Drawing } from "./drawFrame";

export interface Viewport {
  width: number;
  height: number;
  /** The position inside an enclosing SVG element. */
  x?: number;
  y?: number;
}

/** A transparent `<svg>` element that fits `drawing` into `viewport`. It can stand alone or nest in HTML or SVG. */
export function renderSvg(drawing: Drawing, { width, height, x = 0, y = 0 }: Viewport): string {
  const paths = drawing.paths.map(
    ({ d, fill, stroke, strokeWidth }) =>
      `<path d="${d}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}"/>`,
  );
  const labels = drawing.labels.map(
    (label) => `<text x="${label.x}" y="${label.y}" font-size="${label.fontSize}">${label.text}</text>`,
  );
  return (
    `<svg xmlns="http://www.w3.org/2000/svg" x="${x}" y="${y}" width="${width}" height="${height}" ` +
    `viewBox="${formatViewBox(drawing.bounds)}" stroke-linecap="round" stroke-linejoin="round" fill="${INK_COLOR}" ` +
    `font-family="Inter, Helvetica, Arial, sans-serif" font-weight="700" text-anchor="middle">` +
    `${paths.join("")}${labels.join("")}</svg>`
  );
}
