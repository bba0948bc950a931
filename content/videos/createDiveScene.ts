import { INK_COLOR, PLATE_COLOR } from "../../src/core/formations/drawing/colors";
import { getBounds, getFrameCircles } from "../../src/core/formations/drawing/bounds";
import { drawFrame } from "../../src/core/formations/drawing/drawFrame";
import { renderSvg } from "../../src/core/formations/drawing/renderSvg";
import { getElement } from "../../src/core/formations/getElement";
import { createTimeline, type Timeline, type TimelineOptions } from "../../src/core/formations/motion/createTimeline";
import { getStepIndex, getTimelineFrame } from "../../src/core/formations/motion/getTimelineFrame";
import { getSlots } from "../../src/core/formations/slots";
import type { Discipline, FormationModel } from "../../src/core/formations/types";
import { renderText } from "../rasterizeSvg";
import { VIDEO_HEIGHT, VIDEO_WIDTH, type Scene } from "./encodeVideo";

export interface DiveSceneOptions extends TimelineOptions {
  heading: string;
}

const MARGIN = 44;
const SECONDARY_COLOR = "#475569";
const LEGEND_ROW_HEIGHT = 38;
const BOUNDS_SAMPLE_INTERVAL_MS = 100;
/** The square in the middle; text stays in the columns beside it. */
const STAGE = { x: (VIDEO_WIDTH - VIDEO_HEIGHT) / 2, y: 0, width: VIDEO_HEIGHT, height: VIDEO_HEIGHT };

function renderLegend(discipline: Discipline): string {
  const slots = getSlots(discipline);
  const rows = slots.map(({ name, color }, index) => {
    const y = VIDEO_HEIGHT - MARGIN - (slots.length - 1 - index) * LEGEND_ROW_HEIGHT;
    const x = VIDEO_WIDTH - MARGIN;
    const swatch = `<circle cx="${x - 11}" cy="${y - 8}" r="11" fill="${color}" stroke="${INK_COLOR}" stroke-width="2"/>`;
    return (
      swatch + renderText(name, { x: x - 34, y, fontSize: 23, weight: 500, color: SECONDARY_COLOR, anchor: "end" })
    );
  });
  return rows.join("");
}

function renderBackground(heading: string, discipline: Discipline): string {
  const labelCenter = VIDEO_WIDTH - MARGIN - 80;
  return (
    `<rect width="${VIDEO_WIDTH}" height="${VIDEO_HEIGHT}" fill="${PLATE_COLOR}"/>` +
    `<path d="M${VIDEO_WIDTH / 2} 0v${VIDEO_HEIGHT}M${STAGE.x} ${VIDEO_HEIGHT / 2}h${STAGE.width}" stroke="#cbd5e1" stroke-width="2"/>` +
    `<rect x="${labelCenter - 80}" y="${MARGIN}" width="160" height="44" rx="22" fill="${INK_COLOR}"/>` +
    renderText("Animation", { x: labelCenter, y: MARGIN + 30, fontSize: 23, color: PLATE_COLOR, anchor: "middle" }) +
    renderText(heading, { x: MARGIN, y: MARGIN + 34, fontSize: 42, color: INK_COLOR }) +
    renderLegend(discipline)
  );
}

function renderCaption(timeline: Timeline, formations: readonly FormationModel[], timeMs: number): string {
  const stepIndex = getStepIndex(timeline, timeMs);
  const step = getElement(timeline.steps, stepIndex);
  const isInInter = step.kind === "inter" && timeMs < step.completionMs;
  const name = isInInter ? "Inter" : getElement(timeline.motions, step.motionIndex).to.name;
  const detail = `${getElement(formations, step.formationIndex).code} · point ${stepIndex + 1}`;
  const y = VIDEO_HEIGHT - MARGIN;
  return (
    renderText(detail, { x: MARGIN, y: y - 46, fontSize: 23, weight: 500, color: SECONDARY_COLOR }) +
    renderText(name, { x: MARGIN, y, fontSize: 36, color: INK_COLOR })
  );
}

/** A dive through `formations`, from an open start. One formation alone shows it being built. */
export function createDiveScene(formations: readonly FormationModel[], options: DiveSceneOptions): Scene {
  const { discipline } = getElement(formations, 0);
  const timeline = createTimeline(formations, options);
  const circles = Array.from({ length: timeline.durationMs / BOUNDS_SAMPLE_INTERVAL_MS + 1 }, (_, index) =>
    getFrameCircles(getTimelineFrame(timeline, index * BOUNDS_SAMPLE_INTERVAL_MS)),
  ).flat();
  // Mirrored copies keep the formation's centre on the centre lines.
  const bounds = getBounds(circles.flatMap((circle) => [circle, { ...circle, x: -circle.x, y: -circle.y }]));
  const background = renderBackground(options.heading, discipline);
  return {
    durationMs: timeline.durationMs,
    posterTimeMs: getElement(timeline.steps, 0).completionMs,
    renderAt: (timeMs) =>
      background +
      renderSvg({ ...drawFrame(getTimelineFrame(timeline, timeMs), discipline), bounds }, STAGE) +
      renderCaption(timeline, formations, timeMs),
  };
}
