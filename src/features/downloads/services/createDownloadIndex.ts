import type { StoreApi } from "zustand/vanilla";
import type { UserScope } from "../../../composition/createUserScope";
import { createSerialQueue } from "../../../services/createSerialQueue";
import { createRecordStore, type RecordState } from "../../../services/storage/createRecordStore";
import type { DownloadEvent } from "../core/applyDownloadEvent";
import type { Download } from "../core/Download";
import { applyDownloadEvents } from "../core/downloadList";
import { deleteFiles, listDownloadFileNames, type FileContext } from "./downloadFiles";

/** The stored list of a user's downloads. Its functions reject with `StorageError`. */
export interface DownloadIndex {
  store: StoreApi<RecordState<Download[]>>;
  load: () => Promise<Download[]>;
  /** Writes only if the list changes, and then deletes the files of the records that have left it. */
  update: (getNextDownloads: (downloads: Download[]) => Download[]) => Promise<void>;
  applyEvents: (getEvent: (download: Download) => DownloadEvent | undefined) => Promise<void>;
}

export function createDownloadIndex(context: FileContext & Pick<UserScope, "storage">): DownloadIndex {
  const store = createRecordStore<Download[], "downloads">(context.storage, "downloads", []);
  const enqueue = createSerialQueue();

  const update: DownloadIndex["update"] = (getNextDownloads) =>
    enqueue(async () => {
      const downloads = await store.load();
      const nextDownloads = getNextDownloads(downloads);
      if (nextDownloads === downloads) return;
      await store.update(() => nextDownloads);
      const keptPaths = new Set(nextDownloads.map(({ localPath }) => localPath));
      await deleteFiles(context, listDownloadFileNames(downloads.filter(({ localPath }) => !keptPaths.has(localPath))));
    });

  return {
    store,
    load: store.load,
    update,
    applyEvents: (getEvent) => update((downloads) => applyDownloadEvents(downloads, getEvent)),
  };
}
