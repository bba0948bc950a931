import { packDiagramRows } from "./packDiagramRows";

test.each([
  [4, [[1, 3], [1, 1], [3]]],
  [3, [[1], [3], [1, 1], [3]]],
])("keeps the order, and each block whole, in rows of %p panels", (maxPanelCount, expected) => {
  const rows = packDiagramRows(
    [1, 3, 1, 1, 3].map((panelCount) => ({ panelCount })),
    maxPanelCount,
  );
  expect(rows.map((row) => row.map(({ panelCount }) => panelCount))).toEqual(expected);
});
