import { z } from "zod";
import { MAX_ROW_COUNTS, stepValuesSchema, type ItemValues } from "./itemValues";

/** The value of a grid button: `<operation>:<list>:<index>`, such as `remove:steps:2`. */
export const gridEditSchema = z
  .string()
  .transform((text) => text.split(":"))
  .pipe(
    z.tuple([
      z.enum(["add", "remove", "moveBack", "moveForward", "clearPicture"]),
      z.enum(["pictures", "steps", "chartRows", "nextExits"]),
      z.string().regex(/^\d+$/).transform(Number),
    ]),
  );

export type GridEdit = z.infer<typeof gridEditSchema>;

function editList<Row>(rows: Row[], [operation, listName, index]: GridEdit, blankRow?: Row): Row[] {
  if (operation === "add")
    return blankRow === undefined || rows.length >= MAX_ROW_COUNTS[listName] ? rows : [...rows, blankRow];
  const row = rows[index];
  const otherRows = rows.toSpliced(index, 1);
  if (row === undefined || operation === "clearPicture") return rows;
  if (operation === "remove") return otherRows;
  return otherRows.toSpliced(operation === "moveBack" ? Math.max(0, index - 1) : index + 1, 0, row);
}

/** Returns the form with a row or column added, removed or moved. Nothing is saved. */
export function applyGridEdit(values: ItemValues, edit: GridEdit): ItemValues {
  const [operation, listName, index] = edit;
  const { pictures, steps, chartRows, nextExits } = values;
  switch (listName) {
    case "pictures":
      return { ...values, pictures: editList(pictures, edit) };
    case "steps":
      if (operation === "clearPicture") {
        return { ...values, steps: steps.map((step, i) => (i === index ? { ...step, pictureKey: "" } : step)) };
      }
      return { ...values, steps: editList(steps, edit, stepValuesSchema.parse({})) };
    case "chartRows":
      return { ...values, chartRows: editList(chartRows, edit, { name: "", cells: nextExits.map(() => "") }) };
    case "nextExits":
      return {
        ...values,
        nextExits: editList(nextExits, edit, ""),
        chartRows: chartRows.map((row) => ({ ...row, cells: editList(row.cells, edit, "") })),
      };
  }
}
