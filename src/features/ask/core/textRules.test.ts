import fc from "fast-check";
import { readRequestField } from "../../../testing/readRequestField";
import { BODY_RULE, countCharacters, FOLLOW_UP_RULE, SUBJECT_RULE, validateText } from "./textRules";

test.each([
  ["subject", "POST /questions", SUBJECT_RULE],
  ["body", "POST /questions", BODY_RULE],
  ["body", "POST /questions/{id}/replies", FOLLOW_UP_RULE],
])("the limits of %s in %s are the server's", (fieldName, route, { minLength, maxLength }) => {
  expect(readRequestField(route, fieldName)).toMatchObject({ minLength, maxLength });
});

test.each([
  [9, "Use at least 10 characters."],
  [10, undefined],
  [2000, undefined],
  [2001, "Keep it to 2,000 characters."],
])("the error of a body of %i characters is %s", (length, expected) => {
  expect(validateText(` ${"x".repeat(length)}\n`, BODY_RULE)).toBe(expected);
});

test("an emoji and a CRLF each count as one character", () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom("a", "é", "🪂", " ", "\r\n"), { maxLength: 120 }), (characters) => {
      expect(countCharacters(` [${characters.join("")}]\n`)).toBe(characters.length + 2);
    }),
    { seed: 7, numRuns: 500 },
  );
});
