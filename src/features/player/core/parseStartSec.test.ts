import { parseStartSec } from "./parseStartSec";

test.each([0, 1.017])("reads %d", (startSec) => {
  expect(parseStartSec(String(startSec))).toBe(startSec);
});

test.each([undefined, "", "soon", "-1", "Infinity"])("treats %p as absent", (parameter) => {
  expect(parseStartSec(parameter)).toBeUndefined();
});
