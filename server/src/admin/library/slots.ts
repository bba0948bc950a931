import type { Discipline } from "../../features/formations/schemas";

export const SLOT_NAME_BY_LETTERS = {
  P: "Point",
  OF: "Outside Front",
  IF: "Inside Front",
  OC: "Outside Center",
  IC: "Inside Center",
  OR: "Outside Rear",
  IR: "Inside Rear",
  T: "Tail",
};

export type SlotLetters = keyof typeof SLOT_NAME_BY_LETTERS;

/** A slot's position in these lists is its `slotIndex`, as in the app's `src/core/formations/slots.ts`. */
export const SLOT_LETTERS_BY_DISCIPLINE: Record<Discipline, SlotLetters[]> = {
  "4way": ["P", "OC", "IC", "T"],
  "8way": ["P", "OF", "IF", "OC", "IC", "OR", "IR", "T"],
};
