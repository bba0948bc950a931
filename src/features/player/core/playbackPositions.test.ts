import { MAX_POSITION_COUNT, recordPosition } from "./playbackPositions";

test("a video's new position replaces its old one", () => {
  const position = { itemId: "a", positionSec: 3 };
  expect(recordPosition([{ itemId: "a", positionSec: 2 }], position, 60)).toEqual([position]);
});

test.each([0, 59.5])("a video left at %d s of 60 is forgotten", (positionSec) => {
  expect(recordPosition([{ itemId: "a", positionSec: 2 }], { itemId: "a", positionSec }, 60)).toEqual([]);
});

test("the least recently watched video gives way at the limit", () => {
  const positions = Array.from({ length: MAX_POSITION_COUNT }, (_, index) => ({ itemId: `${index}`, positionSec: 1 }));
  const position = { itemId: "new", positionSec: 1 };
  expect(recordPosition(positions, position, 60)).toEqual([position, ...positions.slice(0, -1)]);
});
