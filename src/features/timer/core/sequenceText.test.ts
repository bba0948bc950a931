import fc from "fast-check";
import { BLOCK_CODES, RANDOM_CODES } from "../../../core/formationCodes";
import { appendCode, deleteLastCode, parseSequenceText } from "./sequenceText";

const anySequence = fc.array(fc.constantFrom(...RANDOM_CODES, ...BLOCK_CODES), { maxLength: 24, size: "max" });
const OPTIONS = { seed: 5, numRuns: 1000 };

test.each(["A, 13", "a-13", "Rd 1: A 13", "A13"])("reads %p", (text) => {
  expect(parseSequenceText(text)).toEqual({ sequence: ["A", "13"] });
});

test.each([
  ["A 23", /“23” is not a formation/],
  ["A 13; B 7", /2 rounds/],
  ["A ".repeat(25), /up to 24/],
  ["???", /formation/],
])("refuses %p", (text, expectedError) => {
  expect(parseSequenceText(text).error).toMatch(expectedError);
});

test("any keys pressed are read back as that sequence", () => {
  fc.assert(
    fc.property(anySequence, (sequence) => {
      expect(parseSequenceText(sequence.reduce(appendCode, ""))).toEqual({ sequence });
    }),
    OPTIONS,
  );
});

test.each([
  ["", "B"],
  ["A-13", "A-13-B"],
  ["A, ", "A-B"],
])("the B key turns %p into %p", (text, expectedText) => {
  expect(appendCode(text, "B")).toBe(expectedText);
});

test.each([
  ["A 13", "A"],
  ["A-13-K ", "A-13"],
  ["A13", "A"],
  ["", ""],
])("backspace turns %p into %p", (text, expectedText) => {
  expect(deleteLastCode(text)).toBe(expectedText);
});
