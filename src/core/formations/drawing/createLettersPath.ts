import type { Point } from "../types";
import { formatPoint } from "./pathData";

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

/** A slot's letters, upright and centred on `center`, as a path to be stroked. */
export function createLettersPath(letters: string, center: Point): string {
  "worklet";
  const glyphs = letters.split("").flatMap((letter) => GLYPHS[letter] ?? []);
  const width = glyphs.reduce((sum, glyph) => sum + glyph.width + LETTER_SPACING, -LETTER_SPACING);
  let x = center.x - width / 2;
  let path = "";
  for (const glyph of glyphs) {
    path += `M${formatPoint({ x, y: center.y - GLYPH_HEIGHT / 2 })}${glyph.path}`;
    x += glyph.width + LETTER_SPACING;
  }
  return path;
}
