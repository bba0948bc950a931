import { getErrorMessage } from "../../../api/getErrorMessage";
import { formatBytes } from "../../../core/formatBytes";
import { selectRendition, type Download, type DownloadFailure, type DownloadQuality, type Rendition } from "./Download";
import { IndexFullError } from "./IndexFullError";
import { NotEnoughStorageError } from "./NotEnoughStorageError";

export type WaitReason = "offline" | "wifi";

export const QUALITY_LABELS: Record<DownloadQuality, string> = { standard: "Standard", high: "High" };

export const QUALITY_OPTIONS: { value: DownloadQuality; label: string; description: string }[] = [
  { value: "standard", label: QUALITY_LABELS.standard, description: "Smaller files that download sooner" },
  { value: "high", label: QUALITY_LABELS.high, description: "Sharper when you zoom in on a grip" },
];

export const WAIT_MESSAGES: Record<WaitReason, string> = {
  offline: "Downloads start by themselves when your signal is back.",
  wifi: "Downloads start by themselves when you're on Wi-Fi.",
};

export const WAIT_LABELS: Record<WaitReason, string> = { offline: "Waiting for signal", wifi: "Waiting for Wi-Fi" };

const FAILURE_LABELS: Record<DownloadFailure, string> = {
  connection: "Download failed",
  storage: "Not enough storage",
  subscription: "Needs a subscription",
  unavailable: "No longer available",
  missing_file: "Missing from this phone",
};

/** What to know about a download that is not transferring now. Null for a saved video that plays and is current. */
export function getDownloadNote(download: Download, waitReason: WaitReason | null, isLocked: boolean): string | null {
  if (download.failure) return FAILURE_LABELS[download.failure];
  if (download.publication === "withdrawn") return "Withdrawn by the coaches";
  if (isLocked) return waitReason === "offline" ? "Connect to unlock" : "Renew to unlock";
  if (download.state === "queued") return waitReason ? WAIT_LABELS[waitReason] : "Queued";
  return download.publication === "replaced" ? "New version available" : null;
}

/** Such as "2.4 MB · High". It names the rendition that exists, which can differ from `quality`. */
export function describeRendition(renditions: readonly Rendition[], quality: DownloadQuality): string {
  const rendition = selectRendition(renditions, quality);
  return rendition ? `${formatBytes(rendition.sizeBytes)} · ${QUALITY_LABELS[rendition.quality]}` : "";
}

export function describeProgress(writtenBytes: number, totalBytes: number): string {
  return writtenBytes === 0 ? "Starting…" : `${formatBytes(writtenBytes)} of ${formatBytes(totalBytes)}`;
}

export function getDownloadErrorMessage(error: unknown): string {
  if (error instanceof NotEnoughStorageError) {
    return `Not enough storage. Free up ${formatBytes(error.shortfallBytes)} and try again.`;
  }
  if (error instanceof IndexFullError)
    return "That's more videos than Downloads can hold. Delete some, or choose fewer.";
  return getErrorMessage(error);
}
