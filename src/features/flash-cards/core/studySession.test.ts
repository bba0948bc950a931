import fc from "fast-check";
import type { Grade } from "./cardProgress";
import { advanceSession, createStudySession } from "./studySession";

const OPTIONS = { seed: 3 };
const cardsArbitrary = fc.uniqueArray(fc.nat(99), { minLength: 1, maxLength: 38 });
const gradesArbitrary = fc.array(fc.constantFrom<Grade>("again", "known"), { maxLength: 80 });
const createOrderedSession = <Card>(cards: Card[]) => createStudySession(cards, (exclusiveMax) => exclusiveMax - 1);

test("a session holds every card once, whatever the random source returns", () => {
  fc.assert(
    fc.property(cardsArbitrary, fc.infiniteStream(fc.nat()), (cards, randomInts) => {
      const { queue } = createStudySession(cards, (exclusiveMax) => randomInts.next().value % exclusiveMax);
      expect([...queue].sort()).toEqual([...cards].sort());
    }),
    OPTIONS,
  );
});

test("the six random outcomes for three cards give six different orders", () => {
  const orders = [0, 1, 2, 3, 4, 5].map((outcome) =>
    createStudySession(["A", "B", "C"], (exclusiveMax) => outcome % exclusiveMax).queue.join(""),
  );
  expect(new Set(orders).size).toBe(6);
});

test("again returns a card after three others", () => {
  expect(advanceSession(createOrderedSession([..."ABCDEF"]), "again").queue).toEqual([..."BCDAEF"]);
});

test("again puts a card last when fewer than three others remain", () => {
  expect(advanceSession(createOrderedSession([..."AB"]), "again").queue).toEqual([..."BA"]);
});

test("a card that is missed twice is listed once", () => {
  const session = (["again", "again", "known"] as const).reduce(advanceSession, createOrderedSession(["A"]));
  expect(session).toEqual({ queue: [], cardCount: 1, missedCards: ["A"] });
});

test("only known removes a card, so a session ends after one known per card", () => {
  fc.assert(
    fc.property(cardsArbitrary, gradesArbitrary, (cards, grades) => {
      const { queue } = grades.reduce(advanceSession, createOrderedSession(cards));
      const knownCount = grades.filter((grade) => grade === "known").length;
      expect(queue).toHaveLength(Math.max(0, cards.length - knownCount));
      expect(new Set(queue).size).toBe(queue.length);
    }),
    OPTIONS,
  );
});
