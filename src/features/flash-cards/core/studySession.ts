import type { Grade } from "./cardProgress";

/** The number of other cards that are shown before a card graded `again` returns. */
const AGAIN_OFFSET = 3;

export interface StudySession<Card> {
  /** The current card is first. The session ends when this is empty. */
  queue: Card[];
  cardCount: number;
  /** Every card that was graded `again`, once each. */
  missedCards: Card[];
}

/** Starts a session over `cards` in a uniformly random order. `getRandomInt(n)` returns 0 to n - 1. */
export function createStudySession<Card>(
  cards: readonly Card[],
  getRandomInt: (exclusiveMax: number) => number,
): StudySession<Card> {
  const queue: Card[] = [];
  for (const card of cards) queue.splice(getRandomInt(queue.length + 1), 0, card);
  return { queue, cardCount: cards.length, missedCards: [] };
}

export function advanceSession<Card>(session: StudySession<Card>, grade: Grade): StudySession<Card> {
  const [card, ...laterCards] = session.queue;
  if (card === undefined) return session;
  if (grade === "known") return { ...session, queue: laterCards };
  return {
    ...session,
    queue: [...laterCards.slice(0, AGAIN_OFFSET), card, ...laterCards.slice(AGAIN_OFFSET)],
    missedCards: [...new Set([...session.missedCards, card])],
  };
}
