import { hasErrorCode } from "../../../api/ApiError";
import type { UserScope } from "../../../composition/createUserScope";
import type { DownloadOptions } from "../../../ports/FileStore";
import { createCatalogueStore } from "../../catalogue/createCatalogueStore";
import { fetchMediaUrl } from "../../media/api/fetchMediaUrl";
import { getPosterUrl } from "../../media/api/getPosterUrl";
import { createEntitlementStore } from "../../subscription/createEntitlementStore";
import type { DownloadEvent } from "../core/applyDownloadEvent";
import { getMediaKey, getPosterFileName, type Download, type DownloadFailure } from "../core/Download";
import { calculateShortfallBytes } from "../core/downloadList";
import { hasCompleteFile } from "./downloadFiles";
import { transferFile } from "./transferFile";

async function saveFiles(scope: UserScope, download: Download, options: DownloadOptions): Promise<void> {
  // Always a new URL: the server checks the entitlement for each download.
  const { url } = await fetchMediaUrl(scope, getMediaKey(download) ?? "", { isForced: true });
  const { posterKey } = download.video;
  if (posterKey !== null) {
    const poster = { url: getPosterUrl(scope.apiUrl, posterKey), fileName: getPosterFileName(download) };
    // The video is worth having without its poster.
    await transferFile(scope, { ...poster, signal: options.signal, onProgress: () => undefined }).catch(
      () => undefined,
    );
  }
  await transferFile(scope, { ...options, url, fileName: download.localPath, expectedBytes: download.bytes });
}

async function hasSpace({ fileStore }: UserScope, { bytes }: Download): Promise<boolean> {
  return calculateShortfallBytes(bytes, await fileStore.getFreeBytes()) === 0;
}

/** Resolves with undefined when the server is unreachable, which is no fault of this download. */
async function classifyFailure(scope: UserScope, error: unknown): Promise<DownloadFailure | undefined> {
  if (hasErrorCode(error, "subscription_required")) {
    void scope.getService(createEntitlementStore).refresh();
    return "subscription";
  }
  if (hasErrorCode(error, "not_found")) {
    // If the video was replaced, the sync points the download at the new file.
    await scope.getService(createCatalogueStore).refresh();
    return "unavailable";
  }
  if (hasErrorCode(error, "unreachable")) return undefined;
  // A native transfer does not say why it failed, so a request tells lost signal from a bad file.
  const healthError = await scope.api.GET("/health").then(
    () => undefined,
    (cause: unknown) => cause,
  );
  return hasErrorCode(healthError, "unreachable") ? undefined : "connection";
}

/** Makes one attempt. Resolves with its outcome, or with undefined if it was aborted or the signal was lost. */
export async function attemptDownload(
  scope: UserScope,
  download: Download,
  options: DownloadOptions,
): Promise<DownloadEvent | undefined> {
  try {
    // The file is already there if the app was killed between saving it and recording that.
    if (!(await hasCompleteFile(scope, download))) {
      if (!(await hasSpace(scope, download))) return { type: "transferFailed", failure: "storage" };
      await saveFiles(scope, download, options);
    }
    return { type: "verified", downloadedAt: scope.getCurrentTime().toISOString() };
  } catch (error) {
    const failure = options.signal.aborted ? undefined : await classifyFailure(scope, error);
    return failure && { type: "transferFailed", failure };
  }
}
