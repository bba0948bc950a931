import { getSwipeGrade } from "./getSwipeGrade";

test.each([
  ["a long drag right", 140, 0, "known"],
  ["a long drag left", -140, 0, "again"],
  ["a short flick right", 30, 900, "known"],
  ["a short slow drag", 40, 100, undefined],
  ["a long drag that is thrown back", 120, -3000, undefined],
])("%s (%d points, %d points/s) gives %s", (_description, translationX, velocityX, expected) => {
  expect(getSwipeGrade(translationX, velocityX)).toBe(expected);
});
