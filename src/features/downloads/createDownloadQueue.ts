import type { StoreApi } from "zustand/vanilla";
import type { ContentItem } from "../../api/types";
import type { UserScope } from "../../composition/createUserScope";
import { createPreferencesStore } from "../../services/createPreferencesStore";
import { createCatalogueStore } from "../catalogue/createCatalogueStore";
import { createEntitlementStore } from "../subscription/createEntitlementStore";
import { createCatalogueApplier } from "./core/createCatalogueApplier";
import type { Download } from "./core/Download";
import {
  addDownloads,
  applyDownloadEvents,
  calculateShortfallBytes,
  findSavedDownload,
  sumBytes,
} from "./core/downloadList";
import { NotEnoughStorageError } from "./core/NotEnoughStorageError";
import { createDownloadIndex, type DownloadIndex } from "./services/createDownloadIndex";
import { deleteFiles, getDownloadPath, hasCompleteFile, listDownloadFileNames } from "./services/downloadFiles";
import { startDownloadWorker, type TransferState } from "./services/startDownloadWorker";

/** `add` and `retry` queue all or nothing, and reject with `NotEnoughStorageError`, `IndexFullError` or `StorageError`. */
export interface DownloadQueue extends Pick<DownloadIndex, "store" | "load"> {
  transferStore: StoreApi<TransferState>;
  /** Queues the videos among `items` that are neither saved nor queued, in the preferred quality. */
  add: (items: readonly ContentItem[]) => Promise<void>;
  retry: (downloads: readonly Download[]) => Promise<void>;
  /** Cancels or deletes. */
  remove: (downloads: readonly Download[]) => Promise<void>;
  /** Removes the stored index if it still cannot be read. Reconciliation then deletes the files. */
  discardUnreadableIndex: () => Promise<void>;
  /** Resolves with the URI of the item's verified file, if there is one. It makes no request. */
  findLocalUri: (itemId: string) => Promise<string | undefined>;
}

function collectPaths(downloads: readonly Download[]): Set<string> {
  return new Set(downloads.map(({ localPath }) => localPath));
}

export function createDownloadQueue(scope: UserScope): DownloadQueue {
  const catalogueStore = scope.getService(createCatalogueStore);
  const index = createDownloadIndex(scope);
  const applyCatalogue = createCatalogueApplier();
  const transferStore = startDownloadWorker(scope, index);

  async function extendQueue(getNextDownloads: (downloads: Download[]) => Download[]): Promise<void> {
    const freeBytes = await scope.fileStore.getFreeBytes();
    await index.update((downloads) => {
      const nextDownloads = getNextDownloads(downloads);
      const queuedBytes = sumBytes(nextDownloads.filter(({ state }) => state === "queued"));
      const shortfallBytes = calculateShortfallBytes(queuedBytes - transferStore.getState().writtenBytes, freeBytes);
      if (nextDownloads !== downloads && shortfallBytes > 0) throw new NotEnoughStorageError(shortfallBytes);
      return nextDownloads;
    });
  }

  // A failed background write loses nothing, because the next sync or reconnect repeats it.
  const applyInBackground: (...input: Parameters<DownloadIndex["applyEvents"]>) => void = (getEvent) =>
    void index.applyEvents(getEvent).catch(() => undefined);

  function handleCatalogueChange(): void {
    const { items, hasSynced } = catalogueStore.getState();
    // An item that is absent from a cached catalogue may only have been evicted.
    if (!hasSynced) return;
    index.update((downloads) => applyCatalogue(downloads, items)).catch(() => undefined);
  }

  scope.onDispose(catalogueStore.subscribe(handleCatalogueChange));
  scope.onDispose(scope.connectivity.subscribeToReconnect(() => applyInBackground(() => ({ type: "reconnected" }))));
  scope.onDispose(
    scope.getService(createEntitlementStore).subscribe((state, previous) => {
      if (state.hasAccess && !previous.hasAccess) applyInBackground(() => ({ type: "accessGranted" }));
    }),
  );
  handleCatalogueChange();

  return {
    store: index.store,
    load: index.load,
    transferStore,
    add: async (items) => {
      const { downloadQuality: quality } = await scope.getService(createPreferencesStore).load();
      await extendQueue((downloads) => addDownloads(downloads, items, { quality, createUuid: scope.createUuid }));
    },
    retry: (retried) => {
      const paths = collectPaths(retried);
      return extendQueue((downloads) =>
        applyDownloadEvents(downloads, ({ localPath }) =>
          paths.has(localPath) ? { type: "retryRequested" } : undefined,
        ),
      );
    },
    remove: async (removed) => {
      // The files go first, so that a full phone has room to write the index.
      await deleteFiles(scope, listDownloadFileNames(removed));
      const paths = collectPaths(removed);
      await index.update((downloads) => downloads.filter(({ localPath }) => !paths.has(localPath)));
    },
    discardUnreadableIndex: async () => {
      await index.load().catch(() => scope.storage.removeData("downloads"));
      await index.load();
    },
    findLocalUri: async (itemId) => {
      const download = findSavedDownload(await index.load(), itemId);
      if (!download) return undefined;
      if (await hasCompleteFile(scope, download))
        return scope.fileStore.getUri(getDownloadPath(scope.userId, download.localPath));
      applyInBackground(({ localPath }) => (localPath === download.localPath ? { type: "fileMissing" } : undefined));
      return undefined;
    },
  };
}
