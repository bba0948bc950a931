import fc from "fast-check";
import { readRequestField } from "../../../testing/readRequestField";
import { MAX_DISPLAY_NAME_LENGTH, normalizeDisplayName, validateDisplayName } from "./displayNameRules";

test("the limit is the server's", () => {
  expect(readRequestField("PATCH /me", "displayName").maxLength).toBe(MAX_DISPLAY_NAME_LENGTH);
});

test("turns a pasted line break into a space", () => {
  expect(normalizeDisplayName(" Zoë\r\nÅberg ")).toBe("Zoë Åberg");
});

test("accepts exactly the names that the server does", () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom("a", "🪂", " ", "\t", "\0"), maxLength: 90, size: "max" });
  fc.assert(
    fc.property(textArbitrary, (text) => {
      expect(validateDisplayName(text) === undefined).toBe(/^\P{Cc}{0,60}$/u.test(normalizeDisplayName(text)));
    }),
    { seed: 1 },
  );
});
