import fc from "fast-check";
import { PUBLISHED_DRAWS } from "../testing/publishedDraws";
import { COMPETITION_CLASSES, FULL_POOL } from "../testing/testPool";
import { normalizeDrawName } from "./Draw";
import { formatDrawText } from "./formatDrawText";
import { parseDrawText } from "./parseDrawText";

const parseText = (text: string) => parseDrawText(text, FULL_POOL);

test.each([
  "A-13-K-5",
  "a – 13 / k > 5",
  "a,13, k 5",
  "A13K5",
  "a13k5",
  "A\t13\tK\t5\r\n",
  '"A","13","K","5"',
  "A.13.K.5",
  "Ａ １３ K 5",
])("reads %j as one round", (text) =>
  expect(parseText(text)).toMatchObject({ rounds: [["A", "13", "K", "5"]], errors: [] }),
);

test.each([
  "Rd 1: 21 B 7",
  "R1 21 B 7",
  "Round 1 - 21 B 7",
  "1) 21 B 7",
  "1. 21 B 7",
  "*R1:* 21 B 7",
  "#1 21 B 7",
  "1️⃣ 21 B 7",
  "1st round: 21 B 7",
  "[10/01/27, 19:02] Captain: R1 21 B 7",
  "Round 1:\n21 B 7",
])("leaves the label out of %j", (text) =>
  expect(parseText(text)).toMatchObject({ rounds: [["21", "B", "7"]], errors: [] }),
);

test.each(["1 21 B 7", "1.21.B.7"])("reads the first number of %j as a block", (text) => {
  expect(parseText(text)).toMatchObject({ rounds: [["1", "21", "B", "7"]], hasBareNumberLabels: false });
});

test.each([
  "1 A 4\n2 B 5\n3 C 6",
  "１ A ４\n２ B ５\n３ C ６",
  "01 A 4\n02 B 5\n03 C 6",
  "1;A-4\n2;B-5\n3;C-6",
  "1\nA 4\n2\nB 5\n3\nC 6",
])("reads the counting numbers of %j as labels", (text) => {
  expect(parseText(text)).toMatchObject({
    rounds: [
      ["A", "4"],
      ["B", "5"],
      ["C", "6"],
    ],
    hasBareNumberLabels: true,
  });
});

test("reads leading numbers as blocks when they do not count from 1", () => {
  expect(parseText("1 A\n2 B\n4 C").rounds).toEqual([
    ["1", "A"],
    ["2", "B"],
    ["4", "C"],
  ]);
});

test.each([
  "A 1\nB 7",
  "A 1;B 7",
  "\n\nA 1\r\n\r\nB 7\n",
  "R1 A 1 R2 B 7",
  "1) A 1 2) B 7",
  "1. A 1 2. B 7",
  "A;1\nB;7",
])("separates the rounds of %j", (text) => {
  expect(parseText(text)).toMatchObject({
    rounds: [
      ["A", "1"],
      ["B", "7"],
    ],
    errors: [],
  });
});

test.each([
  ["Spring league\nA 1", "Spring league"],
  ["Open\nA 1", "Open"],
  ["*Meet 3*\nA 1", "Meet 3"],
  ["Saturday 12/5\nR1 A 1", "Saturday 12/5"],
  ["OPEN\nR1 A 1", "OPEN"],
])("names the draw after the title line of %j", (text, title) => {
  expect(parseText(text)).toMatchObject({ title, rounds: [["A", "1"]], errors: [] });
});

test.each(["Round\tDive", "Round\t1\t2", "Rd,F1,F2", "| Round | Dive |"])(
  "the header row %j is no name and no round",
  (header) => {
    expect(parseText(`${header}\n1\tA\t4\n2\tB\t5`)).toMatchObject({
      title: undefined,
      rounds: [
        ["A", "4"],
        ["B", "5"],
      ],
      errors: [],
    });
  },
);

test.each(["Round\t1\t2\n\tE\tK\n\t14\tF", "R1\tR2\tR3\nE-14-3\tK-F-22-17\tO-7-5"])(
  "refuses %j, which has a column per round",
  (text) => {
    expect(parseText(text).errors).toMatchObject([{ message: expect.stringContaining("a column for each round") }]);
  },
);

test("takes the discipline from the title", () => {
  expect(parseText("Nationals 8-way\nA 1").discipline).toBe("8way");
});

test.each(["TB: B 7", "Tie-break B 7", "Round 2 (tie-break): B 7"])("marks %j as the tie-break", (line) => {
  expect(parseText(`A 1\n${line}`)).toMatchObject({
    rounds: [
      ["A", "1"],
      ["B", "7"],
    ],
    hasTieBreak: true,
    errors: [],
  });
});

