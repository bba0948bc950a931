import type { FieldErrors } from "../pages/parseForm";
import { applyGridEdit, gridEditSchema } from "./applyGridEdit";
import { parsePastedChart } from "./chartValues";
import { MAX_ROW_COUNTS, type ItemValues } from "./itemValues";

const PASTE_MESSAGE = `Copy the cells from a spreadsheet, with the row and the column of exit names: at most ${MAX_ROW_COUNTS.chartRows} exits each way.`;

/** Returns the form after a button that saves nothing: Preview, a grid button or Fill the grid. */
export function editItemValues(values: ItemValues, action: unknown): { values: ItemValues; errors?: FieldErrors } {
  if (action === "pasteChart") {
    const chart = parsePastedChart(values.pastedChart);
    return chart
      ? { values: { ...values, ...chart, pastedChart: "" } }
      : { values, errors: { pastedChart: PASTE_MESSAGE } };
  }
  const gridEdit = gridEditSchema.safeParse(action).data;
  return { values: gridEdit ? applyGridEdit(values, gridEdit) : values };
}
