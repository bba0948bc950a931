import { existsSync } from "node:fs";
import { isDeepStrictEqual } from "node:util";
import type { ServerContext } from "../../composition/ServerContext";
import { isItemDeleted } from "../catalogue/deleteItem";
import { EMPTY_ITEM_CONTENT, toContentItem, type ItemRecord } from "../catalogue/itemRecord";
import { findItemRecord, saveItem } from "../catalogue/itemStore";
import { getMediaPath } from "../media/mediaFiles";
import type { TranscodeOptions } from "../transcoding/transcodeVideo";
import { assertPlanSlots } from "./assertPlanSlots";
import { createMediaBatch } from "./createMediaBatch";
import type { ItemRow } from "./parseItemRow";
import { calculateSourceFingerprints, updateSourceFingerprints } from "./sourceFingerprints";
import { readItemSource } from "./sources/readItemSource";

export type ImportOutcome =
  { status: "created" | "updated" | "unchanged" } | { status: "skipped" | "failed"; cause: string };

function findSkipOutcome(context: ServerContext, itemId: string, record?: ItemRecord): ImportOutcome | undefined {
  if (isItemDeleted(context, itemId)) {
    return {
      status: "skipped",
      cause: "a coach deleted this item in the console; give the row a new id to add it again",
    };
  }
  if (record?.status === "withdrawn") return { status: "skipped", cause: "a coach withdrew this item in the console" };
  if (record?.isCoachEdited) return { status: "skipped", cause: "a coach edited this item in the console" };
  return undefined;
}

function hasAllMediaFiles(context: ServerContext, record: ItemRecord): boolean {
  const { mediaKeys, posterKey } = toContentItem(record);
  return mediaKeys.concat(posterKey ?? []).every((mediaKey) => existsSync(getMediaPath(context, mediaKey)));
}

/** Reads the stored item again, because a coach may have changed it while its files were being processed. */
async function saveUnlessSkipped(context: ServerContext, record: ItemRecord): Promise<ImportOutcome> {
  const current = findItemRecord(context, record.id);
  const skipOutcome = findSkipOutcome(context, record.id, current);
  if (skipOutcome) return skipOutcome;
  if (isDeepStrictEqual(record, { ...current, sourceFingerprints: record.sourceFingerprints })) {
    updateSourceFingerprints(context, record.id, record.sourceFingerprints);
    return { status: "unchanged" };
  }
  assertPlanSlots(record);
  await saveItem(context, record);
  return { status: current ? "updated" : "created" };
}

/** Creates or updates the item of one row. Its files are processed only if their content has changed. */
export async function importItem(
  context: ServerContext,
  { rootDirectory, itemId, file, metadata }: ItemRow & { rootDirectory: string },
  options: TranscodeOptions,
): Promise<ImportOutcome> {
  const previous = findItemRecord(context, itemId);
  const skipOutcome = findSkipOutcome(context, itemId, previous);
  if (skipOutcome) return skipOutcome;

  const { files, createContent } = await readItemSource(rootDirectory, file);
  const sourceFingerprints = await calculateSourceFingerprints(files, previous?.sourceFingerprints, options.signal);
  if (
    previous &&
    previous.sourceFingerprints.content === sourceFingerprints.content &&
    hasAllMediaFiles(context, previous)
  ) {
    return saveUnlessSkipped(context, { ...previous, ...metadata, sourceFingerprints });
  }

  const mediaBatch = createMediaBatch(context, options);
  try {
    return await saveUnlessSkipped(context, {
      ...EMPTY_ITEM_CONTENT,
      ...(await createContent(mediaBatch)),
      ...metadata,
      id: itemId,
      status: "published",
      publishedAt: previous?.publishedAt ?? context.getCurrentTime().toISOString(),
      sourceFingerprints,
      isCoachEdited: false,
    });
  } finally {
    await mediaBatch.deleteUnusedFiles();
  }
}
