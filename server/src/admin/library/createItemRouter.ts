import { randomUUID } from "node:crypto";
import { Router } from "express";
import type { ServerContext } from "../../composition/ServerContext";
import { ApplicationError } from "../../errors";
import { findItemRecord, withdrawItem } from "../../features/catalogue/itemStore";
import { parseInput } from "../../http/parseInput";
import { assertNewId } from "../pages/assertNewId";
import { formatLocalTime, getRequestTimeZone } from "../pages/localTime";
import { redirectWithNotice } from "../pages/renderPage";
import { applyGridEdit, gridEditSchema } from "./applyGridEdit";
import { findNextReviewPath, getItemPath } from "./itemPaths";
import { createBlankValues, itemValuesSchema, toItemValues } from "./itemValues";
import { renderEditor } from "./renderEditor";
import { getItemVersion, saveActionSchema, saveItemForm, saveOptionsSchema } from "./saveItemForm";
import { getItemState } from "./searchItems";

const NOTICE_BY_ACTION = { save: "saved", publish: "published", schedule: "scheduled", unschedule: "saved" } as const;
/** Only an upload creates a video. */
const newItemTypeSchema = itemValuesSchema.shape.type.exclude(["video"]);

export function createItemRouter(context: ServerContext): Router {
  const router = Router();

  router.get("/admin/library/new/:type", (request, response) => {
    const values = createBlankValues(parseInput(newItemTypeSchema, request.params.type, "type"));
    const options = { localTime: "", timeZone: getRequestTimeZone(request), version: "" };
    renderEditor(context, response, { itemId: randomUUID(), values: { ...values, ...options } });
  });

  router.get("/admin/library/items/:itemId", (request, response) => {
    const { itemId } = request.params;
    const record = findItemRecord(context, itemId);
    if (!record) throw new ApplicationError("not_found", `No item has id "${itemId}"`);
    const timeZone = getRequestTimeZone(request);
    const isScheduled = getItemState(record, context.getCurrentTime()) === "scheduled";
    const localTime = isScheduled ? formatLocalTime(new Date(record.publishedAt), timeZone) : "";
    const values = { ...toItemValues(record), localTime, timeZone, version: getItemVersion(record) };
    renderEditor(context, response, { itemId, values });
  });

  router.post("/admin/library/items/:itemId", async ({ params: { itemId }, body = {} }, response) => {
    const record = findItemRecord(context, itemId);
    if (!record) assertNewId(itemId);
    const type = record?.type ?? parseInput(newItemTypeSchema, body.type, "type");
    const values = parseInput(itemValuesSchema, { ...body, type }, "body");
    const options = parseInput(saveOptionsSchema, body, "body");

    // Preview and the grid buttons show the form again without saving it.
    const action = saveActionSchema.safeParse(body.action).data;
    if (!action) {
      const gridEdit = gridEditSchema.safeParse(body.action).data;
      const editedValues = gridEdit ? applyGridEdit(values, gridEdit) : values;
      return renderEditor(context, response, { itemId, values: { ...editedValues, ...options } });
    }

    // Read before saving, which may take the item out of the list of uploads.
    const nextPath = findNextReviewPath(context, itemId) ?? getItemPath(itemId);
    const errors = await saveItemForm(context, { ...options, itemId, values, action });
    if (!errors) return redirectWithNotice(response, nextPath, NOTICE_BY_ACTION[action]);
    // The coach has now been told of the conflict, so the next save overwrites.
    const version = errors.version ? getItemVersion(findItemRecord(context, itemId)) : options.version;
    renderEditor(context, response, { itemId, values: { ...values, ...options, version }, errors });
  });

  router.post("/admin/library/items/:itemId/withdraw", ({ params: { itemId } }, response) => {
    withdrawItem(context, itemId);
    redirectWithNotice(response, getItemPath(itemId), "withdrawn");
  });

  return router;
}
