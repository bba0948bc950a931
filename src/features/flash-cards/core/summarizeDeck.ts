import { getCardKey, getDaysUntilDue, type CardIdentity, type ProgressByCard } from "./cardProgress";

export interface DeckSummary<Card> {
  knownCount: number;
  seenCount: number;
  /** New cards, cards last graded `again`, and known cards whose interval has passed. */
  dueCards: Card[];
  /** Days until the earliest card is due; `Infinity` for an empty deck. */
  daysUntilDue: number;
}

export function summarizeDeck<Card extends CardIdentity>(
  cards: readonly Card[],
  progressByCard: ProgressByCard,
  now: Date,
): DeckSummary<Card> {
  const progresses = cards.map((card) => progressByCard[getCardKey(card)]);
  const dayCounts = progresses.map((progress) => getDaysUntilDue(progress, now));
  return {
    knownCount: progresses.filter((progress) => progress?.known).length,
    seenCount: progresses.filter((progress) => progress !== undefined).length,
    dueCards: cards.filter((_, index) => dayCounts[index] === 0),
    daysUntilDue: Math.min(...dayCounts),
  };
}

export function formatDueDay(daysUntilDue: number): string {
  if (daysUntilDue === 0) return "today";
  return daysUntilDue === 1 ? "tomorrow" : `in ${daysUntilDue} days`;
}
