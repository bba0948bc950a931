import { getSlot } from "../../src/core/formations/slots";
import type { Discipline } from "../../src/core/formations/types";

const LIST_FORMAT = new Intl.ListFormat("en-GB");

/** "Point, Outside Center and Tail". Each slot is listed once, in slot order. */
export function formatSlots(
  discipline: Discipline,
  slots: readonly number[],
  field: "name" | "letters" = "name",
): string {
  const sortedSlots = [...new Set(slots)].sort((first, second) => first - second);
  return LIST_FORMAT.format(sortedSlots.map((slot) => getSlot(discipline, slot)[field]));
}
