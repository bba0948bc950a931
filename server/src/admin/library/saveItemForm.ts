import { createHash } from "node:crypto";
import { z } from "zod";
import type { ServerContext } from "../../composition/ServerContext";
import { EMPTY_ITEM_CONTENT, type ItemRecord } from "../../features/catalogue/itemRecord";
import { findItemRecord, saveItem } from "../../features/catalogue/itemStore";
import { parseLocalTime, timeZoneSchema } from "../pages/localTime";
import { parseForm, type FieldErrors } from "../pages/parseForm";
import { createContentFormSchema } from "./contentFormSchemas";
import { createGalleryContent } from "./createGalleryContent";
import { detailsFormSchema } from "./detailsFormSchema";
import { toItemValues, type ItemValues } from "./itemValues";

export const saveActionSchema = z.enum(["save", "publish", "schedule", "unschedule"]);

/** The fields of the item form that are not part of the item. */
export const saveOptionsSchema = z.object({
  localTime: z.string().default(""),
  timeZone: timeZoneSchema,
  /** The `getItemVersion` of the record that the form was filled from. */
  version: z.string().default(""),
});

export type SaveOptions = z.infer<typeof saveOptionsSchema>;

interface SaveRequest extends SaveOptions {
  itemId: string;
  values: ItemValues;
  action: z.infer<typeof saveActionSchema>;
}

const CONFLICT_MESSAGE =
  "Someone changed this item after you opened it. Open it in another tab to compare, or save again to replace their changes.";

/** Covers what the form can edit, so a replaced video or a change of status is no conflict. */
export function getItemVersion(record: ItemRecord | undefined): string {
  return record
    ? createHash("sha256")
        .update(JSON.stringify(toItemValues(record)))
        .digest("hex")
    : "";
}

/** Returns undefined if the action is `schedule` and the time is not in the future. */
function getPublicationChange(request: SaveRequest, currentTime: Date): Partial<ItemRecord> | undefined {
  if (request.action === "save") return {};
  if (request.action === "unschedule") return { status: "draft" };
  if (request.action === "publish") return { status: "published", publishedAt: currentTime.toISOString() };
  const time = parseLocalTime(request.localTime, request.timeZone);
  return time && time > currentTime ? { status: "published", publishedAt: time.toISOString() } : undefined;
}

/** Saves the item and returns undefined, or changes nothing and returns the errors of every refused field. */
export async function saveItemForm(context: ServerContext, request: SaveRequest): Promise<FieldErrors | undefined> {
  const { itemId, values } = request;
  const currentTime = context.getCurrentTime();
  const details = parseForm(detailsFormSchema, values);
  const content = parseForm(createContentFormSchema(context, values.type), values);
  const publicationChange = getPublicationChange(request, currentTime);
  if (!details.data || !content.data || !publicationChange) {
    const scheduleErrors = !publicationChange && { localTime: "Choose a date and time in the future." };
    return { ...details.errors, ...content.errors, ...scheduleErrors };
  }

  const { gallery, ...contentFields } = content.data;
  const galleryFields = gallery && (await createGalleryContent(context, gallery, findItemRecord(context, itemId)));
  // Read after the last `await`, so that no other request can change the item before it is saved.
  const current = findItemRecord(context, itemId);
  if (getItemVersion(current) !== request.version) return { version: CONFLICT_MESSAGE };

  await saveItem(context, {
    ...EMPTY_ITEM_CONTENT,
    id: itemId,
    status: "draft",
    publishedAt: currentTime.toISOString(),
    sourceFingerprints: {},
    ...current,
    ...details.data,
    ...contentFields,
    ...galleryFields,
    ...publicationChange,
    isCoachEdited: true,
  });
  return undefined;
}
