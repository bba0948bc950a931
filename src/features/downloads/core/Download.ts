import type { ContentItem, Schemas } from "../../../api/types";

export type Rendition = Schemas["Rendition"];
export type DownloadQuality = Rendition["quality"];
export type DownloadFailure = "connection" | "storage" | "subscription" | "unavailable" | "missing_file";

/** The fields of an item that list and play its download when the catalogue cache is gone. */
export type VideoSnapshot = Pick<
  ContentItem,
  | "title"
  | "discipline"
  | "section"
  | "level"
  | "tags"
  | "formationCodes"
  | "free"
  | "posterKey"
  | "durationSec"
  | "frameRate"
  | "frameCount"
  | "renditions"
  | "publishedAt"
>;

/** An item has one download, or two while its new version downloads beside the saved one. */
export interface Download {
  itemId: string;
  /** Relative to the user's download directory. It is unique, so it also identifies the record. */
  localPath: string;
  quality: DownloadQuality;
  bytes: number;
  /** A running transfer is stored as `queued`, so that it starts again after the app is killed. */
  state: "queued" | "done" | "failed";
  failure: DownloadFailure | null;
  /** The transfers that failed although the server was reachable. */
  failedAttemptCount: number;
  downloadedAt: string | null;
  /** What the latest catalogue says about this file. */
  publication: "current" | "replaced" | "withdrawn";
  video: VideoSnapshot;
}

export function createVideoSnapshot(item: ContentItem): VideoSnapshot {
  const { title, discipline, section, level, tags, formationCodes, free, publishedAt } = item;
  const { posterKey, durationSec, frameRate, frameCount, renditions } = item;
  const media = { posterKey, durationSec, frameRate, frameCount, renditions };
  return { title, discipline, section, level, tags, formationCodes, free, publishedAt, ...media };
}

export function toContentItem({ itemId, bytes, video }: Download): ContentItem {
  return {
    ...video,
    id: itemId,
    type: "video",
    formationCode: video.formationCodes[0] ?? null,
    mediaKeys: video.renditions.map(({ mediaKey }) => mediaKey),
    sizeBytes: bytes,
    body: null,
    pictures: null,
    continuityPlan: null,
    chart: null,
  };
}

/** Falls back to the first rendition when there is none of `quality`. */
export function selectRendition(renditions: readonly Rendition[], quality: DownloadQuality): Rendition | undefined {
  return renditions.find((rendition) => rendition.quality === quality) ?? renditions[0];
}

export function getMediaKey({ video, quality }: Download): string | undefined {
  return selectRendition(video.renditions, quality)?.mediaKey;
}

export function hasSameMedia(download: Download, item: Pick<ContentItem, "renditions">): boolean {
  const mediaKey = getMediaKey(download);
  return item.renditions.some((rendition) => rendition.mediaKey === mediaKey);
}

export function getPosterFileName({ localPath }: Download): string {
  return localPath.replace(/\.mp4$/, ".jpg");
}
