import { createStore, type StoreApi } from "zustand/vanilla";
import type { UserScope } from "../../../composition/createUserScope";
import { createCoalescedTask } from "../../../services/createCoalescedTask";
import { createPreferencesStore } from "../../../services/createPreferencesStore";
import { createEntitlementStore } from "../../subscription/createEntitlementStore";
import { getMediaKey, type Download } from "../core/Download";
import type { WaitReason } from "../core/downloadLabels";
import { findNextDownload } from "../core/downloadList";
import { attemptDownload } from "./attemptDownload";
import type { DownloadIndex } from "./createDownloadIndex";
import { deleteFiles, listDownloadFileNames } from "./downloadFiles";
import { reconcileDownloads } from "./reconcileDownloads";

/** The pause after a failed attempt, so that the next one does not meet the same brief fault. */
export const RETRY_DELAY_MS = 2_000;

/** Kept in memory only, so that progress writes nothing and re-renders only the row that shows it. */
export interface TransferState {
  /** The `localPath` of the running download. */
  activePath: string | null;
  writtenBytes: number;
  waitReason: WaitReason | null;
}

function isSameTransfer(first: Download, second: Download): boolean {
  return first.localPath === second.localPath && getMediaKey(first) === getMediaKey(second);
}

/** Reconciles once, then transfers the queued downloads one at a time until sign-out. */
export function startDownloadWorker(scope: UserScope, index: DownloadIndex): StoreApi<TransferState> {
  const preferencesStore = scope.getService(createPreferencesStore);
  const entitlementStore = scope.getService(createEntitlementStore);
  const store = createStore<TransferState>(() => ({ activePath: null, writtenBytes: 0, waitReason: null }));
  let activeTransfer: { download: Download; controller: AbortController } | undefined;
  let isReconciled = false;

  const isWifiMissing = (): boolean =>
    preferencesStore.getState().value.isWifiOnly && !scope.connectivity.store.getState().isWifi;
  const findRecord = (download: Download): Download | undefined =>
    index.store.getState().value.find((record) => isSameTransfer(record, download));

  async function runTransfer(download: Download): Promise<void> {
    const controller = new AbortController();
    activeTransfer = { download, controller };
    store.setState({ activePath: download.localPath, writtenBytes: 0 });
    try {
      const onProgress = (writtenBytes: number): void => store.setState({ writtenBytes });
      const event = await attemptDownload(scope, download, { signal: controller.signal, onProgress });
      if (!scope.signal.aborted)
        await index.applyEvents((record) => (isSameTransfer(record, download) ? event : undefined));
      if (findRecord(download)?.state !== "done") await deleteFiles(scope, listDownloadFileNames([download]));
    } finally {
      activeTransfer = undefined;
      store.setState({ activePath: null, writtenBytes: 0 });
    }
    if (findRecord(download)?.state === "queued") await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
  }

  const drainQueue = createCoalescedTask(async () => {
    if (scope.signal.aborted) return;
    await index.load();
    if (!isReconciled) await reconcileDownloads(scope, index).catch(scope.crashReporter.reportError);
    isReconciled = true;
    // Unreadable preferences stop the queue, because Wi-Fi only may be on.
    await preferencesStore.load();
    while (!scope.signal.aborted && store.getState().waitReason === null) {
      const download = findNextDownload(index.store.getState().value, entitlementStore.getState().hasAccess);
      if (!download) return;
      await runTransfer(download);
    }
  });

  function handleChange(): void {
    const { isOffline } = scope.connectivity.store.getState();
    store.setState({ waitReason: isOffline ? "offline" : isWifiMissing() ? "wifi" : null });
    // Being offline aborts nothing: a request can time out on a weak link while the transfer is still moving.
    const isCancelled = activeTransfer && findRecord(activeTransfer.download)?.state !== "queued";
    if (isCancelled || isWifiMissing()) activeTransfer?.controller.abort();
    // A failed read or write ends this run, and the next change or reconnect starts another.
    drainQueue().catch(() => undefined);
  }

  scope.onDispose(() => activeTransfer?.controller.abort());
  scope.onDispose(index.store.subscribe(({ status }) => status === "ready" && handleChange()));
  scope.onDispose(preferencesStore.subscribe(({ status }) => status === "ready" && handleChange()));
  scope.onDispose(
    entitlementStore.subscribe((state, previous) => state.hasAccess !== previous.hasAccess && handleChange()),
  );
  scope.onDispose(scope.connectivity.store.subscribe(handleChange));
  scope.onDispose(scope.connectivity.subscribeToReconnect(handleChange));
  handleChange();
  return store;
}
