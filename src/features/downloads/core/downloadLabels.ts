import { getErrorMessage } from "../../../api/getErrorMessage";
import { formatBytes } from "../../../core/formatBytes";
import type { Download, DownloadFailure, DownloadQuality } from "./Download";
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

const WAIT_LABELS: Record<WaitReason, string> = { offline: "Waiting for signal", wifi: "Waiting for Wi-Fi" };

const FAILURE_LABELS: Record<DownloadFailure, string> = {
  connection: "Download failed",
  storage: "Not enough storage",
  subscription: "Needs a subscription",
  unavailable: "No longer available",
  missing_file: "Missing from this phone",
};

/** One line on a download that is not transferring now. */
export function describeDownload(download: Download, waitReason: WaitReason | null, isLocked: boolean): string {
  const size = formatBytes(download.bytes);
  if (download.failure) return FAILURE_LABELS[download.failure];
  if (download.publication === "withdrawn") return `${size} · Withdrawn by the coaches`;
  if (isLocked) return `${size} · Renew to unlock`;
  if (download.state === "queued") return waitReason ? WAIT_LABELS[waitReason] : `${size} · Queued`;
  return `${size} · ${download.publication === "replaced" ? "New version available" : QUALITY_LABELS[download.quality]}`;
}

export function describeProgress(writtenBytes: number, totalBytes: number): string {
  return writtenBytes === 0 ? "Starting…" : `${formatBytes(writtenBytes)} of ${formatBytes(totalBytes)}`;
}

export function getDownloadErrorMessage(error: unknown): string {
  if (!(error instanceof NotEnoughStorageError)) return getErrorMessage(error);
  return `Not enough storage. Free up ${formatBytes(error.shortfallBytes)} and try again.`;
}
