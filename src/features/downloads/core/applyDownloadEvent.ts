import type { ContentItem } from "../../../api/types";
import { createVideoSnapshot, hasSameMedia, selectRendition, type Download, type DownloadFailure } from "./Download";

export const MAX_ATTEMPT_COUNT = 3;

export type DownloadEvent =
  | { type: "verified"; downloadedAt: string }
  | { type: "transferFailed"; failure: DownloadFailure }
  | { type: "fileMissing" }
  | { type: "retryRequested" }
  | { type: "reconnected" }
  | { type: "accessGranted" }
  /** `item` is undefined when the catalogue no longer has it. */
  | { type: "catalogueSynced"; item: ContentItem | undefined };

function markFailed(download: Download, failure: DownloadFailure): Download {
  return { ...download, state: "failed", failure, downloadedAt: null };
}

function markQueued(download: Download): Download {
  return { ...download, state: "queued", failure: null, failedAttemptCount: 0 };
}

function countFailedAttempt(download: Download, failure: DownloadFailure): Download {
  const counted = { ...download, failedAttemptCount: download.failedAttemptCount + 1 };
  const shouldRetry = failure === "connection" && counted.failedAttemptCount < MAX_ATTEMPT_COUNT;
  return shouldRetry ? counted : markFailed(counted, failure);
}

function applyCatalogueItem(download: Download, item: ContentItem | undefined): Download {
  const rendition = item && selectRendition(item.renditions, download.quality);
  if (!rendition) {
    const withdrawn: Download = { ...download, publication: "withdrawn" };
    return download.state === "done" ? withdrawn : markFailed(withdrawn, "unavailable");
  }
  if (download.state === "done" && !hasSameMedia(download, item)) {
    // The frame rate and length must go on describing the saved file.
    return { ...download, publication: "replaced", video: { ...download.video, title: item.title, free: item.free } };
  }
  const { quality, sizeBytes: bytes } = rendition;
  const current: Download = { ...download, quality, bytes, publication: "current", video: createVideoSnapshot(item) };
  const isNewlyPublished = download.publication === "withdrawn" || !hasSameMedia(download, item);
  return download.failure === "unavailable" && isNewlyPublished ? markQueued(current) : current;
}

/** Returns `download` itself when `event` does not change it. */
export function applyDownloadEvent(download: Download, event: DownloadEvent): Download {
  const { state } = download;
  switch (event.type) {
    case "verified":
      return state === "queued" ? { ...download, state: "done", downloadedAt: event.downloadedAt } : download;
    case "transferFailed":
      return state === "queued" ? countFailedAttempt(download, event.failure) : download;
    case "fileMissing":
      return state === "done" ? markFailed(download, "missing_file") : download;
    case "retryRequested":
      return state === "failed" ? markQueued(download) : download;
    case "reconnected":
      return download.failure === "connection" ? markQueued(download) : download;
    case "accessGranted":
      return download.failure === "subscription" ? markQueued(download) : download;
    case "catalogueSynced": {
      const synced = applyCatalogueItem(download, event.item);
      return JSON.stringify(synced) === JSON.stringify(download) ? download : synced;
    }
  }
}
