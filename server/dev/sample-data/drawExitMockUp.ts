import type { Discipline } from "../../src/features/formations/schemas";

export const MOCK_UP_SIZE = { width: 1280, height: 720 };

export const MOCK_UP_VIEWS = ["inside", "outside"] as const;

export type MockUpView = (typeof MOCK_UP_VIEWS)[number];

const OUTLINE = 'stroke="#0f172a" stroke-width="5" stroke-linejoin="round"';

/** Helmet colours from the front of the door to its rear, on each side of the door frame. */
const HELMET_COLORS: Record<Discipline, Record<MockUpView, string[]>> = {
  "4way": { inside: ["#b91c1c", "#1e40af"], outside: ["#0d9488", "#fde047"] },
  "8way": {
    inside: ["#b91c1c", "#f9a8d4", "#1e40af", "#a78bfa"],
    outside: ["#7dd3fc", "#0d9488", "#f97316", "#fde047"],
  },
};

/** A flyer seen from above, facing up before `rotation`. */
function drawFlyer(color: string, x: number, y: number, rotation: number): string {
  return `<g transform="translate(${x} ${y}) rotate(${rotation})" ${OUTLINE}>
    <rect x="-44" y="-104" width="32" height="76" rx="16" fill="${color}"/>
    <rect x="12" y="-78" width="32" height="76" rx="16" fill="${color}"/>
    <rect x="-46" y="14" width="92" height="58" rx="18" fill="#334155"/>
    <rect x="-74" y="-26" width="148" height="58" rx="29" fill="#f8fafc"/>
    <circle r="36" fill="${color}"/>
    <path d="M-25 -14a29 29 0 0 1 50 0z" fill="#0f172a"/>
  </g>`;
}

function drawRow(colors: string[], y: number, rotation: number): string {
  const getX = (index: number): number => MOCK_UP_SIZE.width / 2 + (index - (colors.length - 1) / 2) * 190;
  return colors.map((color, index) => drawFlyer(color, getX(index), y, rotation)).join("");
}

/**
 * Returns an SVG plan of a door, with the side named by `view` at the bottom. It has no text, so it needs no font.
 * A `spread` from 0 to 1 moves the flyers away from the door.
 */
export function drawExitMockUp(discipline: Discipline, view: MockUpView, spread = 0): string {
  const { width, height } = MOCK_UP_SIZE;
  const { inside, outside } = HELMET_COLORS[discipline];
  const wallWidth = (width - inside.length * 190 - 100) / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <g transform="rotate(${view === "inside" ? 0 : 180} ${width / 2} ${height / 2})">
      <rect width="${width}" height="${height}" fill="#dbeafe"/>
      <rect y="360" width="${width}" height="360" fill="#e2e8f0"/>
      <path d="M0 360H${width}" stroke="#64748b" stroke-width="6" stroke-dasharray="20 14"/>
      <path d="M0 360h${wallWidth}M${width} 360h${-wallWidth}" stroke="#334155" stroke-width="36" stroke-linecap="round"/>
      <path d="M210 140H80m44-40-44 40 44 40" fill="none" stroke="#64748b" stroke-width="12" stroke-linecap="round" stroke-linejoin="round"/>
      ${drawRow(outside, 250 - 50 * spread, 180)}${drawRow(inside, 500 + 70 * spread, 0)}
    </g>
  </svg>`;
}
