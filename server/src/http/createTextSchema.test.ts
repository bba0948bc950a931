import fc from "fast-check";
import { expect, it } from "vitest";
import { createTextSchema } from "./createTextSchema";

it("gives the same result for a text and for its form-encoded line breaks", () => {
  const schema = createTextSchema(3, 8);
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom("a", " ", "\n", "é"), maxLength: 12 }), (text) => {
      const expected = text.trim().length >= 3 && text.trim().length <= 8 ? text.trim() : undefined;
      expect(schema.safeParse(text.replaceAll("\n", "\r\n")).data).toBe(expected);
    }),
    { seed: 7 },
  );
});

it("counts an emoji as one character", () => {
  expect(createTextSchema(1, 2).safeParse("🪂🪂").success).toBe(true);
});
