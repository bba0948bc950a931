import { addDays } from "date-fns/addDays";
import fc from "fast-check";
import { getDaysUntilDue, gradeCard, removeCards, type CardProgress, type Grade } from "./cardProgress";

const NOW = new Date(2027, 2, 1, 20);
const OPTIONS = { seed: 3 };
const gradesArbitrary = fc.array(fc.constantFrom<Grade>("again", "known"), { maxLength: 40 });

/** Gives one grade a day, the last of them now. */
function applyGrades(grades: Grade[]) {
  return grades.reduce<CardProgress | undefined>(
    (progress, grade, index) => gradeCard(progress, grade, addDays(NOW, index + 1 - grades.length)),
    undefined,
  );
}

test("a new card is due", () => {
  expect(getDaysUntilDue(undefined, NOW)).toBe(0);
});

test("known grades on different days retire a card for 1, 3, 7 and 15 days", () => {
  const dayCounts = [1, 2, 3, 4].map((streak) => getDaysUntilDue(applyGrades(Array(streak).fill("known")), NOW));
  expect(dayCounts).toEqual([1, 3, 7, 15]);
});

test("a second known on the same day does not lengthen the interval", () => {
  expect(getDaysUntilDue(gradeCard(applyGrades(["known"]), "known", NOW), NOW)).toBe(1);
});

test("known after again on the same day retires a card for one day", () => {
  expect(getDaysUntilDue(gradeCard(applyGrades(["again"]), "known", NOW), NOW)).toBe(1);
});

test("known lengthens the interval after any history, up to a year", () => {
  fc.assert(
    fc.property(gradesArbitrary, (grades) => {
      const previousDays = getDaysUntilDue(applyGrades(grades), NOW);
      const days = getDaysUntilDue(applyGrades([...grades, "known"]), NOW);
      expect(days).toBeGreaterThan(Math.min(previousDays, 364));
      expect(days).toBeLessThanOrEqual(365);
    }),
    OPTIONS,
  );
});

test("again makes a card due and ends its streak after any history", () => {
  fc.assert(
    fc.property(gradesArbitrary, (grades) => {
      expect(getDaysUntilDue(applyGrades([...grades, "again"]), NOW)).toBe(0);
      expect(getDaysUntilDue(applyGrades([...grades, "again", "known"]), NOW)).toBe(1);
    }),
    OPTIONS,
  );
});

test("a card learned in the evening is due the next morning", () => {
  expect(getDaysUntilDue(applyGrades(["known"]), new Date(2027, 2, 2, 7))).toBe(0);
});

test("setting the clock back does not lengthen the interval", () => {
  expect(getDaysUntilDue(applyGrades(["known"]), addDays(NOW, -30))).toBe(1);
});

test("removing a card keeps the same code of the other discipline", () => {
  const progress = applyGrades(["known"]);
  const remaining = removeCards({ "4way/A": progress, "8way/A": progress }, [{ discipline: "4way", code: "A" }]);
  expect(remaining).toEqual({ "8way/A": progress });
});
