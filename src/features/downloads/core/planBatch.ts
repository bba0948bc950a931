import type { ContentItem } from "../../../api/types";
import { canAccessItem } from "../../../core/entitlement/canAccessItem";
import type { Download } from "./Download";
import { listMissingVideos } from "./downloadList";

export interface BatchPlan {
  /** The videos that Download all would queue. */
  videos: ContentItem[];
  /** The missing videos that need a subscription. */
  lockedVideos: ContentItem[];
  /** The videos whose current version is on the phone. */
  savedCount: number;
  queuedCount: number;
}

export function planBatch(
  items: readonly ContentItem[],
  downloads: readonly Download[],
  hasAccess: boolean,
): BatchPlan {
  const missingVideos = listMissingVideos(items, downloads);
  const savedDownloads = downloads.filter(({ state }) => state === "done");
  const unsavedCount = listMissingVideos(items, savedDownloads).length;
  return {
    videos: missingVideos.filter((video) => canAccessItem(video, hasAccess)),
    lockedVideos: missingVideos.filter((video) => !canAccessItem(video, hasAccess)),
    savedCount: listMissingVideos(items, []).length - unsavedCount,
    queuedCount: unsavedCount - missingVideos.length,
  };
}
