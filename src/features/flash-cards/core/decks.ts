import type { Discipline, Formation } from "../../../api/types";
import { parseCodesParameter } from "../../../core/codeSequence";
import { parseDiscipline } from "../../../core/disciplines";

export interface Deck {
  title: string;
  discipline: Discipline;
  /** Restricts the deck to randoms or to blocks. */
  kind?: Formation["kind"];
  /** Restricts the deck to these codes, such as a draw's. The class filter and due dates do not apply to it. */
  codes?: string[];
}

export interface StandardDeck extends Deck {
  id: string;
  artworkCode: string;
}

export const STANDARD_DECKS: readonly StandardDeck[] = [
  { id: "4way-randoms", title: "4-way randoms", discipline: "4way", kind: "random", artworkCode: "H" },
  { id: "4way-blocks", title: "4-way blocks", discipline: "4way", kind: "block", artworkCode: "6" },
  { id: "8way", title: "8-way", discipline: "8way", artworkCode: "M" },
];

export type DeckLink = Partial<Record<"deckId" | "discipline" | "codes" | "title", string | string[]>>;

/** Reads route parameters: a `deckId`, or a `discipline` with `codes` such as `A-13-K` and an optional `title`. */
export function parseDeckLink({ deckId, discipline, codes, title }: DeckLink): Deck | undefined {
  if (typeof codes !== "string") return STANDARD_DECKS.find(({ id }) => id === deckId);
  const parsedDiscipline = parseDiscipline(String(discipline));
  if (!parsedDiscipline) return undefined;
  return {
    title: typeof title === "string" && title.trim() !== "" ? title : "Flash cards",
    discipline: parsedDiscipline,
    codes: parseCodesParameter(codes),
  };
}

/** `formations` is the pool of the deck's discipline. */
export function listDeckCards({ kind, codes }: Deck, formations: readonly Formation[]): Formation[] {
  return formations.filter(
    (formation) => (!kind || formation.kind === kind) && (!codes || codes.includes(formation.code)),
  );
}
