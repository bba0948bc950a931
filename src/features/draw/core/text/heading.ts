import type { Discipline } from "../../../../api/types";
import { DISCIPLINE_LABELS, parseDiscipline } from "../../../../core/disciplines";
import type { Draw } from "../Draw";

export interface Heading {
  title?: string;
  discipline?: Discipline;
  className?: string;
}

const SHARED_HEADING_PATTERN = /^(.+) · ([48])-way · (.+)$/;
const DISCIPLINE_PATTERN = /\b([48])[- ]?way\b/i;
const COLUMN_HEADER_PATTERN = /^\W*(?:round|rnd|rd|jump|dive)[ ".#]*(?:[\t,;|]|$)/i;
/** Chat emphasis, and the quotes and empty cells of a spreadsheet row. */
const DECORATION = `*_"#:,; \t\ufeff`;

/** The first row of a table, such as `Round | Dive`. */
export function isColumnHeader(lineText: string): boolean {
  return COLUMN_HEADER_PATTERN.test(lineText);
}

export function formatHeading({
  name,
  discipline,
  className,
}: Pick<Draw, "name" | "discipline" | "className">): string {
  return `${name} · ${DISCIPLINE_LABELS[discipline]} · ${className}`;
}

/** Reads a first line written by `formatHeading`, whose name may itself look like a round. */
export function readSharedHeading(text: string): (Heading & { endOffset: number }) | undefined {
  const [leadingText = "", firstLine = ""] = /^\s*(.*)/.exec(text) ?? [];
  const [, title, flyerCount, className] = SHARED_HEADING_PATTERN.exec(firstLine.trim()) ?? [];
  if (title === undefined) return undefined;
  return { title, className, discipline: parseDiscipline(`${flyerCount}way`), endOffset: leadingText.length };
}

export function readHeading(lineTexts: string[]): Heading {
  const [firstLine = ""] = lineTexts;
  const characters = isColumnHeader(firstLine) ? [] : [...firstLine];
  const isContent = (character: string): boolean => !DECORATION.includes(character);
  const title = characters.slice(characters.findIndex(isContent), characters.findLastIndex(isContent) + 1).join("");
  const flyerCount = DISCIPLINE_PATTERN.exec(lineTexts.join("\n"))?.[1];
  return { title: title || undefined, discipline: parseDiscipline(`${flyerCount}way`) };
}
