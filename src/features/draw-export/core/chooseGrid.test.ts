import { chooseGrid } from "./chooseGrid";

test.each([
  [[1, 1, 3, 1], 4],
  [[3, 3, 3], 3],
  [[1, 1, 1, 1, 1], 5],
])("8-way tiles of %j panels fill the page's width with %i per row", (panelCounts, expected) => {
  const tiles = panelCounts.map((panelCount) => ({ panelCount }));
  expect(chooseGrid("8way", tiles).panelsPerRow).toBe(expected);
});
