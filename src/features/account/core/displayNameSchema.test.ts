import fc from "fast-check";
import { displayNameSchema } from "./displayNameSchema";

test("turns a pasted line break into a space", () => {
  expect(displayNameSchema.parse(" Zoë\r\nÅberg ")).toBe("Zoë Åberg");
});

test("outputs only names that the server accepts", () => {
  fc.assert(
    fc.property(fc.string({ unit: "binary-ascii", maxLength: 80, size: "max" }), (text) => {
      expect(displayNameSchema.safeParse(text).data ?? "").toMatch(/^\P{Cc}{0,60}$/u);
    }),
    { seed: 1 },
  );
});
