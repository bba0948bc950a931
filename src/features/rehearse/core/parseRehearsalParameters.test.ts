import fc from "fast-check";
import { parseRehearsalParameters } from "./parseRehearsalParameters";

const VALID = { discipline: "4way", codes: "A-13-K" };

test("a round without a title is named by its codes", () => {
  expect(parseRehearsalParameters(VALID)).toEqual({ discipline: "4way", codes: ["A", "13", "K"], title: "A-13-K" });
});

test.each([
  { discipline: "16way" },
  { discipline: ["4way", "8way"] },
  { codes: undefined },
  { codes: "A-23" },
  { codes: "A--B" },
  { codes: Array(13).fill("A").join("-") },
])("refuses %j", (changes) => {
  expect(parseRehearsalParameters({ ...VALID, ...changes })).toBeUndefined();
});

test.each([undefined, "-1", "1.5", "first"])("a roundIndex of %s links to no draw", (roundIndex) => {
  expect(parseRehearsalParameters({ ...VALID, drawId: "draw-1", roundIndex })).toHaveProperty("source", undefined);
});

test("random text never throws", () => {
  const text = fc.oneof(fc.string(), fc.array(fc.string()), fc.constantFrom("4way", "A-1"));
  const parameters = fc.record({ discipline: text, codes: text, title: text, drawId: text, roundIndex: text });
  fc.assert(
    fc.property(parameters, (value) => expect(() => parseRehearsalParameters(value)).not.toThrow()),
    { seed: 4 },
  );
});
