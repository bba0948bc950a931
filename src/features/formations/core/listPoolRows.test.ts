import { createTestFormation } from "../../../testing/createTestFormation";
import { listPoolRows } from "./listPoolRows";

function listRowTexts(codes: string[]) {
  return listPoolRows(codes.map((code) => createTestFormation(code))).map((row) => {
    if (row.type === "heading") return row.title;
    return row.type === "block" ? row.formation.code : row.formations.map(({ code }) => code).join("");
  });
}

test("randoms come three to a row and blocks one to a row", () => {
  expect(listRowTexts([..."ABCD12"])).toEqual(["Randoms", "ABC", "D", "Blocks", "1", "2"]);
});

test("a pool without blocks has no Blocks heading", () => {
  expect(listRowTexts(["A"])).toEqual(["Randoms", "A"]);
});
