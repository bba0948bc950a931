/** Splits `items` into rows, in order, of at most `maxPanelCount` panels. An item is never split. */
export function packDiagramRows<Item extends { panelCount: number }>(items: Item[], maxPanelCount: number): Item[][] {
  const rows: Item[][] = [];
  let freePanelCount = 0;
  for (const item of items) {
    if (item.panelCount > freePanelCount) {
      rows.push([]);
      freePanelCount = maxPanelCount;
    }
    rows.at(-1)?.push(item);
    freePanelCount -= item.panelCount;
  }
  return rows;
}
