import { compareFormationCodes } from "./compareFormationCodes";

test("sorts randoms by letter, then blocks by number", () => {
  expect(["10", "Q", "2", "A", "22", "1"].sort(compareFormationCodes)).toEqual(["A", "Q", "1", "2", "10", "22"]);
});
