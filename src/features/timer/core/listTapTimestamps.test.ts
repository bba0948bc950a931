import { listTapTimestamps } from "./listTapTimestamps";

function createTouchStart(timestamps: number[], heldFingerCount: number) {
  const changedTouches = timestamps.map((timestamp) => ({ timestamp }));
  return { changedTouches, touches: [...changedTouches, ...Array(heldFingerCount)] };
}

test("two fingers that land together are one tap", () => {
  expect(listTapTimestamps(createTouchStart([1000, 1000], 0), 0)).toEqual([1000]);
});

test("a finger that lands 20 ms after a held one is the same tap", () => {
  expect(listTapTimestamps(createTouchStart([1020], 1), 1000)).toEqual([]);
});

test("a tap after the previous finger has lifted always counts", () => {
  expect(listTapTimestamps(createTouchStart([1020], 0), 1000)).toEqual([1020]);
});

test("separate taps in one event are each returned, in order", () => {
  expect(listTapTimestamps(createTouchStart([1150, 1000], 0), 0)).toEqual([1000, 1150]);
});
