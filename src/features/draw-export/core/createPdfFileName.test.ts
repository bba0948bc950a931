import fc from "fast-check";
import { createTestDraw } from "../../draw/testing/renderDrawScreen";
import { createPdfFileName } from "./createPdfFileName";

test.each([
  ["Spring league", "Spring league.pdf"],
  ["Équipe 4/8: finals?", "Équipe 4 8 finals.pdf"],
  ["../../secret", "secret.pdf"],
  ["100% #1", "100 1.pdf"],
  ["🪂", "Draw.pdf"],
])("names the draw %s %s", (name, expected) => {
  expect(createPdfFileName(createTestDraw({ name }))).toBe(expected);
});

test("names a shared round", () => {
  expect(createPdfFileName(createTestDraw({ hasTieBreak: true }), 1)).toBe("Spring league - Tie-break.pdf");
});

test("any name gives one visible path segment of at most 255 bytes", () => {
  const property = fc.property(fc.string({ unit: "binary", maxLength: 300, size: "max" }), (name) => {
    const fileName = createPdfFileName(createTestDraw({ name }), 0);
    expect(fileName).toMatch(/^[^./\\\0][^/\\\0]*\.pdf$/);
    expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
  });
  fc.assert(property, { seed: 10 });
});
