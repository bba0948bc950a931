import type { Grade } from "./cardProgress";

export const SWIPE_DISTANCE = 100;
/** A release counts as the distance that its velocity would cover in this time, so a short flick is enough. */
const PROJECTION_SEC = 0.1;

/** Right is `known` and left is `again`. A short drag, or one that is thrown back, gives no grade. */
export function getSwipeGrade(translationX: number, velocityX: number): Grade | undefined {
  "worklet";
  const projectedX = translationX + velocityX * PROJECTION_SEC;
  if (Math.abs(projectedX) < SWIPE_DISTANCE || projectedX * translationX <= 0) return undefined;
  return projectedX > 0 ? "known" : "again";
}
