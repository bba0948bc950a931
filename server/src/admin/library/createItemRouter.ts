import { randomUUID } from "node:crypto";
import { Router, type Response } from "express";
import type { ServerContext } from "../../composition/ServerContext";
import { ApplicationError } from "../../errors";
import { findItemRecord, withdrawItem } from "../../features/catalogue/itemStore";
import { MAX_ARTICLE_SIZE_BYTES } from "../../features/import/sources/readArticleSource";
import { parseInput } from "../../http/parseInput";
import { assertNewId } from "../pages/assertNewId";
import { formatLocalTime, getRequestTimeZone } from "../pages/localTime";
import type { FieldErrors } from "../pages/parseForm";
import { redirectWithNotice, renderForm } from "../pages/renderPage";
import { describeUploads } from "../uploads/describeUploads";
import { applyGridEdit, gridEditSchema } from "./applyGridEdit";
import { createBlankValues, itemValuesSchema, MAX_ROW_COUNTS, toItemValues, type ItemValues } from "./itemValues";
import { renderMarkdown } from "./renderMarkdown";
import { getItemVersion, saveActionSchema, saveItemForm, saveOptionsSchema, type SaveOptions } from "./saveItemForm";
import { getItemState } from "./searchItems";
import { SLOT_LETTERS_BY_DISCIPLINE, SLOT_NAME_BY_LETTERS } from "./slots";

const NOTICE_BY_ACTION = { save: "saved", publish: "published", schedule: "scheduled", unschedule: "saved" } as const;
/** Only an upload creates a video. */
const newItemTypeSchema = itemValuesSchema.shape.type.exclude(["video"]);

interface Editor {
  itemId: string;
  values: ItemValues & SaveOptions;
  errors?: FieldErrors;
}

function getItemPath(itemId: string): string {
  return `/admin/library/items/${encodeURIComponent(itemId)}`;
}

function renderEditor(context: ServerContext, response: Response, editor: Editor): void {
  const { itemId, values } = editor;
  const item = findItemRecord(context, itemId);
  renderForm(response, "library/editor", {
    ...editor,
    item,
    itemPath: getItemPath(itemId),
    state: item ? getItemState(item, context.getCurrentTime()) : "draft",
    hasUnsavedChanges: response.req.method === "POST",
    articleHtml: renderMarkdown(values.body.slice(0, MAX_ARTICLE_SIZE_BYTES)),
    uploads: values.type === "video" ? describeUploads(context, itemId) : undefined,
    maxRowCounts: MAX_ROW_COUNTS,
    slotLetters: SLOT_LETTERS_BY_DISCIPLINE,
    slotNames: SLOT_NAME_BY_LETTERS,
  });
}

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

    const errors = await saveItemForm(context, { ...options, itemId, values, action });
    if (!errors) return redirectWithNotice(response, getItemPath(itemId), NOTICE_BY_ACTION[action]);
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
