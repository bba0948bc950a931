import { getElement } from "../getElement";
import { SLOTS, type Slot } from "../slots";
import type { Discipline, Point } from "../types";
import { formatCoordinates } from "./pathData";

// Single-stroke glyphs in path units, 140 high, relative to the top left corner. Strokes need no font, and they move
// with path data on every platform, which SVG text does not.
const GLYPHS: Record<string, { width: number; path: string }> = {
  C: { width: 8.6, path: "m86 18c-30-34-86-22-86 52s56 86 86 52" },
  F: { width: 7.5, path: "m75 0h-75v140m0-72h62" },
  I: { width: 0, path: "v140" },
  O: { width: 9.6, path: "m48 0c-64 0-64 140 0 140s64-140 0-140" },
  P: { width: 8.5, path: "m0 140v-140h42c58 0 58 82 0 82h-42" },
  R: { width: 8.5, path: "m0 140v-140h40c56 0 56 78 0 78h-40m44 0l41 62" },
  T: { width: 10, path: "h100m-50 0v140" },
};
const GLYPH_HEIGHT = 14;
const LETTER_SPACING = 5;

/** A glyph's path, and the x of its left edge in centimetres from the centre of the slot's letters. */
interface PlacedGlyph {
  path: string;
  x: number;
}

function layOutLetters({ letters }: Slot): PlacedGlyph[] {
  const glyphs = letters.split("").flatMap((letter) => GLYPHS[letter] ?? []);
  const getAdvance = (glyphCount: number): number =>
    glyphs.slice(0, glyphCount).reduce((sum, { width }) => sum + width + LETTER_SPACING, 0);
  const left = -(getAdvance(glyphs.length) - LETTER_SPACING) / 2;
  return glyphs.map(({ path }, index) => ({ path, x: left + getAdvance(index) }));
}

const GLYPHS_BY_SLOT = { "4way": SLOTS["4way"].map(layOutLetters), "8way": SLOTS["8way"].map(layOutLetters) };

/** The letters of `slot`, upright and centred on `center`, as a path to be stroked. */
export function createLettersPath(discipline: Discipline, slot: number, center: Point): string {
  "worklet";
  let path = "";
  for (const glyph of getElement(GLYPHS_BY_SLOT[discipline], slot)) {
    path += `M${formatCoordinates(center.x + glyph.x, center.y - GLYPH_HEIGHT / 2)}${glyph.path}`;
  }
  return path;
}
