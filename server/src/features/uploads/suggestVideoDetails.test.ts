import fc from "fast-check";
import { expect, test } from "vitest";
import { contentItemSchema } from "../catalogue/schemas";
import { suggestVideoDetails } from "./suggestVideoDetails";

const SEED = 20270110;
const CODES = [..."ABCDEFGHJKLMNOPQ", ...Array.from({ length: 22 }, (_, index) => String(index + 1))];

test.each([
  ["Block 21 vertical.mp4", ["21"]],
  ["block_07.MOV", ["7"]],
  ["block21-tunnel.mp4", ["21"]],
  ["random a exit.mp4", ["A"]],
  ["4way_dive_A-13-K_round2.MOV", ["A", "13", "K"]],
  ["8-way block 4.mp4", ["4"]],
  ["a13k5.mp4", ["A", "13", "K", "5"]],
  ["Round 3 - M H P (1).mp4", ["M", "H", "P"]],
  ["2027-03-12 jump 4 J-9.mp4", ["J", "9"]],
  ["12 March block 6, 18 points.mp4", ["6"]],
])("suggests the codes in %s", (fileName, expected) => {
  expect(suggestVideoDetails(fileName).formationCodes).toEqual(expected);
});

test.each([
  "IMG_0012.MOV",
  "GX010021.MP4",
  "PXL_20270312_140509123.mp4",
  "WhatsApp Video 2027-03-12 at 14.05.09.mp4",
  "Screen Recording 12.03.2027.mov",
  "Nationals 4K 60fps H.264.mp4",
  "a good exit, camera B.mp4",
  "I'm late.mp4",
  "Dive 23.mp4",
])("suggests no code for %s", (fileName) => {
  expect(suggestVideoDetails(fileName).formationCodes).toEqual([]);
});

test.each([
  ["8way_block_4.mp4", "8way"],
  ["Four-way exits.mp4", "4way"],
  ["Block 8.mp4", undefined],
])("reads the discipline of %s", (fileName, expected) => {
  expect(suggestVideoDetails(fileName).discipline).toBe(expected);
});

test("makes a title of the name without its extension and underscores", () => {
  expect(suggestVideoDetails("block_21_vertical.MOV").title).toBe("Block 21 vertical");
});

test("finds any dive, in order, between the usual prefixes and suffixes", () => {
  const property = fc.property(
    fc.uniqueArray(fc.constantFrom(...CODES), { minLength: 1, maxLength: 6 }),
    fc.constantFrom("-", "_", " ", ", "),
    fc.constantFrom("", "Dive ", "4way_", "8-way ", "2027-03-12 dive ", "Round 10 - "),
    fc.constantFrom("", " (2)", "_1080p", " take 3", " tunnel"),
    (codes, separator, prefix, suffix) => {
      expect(suggestVideoDetails(`${prefix}${codes.join(separator)}${suffix}.mov`).formationCodes).toEqual(codes);
    },
  );
  fc.assert(property, { seed: SEED, numRuns: 2000 });
});

test("gives any name a title and codes that an item accepts", () => {
  const schema = contentItemSchema.pick({ title: true, formationCodes: true });
  const names = fc.oneof(fc.string({ maxLength: 255, size: "max" }), fc.string({ unit: "binary" }));
  const property = fc.property(names, (fileName) => schema.safeParse(suggestVideoDetails(fileName)).success);
  fc.assert(property, { seed: SEED, numRuns: 2000 });
});
