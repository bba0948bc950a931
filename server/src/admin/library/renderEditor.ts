import type { Response } from "express";
import type { ServerContext } from "../../composition/ServerContext";
import { findItemRecord } from "../../features/catalogue/itemStore";
import { MAX_ARTICLE_SIZE_BYTES } from "../../features/import/sources/readArticleSource";
import type { FieldErrors } from "../pages/parseForm";
import { renderForm } from "../pages/renderPage";
import { describeUploads } from "../uploads/describeUploads";
import { findUploadedDraft } from "../uploads/uploadedDrafts";
import { getItemPath } from "./itemPaths";
import { MAX_ROW_COUNTS, type ItemValues } from "./itemValues";
import { renderMarkdown } from "./renderMarkdown";
import type { SaveOptions } from "./saveItemForm";
import { getItemState } from "./searchItems";
import { SLOT_LETTERS_BY_DISCIPLINE, SLOT_NAME_BY_LETTERS } from "./slots";

interface Editor {
  itemId: string;
  values: ItemValues & SaveOptions;
  errors?: FieldErrors;
}

export function renderEditor(context: ServerContext, response: Response, editor: Editor): void {
  const { itemId, values } = editor;
  const item = findItemRecord(context, itemId);
  renderForm(response, "library/editor", {
    ...editor,
    item,
    itemPath: getItemPath(itemId),
    state: item ? getItemState(item, context.getCurrentTime()) : "draft",
    isUploadedDraft: findUploadedDraft(context, itemId) !== undefined,
    isNextUpload: response.req.query.upload === "next",
    hasUnsavedChanges: response.req.method === "POST",
    articleHtml: renderMarkdown(values.body.slice(0, MAX_ARTICLE_SIZE_BYTES)),
    uploads: values.type === "video" ? describeUploads(context, itemId) : undefined,
    maxRowCounts: MAX_ROW_COUNTS,
    slotLetters: SLOT_LETTERS_BY_DISCIPLINE,
    slotNames: SLOT_NAME_BY_LETTERS,
  });
}
