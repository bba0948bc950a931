import type { ContentItem } from "../../../api/types";
import { canAccessItem } from "../../../core/entitlement/canAccessItem";
import { applyDownloadEvent, type DownloadEvent } from "./applyDownloadEvent";
import { createVideoSnapshot, hasSameMedia, selectRendition, type Download, type DownloadQuality } from "./Download";
import { IndexFullError } from "./IndexFullError";

/** A download leaves at least this much of the phone's storage free. */
export const RESERVED_BYTES = 100_000_000;

/** A stored record holds 2 MB. The remainder is for the bytes that each entry gains when its transfer ends. */
const MAX_INDEX_BYTES = 1_900_000;

export function sumBytes(downloads: readonly Pick<Download, "bytes">[]): number {
  return downloads.reduce((totalBytes, { bytes }) => totalBytes + bytes, 0);
}

/** The bytes to free before `requiredBytes` fit. It is 0 when they fit, and when `freeBytes` is unknown. */
export function calculateShortfallBytes(requiredBytes: number, freeBytes: number | null): number {
  return freeBytes === null ? 0 : Math.max(0, requiredBytes + RESERVED_BYTES - freeBytes);
}

export function findSavedDownload(downloads: readonly Download[], itemId: string | undefined): Download | undefined {
  return downloads.find((download) => download.itemId === itemId && download.state === "done");
}

/** Downloads that have failed less often go first, so that one bad file does not hold up the others. */
export function findNextDownload(downloads: readonly Download[], hasAccess: boolean): Download | undefined {
  return downloads
    .filter(({ state, video }) => state === "queued" && canAccessItem(video, hasAccess))
    .sort((first, second) => first.failedAttemptCount - second.failedAttemptCount)[0];
}

/** Applies the event that `getEvent` returns for each download. Returns `downloads` itself when nothing changes. */
export function applyDownloadEvents(
  downloads: Download[],
  getEvent: (download: Download) => DownloadEvent | undefined,
): Download[] {
  const updated = downloads.map((download) => {
    const event = getEvent(download);
    return event ? applyDownloadEvent(download, event) : download;
  });
  if (updated.every((download, index) => download === downloads[index])) return downloads;

  // A new version replaces the old one only once it is saved.
  const lastSavedByItemId = new Map(
    updated.filter(({ state }) => state === "done").map((saved) => [saved.itemId, saved]),
  );
  return updated.filter((download) => download.state !== "done" || lastSavedByItemId.get(download.itemId) === download);
}

/** The videos among `items` whose current version is neither saved nor queued, each once. */
export function listMissingVideos(items: readonly ContentItem[], downloads: readonly Download[]): ContentItem[] {
  const videosById = new Map(items.filter(({ renditions }) => renditions.length > 0).map((item) => [item.id, item]));
  for (const download of downloads) {
    const item = videosById.get(download.itemId);
    const isCovered =
      download.state === "queued" || (download.state === "done" && item && hasSameMedia(download, item));
    if (isCovered) videosById.delete(download.itemId);
  }
  return [...videosById.values()];
}

export function getVideoBytes({ renditions }: ContentItem, quality: DownloadQuality): number {
  return selectRendition(renditions, quality)?.sizeBytes ?? 0;
}

/** Appends the missing videos among `items`, in place of their failed downloads. Throws `IndexFullError`. */
export function addDownloads(
  downloads: Download[],
  items: readonly ContentItem[],
  { quality, createUuid }: { quality: DownloadQuality; createUuid: () => string },
): Download[] {
  const added = listMissingVideos(items, downloads).map((item): Download => ({
    itemId: item.id,
    // iOS plays a local file only if it has a real extension.
    localPath: `${createUuid()}.mp4`,
    quality: selectRendition(item.renditions, quality)?.quality ?? quality,
    bytes: getVideoBytes(item, quality),
    state: "queued",
    failure: null,
    failedAttemptCount: 0,
    downloadedAt: null,
    publication: "current",
    video: createVideoSnapshot(item),
  }));
  if (added.length === 0) return downloads;
  const addedIds = new Set(added.map(({ itemId }) => itemId));
  const extended = [...downloads.filter(({ itemId, state }) => state === "done" || !addedIds.has(itemId)), ...added];
  const indexBytes = new TextEncoder().encode(JSON.stringify(extended)).length;
  if (indexBytes > MAX_INDEX_BYTES) throw new IndexFullError(indexBytes, MAX_INDEX_BYTES);
  return extended;
}