test("refuses a tie-break above another round", () => {
  expect(parseText("TB: A 1\nB 7").errors).toMatchObject([{ message: "The tie-break must be the last round." }]);
});

test.each([
  ["121", ["12 1", "1 21"]],
  ["23", ["2 3"]],
  ["I", ["1", "J"]],
  ["0", ["O", "Q"]],
  ["07", ["7"]],
  ["Bow", []],
])("reports the token %s with suggestions", (text, suggestions) => {
  expect(parseText(`A ${text} K`).errors).toMatchObject([{ roundIndex: 0, token: { text, offset: 2 }, suggestions }]);
});

test("lists a sentence below the rounds as skipped", () => {
  expect(parseText("A 1\nSee you at 8!")).toMatchObject({ rounds: [["A", "1"]], skippedLines: ["See you at 8!"] });
});

test("reports words when the text has no round", () => {
  expect(parseText("Good luck").errors).toHaveLength(2);
});

test("accepts a repeated code and a short round", () => {
  expect(parseText("A A")).toMatchObject({ rounds: [["A", "A"]], errors: [] });
});

test("accepts 10,000 characters", () => {
  expect(parseText("A".padEnd(10_000)).errors).toEqual([]);
});

test("refuses 10,001 characters", () => {
  expect(parseText("A".padEnd(10_001))).toMatchObject({
    rounds: [],
    errors: [{ message: expect.stringContaining("10,000") }],
  });
});

describe.each(PUBLISHED_DRAWS)("published draw %#", ({ rounds }) => {
  const labels = ["", "Rd N: ", "RN ", "Round N - ", "N) ", "N. ", "N ", "N\t"];
  const separators = ["-", " – ", " / ", " > ", ",", ", ", " ", "\t"];
  const formats = labels.flatMap((label) =>
    separators.flatMap((separator) =>
      ["\n", "\r\n\r\n", "; "].map((roundSeparator) => ({ label, separator, roundSeparator })),
    ),
  );

  test("parses in every format, with or without a title and in either case", () => {
    for (const { label, separator, roundSeparator } of formats) {
      const text = rounds
        .map((codes, index) => label.replace("N", String(index + 1)) + codes.join(separator))
        .join(roundSeparator);
      expect(parseText(text)).toMatchObject({ rounds, errors: [] });
      expect(parseText(`Meet 3\n${text.toLowerCase()}`)).toMatchObject({ title: "Meet 3", rounds, errors: [] });
    }
  });

  test("parses with no separator except between two blocks", () => {
    const text = rounds.map((codes) => codes.join(" ").replace(/ (?=[A-Q])|(?<=[A-Q]) /g, "")).join("\n");
    expect(parseText(text)).toMatchObject({ rounds, errors: [] });
  });
});

test("shared text parses back to the same draw, whatever its name", () => {
  const awkwardName = fc.constantFrom("A-13-K", "Round 1", "TB: 7; 8", "<b>A & B</b>", "Cup · 8-way · Open");
  const name = fc
    .oneof(awkwardName, fc.string({ unit: "binary" }), fc.string())
    .map(normalizeDrawName)
    .filter(Boolean);
  const round = fc.array(fc.constantFrom(...FULL_POOL.map(({ code }) => code)), { minLength: 1 });
  const rounds = fc.array(round, { minLength: 1, maxLength: 11 });
  const property = fc.property(
    name,
    fc.constantFrom(...COMPETITION_CLASSES),
    rounds,
    fc.boolean(),
    (title, { discipline, name: className }, drawRounds, hasTieBreak) => {
      const fields = { discipline, className, rounds: drawRounds, hasTieBreak };
      expect(parseText(formatDrawText({ name: title, ...fields }))).toMatchObject({ title, errors: [], ...fields });
    },
  );
  fc.assert(property, { seed: 1, numRuns: 1000 });
});

test("random text never throws, and each token is found at its offset", () => {
  const fragment = fc.constantFrom(
    "A",
    "k",
    "13",
    "1",
    "0",
    "R",
    "Round ",
    "TB",
    ")",
    ".",
    ";",
    "\n",
    " ",
    "-",
    "ß",
    "🪂",
    " · 4-way · ",
  );
  const text = fc.oneof(
    fc.string({ unit: "binary", maxLength: 200, size: "max" }),
    fc.string({ unit: fragment, maxLength: 60, size: "max" }),
  );
  const property = fc.property(text, (value) =>
    parseText(value).roundLines.every(({ tokens }) =>
      tokens.every((token) => value.startsWith(token.text, token.offset)),
    ),
  );
  fc.assert(property, { seed: 1, numRuns: 5000 });
});
