import { formatSequence } from "../../../core/codeSequence";
import type { Draw } from "./Draw";
import { isTieBreakRound } from "./rounds";
import { formatHeading } from "./text/heading";

/** Writes the text that "Share as text" sends. `parseDrawText` reads it back as the same draw. */
export function formatDrawText(
  draw: Pick<Draw, "name" | "discipline" | "className" | "rounds" | "hasTieBreak">,
): string {
  const roundLines = draw.rounds.map(
    (codes, index) => `${isTieBreakRound(draw, index) ? "TB" : `R${index + 1}`}: ${formatSequence(codes)}`,
  );
  return [formatHeading(draw), ...roundLines].join("\n");
}
