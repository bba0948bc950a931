/** The width of A4 inside its margins, in points. Each SVG has this width as its viewBox and scales to the page. */
export const CONTENT_WIDTH = 539;
export const SECONDARY_COLOR = "#475569";
export const RULE_COLOR = "#cbd5e1";

export function renderFullWidthSvg(height: number, content: string): string {
  return `<svg viewBox="0 0 ${CONTENT_WIDTH} ${height}">${content}</svg>`;
}
