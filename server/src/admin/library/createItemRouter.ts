import { randomUUID } from "node:crypto";
import { Router } from "express";
import type { ServerContext } from "../../composition/ServerContext";
import { ApplicationError } from "../../errors";
import { isItemDeleted } from "../../features/catalogue/deleteItem";
import { findItemRecord } from "../../features/catalogue/itemStore";
import { parseInput } from "../../http/parseInput";
import { assertNewId } from "../pages/assertNewId";
import { formatLocalTime, getRequestTimeZone } from "../pages/localTime";
import { redirectWithNotice } from "../pages/renderPage";
import { removeBlankChartLines } from "./chartValues";
import { editItemValues } from "./editItemValues";
import { findNextReviewPath, getItemPath } from "./itemPaths";
import { createBlankValues, itemValuesSchema, toItemValues } from "./itemValues";
import { renderEditor } from "./renderEditor";
import { getItemVersion, saveActionSchema, saveItemForm, saveOptionsSchema } from "./saveItemForm";
import { getItemState } from "./searchItems";

const NOTICE_BY_ACTION = { save: "saved", publish: "published", schedule: "scheduled", unschedule: "saved" } as const;
const DELETED_MESSAGE = "Another coach has deleted this item. Save again to keep your work as a new one.";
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
    const isDeleted = isItemDeleted(context, itemId);
    if (isDeleted && body.type === "video") throw new ApplicationError("not_found", `Item "${itemId}" was deleted`);
    if (!record && !isDeleted) assertNewId(itemId);
    const type = record?.type ?? parseInput(newItemTypeSchema, body.type, "type");
    const values = parseInput(itemValuesSchema, { ...body, type }, "body");
    const options = parseInput(saveOptionsSchema, body, "body");
    if (isDeleted) {
      const copy = { itemId: randomUUID(), values: { ...values, ...options, version: "" } };
      return renderEditor(context, response, { ...copy, errors: { version: DELETED_MESSAGE } });
    }

    const action = saveActionSchema.safeParse(body.action).data;
    if (!action) {
      const edit = editItemValues(values, body.action);
      return renderEditor(context, response, { itemId, values: { ...edit.values, ...options }, errors: edit.errors });
    }

    // Read before saving, which may take the item out of the list of uploads.
    const nextPath = findNextReviewPath(context, itemId) ?? getItemPath(itemId);
    const savedValues = { ...values, ...removeBlankChartLines(values) };
    const errors = await saveItemForm(context, { ...options, itemId, values: savedValues, action });
    if (!errors) return redirectWithNotice(response, nextPath, NOTICE_BY_ACTION[action]);
    // The coach has now been told of the conflict, so the next save overwrites.
    const version = errors.version ? getItemVersion(findItemRecord(context, itemId)) : options.version;
    renderEditor(context, response, { itemId, values: { ...savedValues, ...options, version }, errors });
  });

  return router;
}
