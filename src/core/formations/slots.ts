import { getElement } from "./getElement";

export interface Slot {
  name: string;
  letters: string;
  color: string;
  /** Text on `color`, with a contrast ratio of at least 4.5. */
  labelColor: string;
}

const LIGHT = "#ffffff";
const DARK = "#0f172a";

const POINT = { name: "Point", letters: "P", color: "#b91c1c", labelColor: LIGHT } as const;
const OUTSIDE_CENTER = { name: "Outside Center", letters: "OC", color: "#0d9488", labelColor: DARK } as const;
const INSIDE_CENTER = { name: "Inside Center", letters: "IC", color: "#1e40af", labelColor: LIGHT } as const;
const TAIL = { name: "Tail", letters: "T", color: "#fde047", labelColor: DARK } as const;

/** A slot's position in these lists is the slot index that the geometry uses. */
export const SLOTS = {
  "4way": [POINT, OUTSIDE_CENTER, INSIDE_CENTER, TAIL],
  "8way": [
    POINT,
    { name: "Outside Front", letters: "OF", color: "#7dd3fc", labelColor: DARK },
    { name: "Inside Front", letters: "IF", color: "#f9a8d4", labelColor: DARK },
    OUTSIDE_CENTER,
    INSIDE_CENTER,
    { name: "Outside Rear", letters: "OR", color: "#f97316", labelColor: DARK },
    { name: "Inside Rear", letters: "IR", color: "#a78bfa", labelColor: DARK },
    TAIL,
  ],
} as const;

export function getSlots(discipline: keyof typeof SLOTS): readonly Slot[] {
  return SLOTS[discipline];
}

export function getSlot(discipline: keyof typeof SLOTS, slotIndex: number): Slot {
  return getElement(getSlots(discipline), slotIndex);
}
