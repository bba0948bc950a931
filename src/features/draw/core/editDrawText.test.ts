import { FULL_POOL } from "../testing/testPool";
import { appendRound, replaceToken } from "./editDrawText";
import { parseDrawText } from "./parseDrawText";

test("a replacement does not join the codes beside it", () => {
  expect(replaceToken("2I3", { text: "I", offset: 1 }, "1")).toBe("2 1 3");
});

test("an appended round leaves bare round numbers as labels", () => {
  const { rounds } = parseDrawText(appendRound("1 A\n2 B\n", 3, ["3", "C"]), FULL_POOL);
  expect(rounds).toEqual([["A"], ["B"], ["3", "C"]]);
});
