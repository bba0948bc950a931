import { formatRelativeDay } from "./formatRelativeDay";

test.each([
  [new Date(2027, 2, 10, 23, 59), "Today"],
  [new Date(2027, 2, 9, 23, 59), "Yesterday"],
  [new Date(2027, 2, 11, 0, 0), "Tomorrow"],
  [new Date(2027, 2, 3), "3 Mar"],
  [new Date(2026, 2, 3), "3 Mar 2026"],
])("formats %p as %p just after midnight on 10 March 2027", (time, expected) => {
  expect(formatRelativeDay(time, new Date(2027, 2, 10, 0, 5))).toBe(expected);
});
