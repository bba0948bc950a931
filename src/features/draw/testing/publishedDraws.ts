/** Open draws of five meets from 2010 to 2024, as skyleague.com published them. The last one repeats block 15. */
// prettier-ignore
const SOURCES = [
  { discipline: "4way", text: "E 14 3 / K F 22 17 / O 7 5 / N 2 18 / L P 12 15 / M 10 D H / 16 9 C / 1 G J 8 / 4 Q 21 / 6 20 A" },
  { discipline: "4way", text: "G Q 12 C / K N P 18 / L 2 20 / F 1 5 / 7 3 19 / 10 6 D / B H 16 13 / J E A 4 / 14 O 8 / 11 22 15" },
  { discipline: "4way", text: "5 4 12 / J M E D L / 20 17 8 / 15 18 7 / 22 A F K / 21 C G 6 / 9 19 16 / B 13 14 / H P O 3 / N 2 10" },
  { discipline: "8way", text: "19 3 N / 6 K 18 / B G 22 P / J E 8 16 / F 10 H O / 21 2 5 / Q 1 9 / D 12 14 / C 15 17 / 20 13 11" },
  { discipline: "8way", text: "F 16 9 / L 18 J 17 / 11 D H 19 / O C 2 N / 14 4 8 / G 15 A B / P 7 1 / M K E 15 / 3 Q 21 / 12 20 22" },
] as const;

export const PUBLISHED_DRAWS = SOURCES.map(({ discipline, text }) => ({
  discipline,
  rounds: text.split(" / ").map((round) => round.split(" ")),
}));
