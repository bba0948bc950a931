import { PUBLISHED_DRAWS } from "../../testing/publishedDraws";
import { COMPETITION_CLASSES, countPoints, createSeededRandomInt, FULL_POOL } from "../../testing/testPool";
import { removeTokens } from "../editDrawText";
import { generateDraw } from "../generateDraw";
import { parseDrawText } from "../parseDrawText";

type FormatRow = (codes: string[], roundNumber: number) => (string | number)[];

const parseText = (text: string) => parseDrawText(text, FULL_POOL);
const TABLE_LAYOUTS: [string, FormatRow][] = [
  ["last", (codes, roundNumber) => [...codes, roundNumber]],
  ["second", (codes, roundNumber) => [...codes.slice(0, 1), roundNumber, ...codes.slice(1)]],
  ["first, with a gap", (codes, roundNumber) => [roundNumber + Number(roundNumber > 3), ...codes]],
  ["first, with an empty cell", (codes, roundNumber) => [roundNumber === 4 ? "" : roundNumber, ...codes]],
  ["first, counting down", (codes, roundNumber) => [11 - roundNumber, ...codes]],
  ["the point total", (codes) => [...codes, countPoints(codes)]],
];

describe.each(TABLE_LAYOUTS)("a published draw whose number column is %s", (_, formatRow) => {
  const tables = PUBLISHED_DRAWS.map(({ rounds }) => ({
    rounds,
    text: rounds.map((codes, index) => formatRow(codes, index + 1).join("\t")).join("\n"),
  }));

  test("parses to its rounds once the reported numbers are removed", () => {
    for (const { text, rounds } of tables) {
      const tokens = parseText(text).errors[0]?.column?.tokens ?? [];
      expect(parseText(removeTokens(text, tokens))).toMatchObject({ rounds, errors: [] });
    }
  });
});

test.each([
  ["6 M 10 D H\n7 16 9 C\n8 1 G J 8", "Are 6, 7, 8 round numbers or blocks?"],
  ["1 A B C\n2 D E F\n4 G H J\n5 K L M\n6 N O P", "Are 1, 2, 4, 5… round numbers or blocks?"],
  ["R1 E-14-3 (5)\nR2 K-F-22-17 (6)\nR3 O-7-5 (5)", "Are 5, 6, 5 point totals or blocks?"],
])("asks about the numbers in %j", (text, message) => {
  expect(parseText(text).errors).toMatchObject([{ message }]);
});

test("keeps the numbers once the user has answered that they are blocks", () => {
  const { rounds, errors } = parseDrawText("6 M 10 D H\n7 16 9 C\n8 1 G J 8", FULL_POOL, { areNumbersBlocks: true });
  expect({ firstRound: rounds[0], errors }).toEqual({ firstRound: ["6", "M", "10", "D", "H"], errors: [] });
});

test("asks about fewer than 1 in 500 legal draws", () => {
  const getRandomInt = createSeededRandomInt(1);
  const texts = COMPETITION_CLASSES.flatMap(({ formationCodes, minPoints }) =>
    Array.from({ length: 500 }, (_, index) => {
      const formationPool = FULL_POOL.filter(({ code }) => formationCodes.includes(code));
      const constraints = { firstIsBlock: false, exclude: [] };
      return generateDraw({ formationPool, minPoints, roundCount: (index % 10) + 1, constraints }, getRandomInt).join(
        "\n",
      );
    }),
  );
  expect(texts.filter((text) => parseText(text).errors.length > 0).length).toBeLessThan(texts.length / 500);
});
