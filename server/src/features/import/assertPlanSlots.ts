import { ApplicationError } from "../../errors";
import type { ItemRecord } from "../catalogue/itemRecord";
import type { Discipline } from "../formations/schemas";

const SLOT_COUNT_BY_DISCIPLINE: Record<Discipline, number> = { "4way": 4, "8way": 8 };

/** A plan's file and its row's discipline can change separately, so they are compared on the finished record. */
export function assertPlanSlots({ continuityPlan, discipline }: ItemRecord): void {
  const slotIndexes = continuityPlan?.slots.map(({ slotIndex }) => slotIndex) ?? [];
  const slotCount = SLOT_COUNT_BY_DISCIPLINE[discipline];
  for (const [index, slotIndex] of slotIndexes.entries()) {
    const path = `plan.slots.${index}.slotIndex`;
    if (slotIndex >= slotCount) {
      const message = `${path}: must be 0 to ${slotCount - 1} for discipline ${discipline}; received ${slotIndex}`;
      throw new ApplicationError("invalid_request", message);
    }
    if (slotIndexes.indexOf(slotIndex) !== index) {
      throw new ApplicationError("invalid_request", `${path}: an earlier slot also has slotIndex ${slotIndex}`);
    }
  }
}
