import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { isSameDay } from "date-fns/isSameDay";
import type { Formation } from "../../../api/types";

export type Grade = "again" | "known";

export interface CardProgress {
  known: boolean;
  lastSeen: string;
  /** The number of days with a `known` grade since the last `again`. */
  streak: number;
}

/** Keyed by `getCardKey`. A card that has never been graded has no entry. */
export type ProgressByCard = Record<string, CardProgress | undefined>;

export type CardIdentity = Pick<Formation, "discipline" | "code">;

const MAX_INTERVAL_DAYS = 365;

/** Both disciplines use the same codes for different formations. */
export function getCardKey({ discipline, code }: CardIdentity): string {
  return `${discipline}/${code}`;
}

/** A streak grows once a day, so that repeating a deck in one evening does not retire its cards for weeks. */
export function gradeCard(progress: CardProgress | undefined, grade: Grade, now: Date): CardProgress {
  const lastSeen = now.toISOString();
  if (grade === "again") return { known: false, lastSeen, streak: 0 };
  if (progress?.known && isSameDay(progress.lastSeen, now)) return { ...progress, lastSeen };
  return { known: true, lastSeen, streak: (progress?.streak ?? 0) + 1 };
}

/** Calendar days until the card is due, or 0 if it is due. A streak retires it for 1, 3, 7, 15, ... days. */
export function getDaysUntilDue(progress: CardProgress | undefined, now: Date): number {
  if (!progress?.known) return 0;
  const intervalDays = Math.min(2 ** progress.streak - 1, MAX_INTERVAL_DAYS);
  // A clock that has been set back must not lengthen the interval.
  const elapsedDays = Math.max(0, differenceInCalendarDays(now, progress.lastSeen));
  return Math.max(0, intervalDays - elapsedDays);
}

export function removeCards(progressByCard: ProgressByCard, cards: readonly CardIdentity[]): ProgressByCard {
  const removedKeys = new Set(cards.map(getCardKey));
  return Object.fromEntries(Object.entries(progressByCard).filter(([key]) => !removedKeys.has(key)));
}
