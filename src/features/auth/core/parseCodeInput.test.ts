import fc from "fast-check";
import { parseCodeInput } from "./parseCodeInput";

test.each(["004217", "004 217", " 004-217\n", "００４２１７", "Your code is 004217. It works for 10 minutes."])(
  "reads 004217 from %j",
  (text) => {
    expect(parseCodeInput(text, "")).toBe("004217");
  },
);

test("a whole code pasted after typed digits replaces them", () => {
  expect(parseCodeInput("12004 217", "12")).toBe("004217");
});

test("an autofilled code that starts with the typed digits is kept whole", () => {
  expect(parseCodeInput("004217", "00")).toBe("004217");
});

test("any text gives at most six digits", () => {
  fc.assert(
    fc.property(fc.string({ unit: "grapheme" }), fc.stringMatching(/^\d{0,6}$/), (text, previousCode) => {
      expect(parseCodeInput(previousCode + text, previousCode)).toMatch(/^\d{0,6}$/);
    }),
    { seed: 1 },
  );
});
