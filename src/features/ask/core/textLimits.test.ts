import fc from "fast-check";
import { bodySchema, countCharacters, SUBJECT_LIMITS, subjectSchema } from "./textLimits";

test.each([
  [9, false],
  [10, true],
  [2000, true],
  [2001, false],
])("a body of %i characters is accepted: %s", (length, expected) => {
  expect(bodySchema.safeParse(` ${"x".repeat(length)}\n`).success).toBe(expected);
});

test("the counter and the validator agree on any subject", () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom("a", "é", "🪂", " ", "\r\n"), maxLength: 120, size: "max" });
  fc.assert(
    fc.property(textArbitrary, (text) => {
      const characterCount = countCharacters(text);
      const isWithinLimits = characterCount >= SUBJECT_LIMITS.min && characterCount <= SUBJECT_LIMITS.max;
      expect(subjectSchema.safeParse(text).success).toBe(isWithinLimits);
    }),
    { seed: 7, numRuns: 500 },
  );
});
