import { INK_COLOR } from "../../../src/core/formations/drawing/colors";
import { rasterizeSvg, renderText } from "../../rasterizeSvg";
import type { CaptionPanel, Panel, TitlePanel } from "../scenes/Scene";
import { PANEL_WIDTH, VIDEO_HEIGHT } from "./layout";
import { formatSpan, renderTextImage } from "./renderTextImage";

const MARGIN = 36;
const CONTENT_WIDTH = PANEL_WIDTH - 2 * MARGIN;
const COLORS = { primary: "#ffffff", secondary: "#cbd5e1", inactive: "#7c8ba1", surface: "#334155" };
const LONG_NAME_LENGTH = 38;
const LABEL_HEIGHT = 46;
const LABEL_PADDING = 20;
const FOOTER_BASELINE = VIDEO_HEIGHT - MARGIN;
const BODY_BOTTOM = FOOTER_BASELINE - 28;

interface PanelLayout {
  /** SVG elements. */
  decoration: string;
  labelTop: number;
  bodyTop: number;
  bodyMarkup: string;
}

function getTitleLayout({ codes, activeIndex, name }: TitlePanel): PanelLayout {
  const fontSize = codes.length === 1 ? 160 : Math.min(90, Math.floor(525 / codes.join(" ").length));
  const codeSpans = codes.map((code, index) => {
    return `<tspan fill="${index === activeIndex ? COLORS.primary : COLORS.inactive}">${code}</tspan>`;
  });
  const font = `font-family="Inter" font-weight="700" font-size="${fontSize}"`;
  return {
    decoration: `<text x="${MARGIN}" y="172" ${font} xml:space="preserve">${codeSpans.join(" ")}</text>`,
    labelTop: 218,
    bodyTop: 296,
    bodyMarkup: formatSpan(name, {
      fontSize: name.length > LONG_NAME_LENGTH ? 32 : 38,
      color: COLORS.primary,
      weight: 700,
    }),
  };
}

function drawStepMarkers({ stepIndex, stepCount }: CaptionPanel): string {
  const markers = Array.from({ length: stepCount }, (_, index) => {
    const x = PANEL_WIDTH - MARGIN - 6 - (stepCount - 1 - index) * 21;
    const color = index === stepIndex ? COLORS.primary : COLORS.surface;
    return `<circle cx="${x}" cy="${FOOTER_BASELINE - 8}" r="6" fill="${color}"/>`;
  });
  return markers.join("");
}

function getCaptionLayout(panel: CaptionPanel): PanelLayout {
  const heading = renderText(panel.heading, { x: MARGIN, y: 63, fontSize: 33, color: COLORS.primary });
  const lines = [
    formatSpan(panel.title, { fontSize: 33, color: COLORS.primary, weight: 700 }),
    formatSpan(" ", { fontSize: 8, color: COLORS.primary, weight: 500 }),
    formatSpan(panel.text, { fontSize: 27, color: COLORS.secondary, weight: 500 }),
  ];
  return { decoration: heading + drawStepMarkers(panel), labelTop: 82, bodyTop: 156, bodyMarkup: lines.join("\n") };
}

/** Throws if the text does not fit, so that no video has a clipped or overlapping caption. */
export async function renderPanel(panel: Panel): Promise<Buffer> {
  const layout = panel.kind === "title" ? getTitleLayout(panel) : getCaptionLayout(panel);
  const { labelTop, bodyTop } = layout;
  const body = await renderTextImage(layout.bodyMarkup, CONTENT_WIDTH);
  if (bodyTop + body.raw.height > BODY_BOTTOM) {
    const text = panel.kind === "title" ? panel.name : panel.text;
    throw new RangeError(`"${text}" is ${body.raw.height} px high; the panel has ${BODY_BOTTOM - bodyTop} px`);
  }

  const labelStyle = { fontSize: 26, color: panel.slot?.labelColor ?? COLORS.primary, weight: 700 } as const;
  const labelWidth = (await renderTextImage(formatSpan(panel.label, labelStyle), CONTENT_WIDTH)).raw.width;
  const labelBox = `x="${MARGIN}" y="${labelTop}" width="${labelWidth + 2 * LABEL_PADDING}" height="${LABEL_HEIGHT}"`;
  const content =
    `<rect width="${PANEL_WIDTH}" height="${VIDEO_HEIGHT}" fill="${INK_COLOR}"/>` +
    `<rect ${labelBox} rx="${LABEL_HEIGHT / 2}" fill="${panel.slot?.color ?? COLORS.surface}"/>` +
    renderText(panel.label, { ...labelStyle, x: MARGIN + LABEL_PADDING - 2, y: labelTop + 32 }) +
    renderText("Animation", { x: MARGIN, y: FOOTER_BASELINE, fontSize: 23, color: COLORS.secondary, weight: 500 }) +
    layout.decoration;
  return rasterizeSvg(content, PANEL_WIDTH, VIDEO_HEIGHT)
    .composite([{ ...body, left: MARGIN, top: bodyTop }])
    .raw()
    .toBuffer();
}
