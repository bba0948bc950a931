import { getRandomInt } from "./getRandomInt";

const mockRandomValues: number[] = [];
jest.mock("expo-crypto", () => ({
  getRandomValues: (array: Uint32Array) => array.fill(mockRandomValues.shift() ?? 0),
}));

test("reduces the random value to the range", () => {
  mockRandomValues.push(47);

  expect(getRandomInt(10)).toBe(7);
});

test("redraws a value that would bias the result", () => {
  mockRandomValues.push(4_294_967_290, 3);

  expect(getRandomInt(10)).toBe(3);
});

test.each([0, -1, 1.5, NaN, 2 ** 32 + 1])("refuses an exclusiveMax of %d", (exclusiveMax) => {
  expect(() => getRandomInt(exclusiveMax)).toThrow("exclusiveMax must be an integer");
});
