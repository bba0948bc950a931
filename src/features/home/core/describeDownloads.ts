import { formatBytes } from "../../../core/formatBytes";
import { formatCount } from "../../../core/formatCount";
import type { DownloadSummary } from "../../downloads/hooks/useDownloadSummary";

/** A failure comes first, because the user must see it before leaving for the dropzone. */
export function describeDownloads({ count, bytes, queuedCount, failedCount }: DownloadSummary): string {
  if (failedCount > 0) return `${count} saved · ${failedCount} failed`;
  if (queuedCount > 0) return `${count} saved · ${queuedCount} to go`;
  return count > 0 ? `${formatCount(count, "video")} · ${formatBytes(bytes)}` : "No videos yet";
}
