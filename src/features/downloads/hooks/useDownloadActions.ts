import { useMemo } from "react";
import type { ContentItem } from "../../../api/types";
import { useToast } from "../../../components/Toast";
import { useUserService } from "../../../composition/UserScopeContext";
import type { Download } from "../core/Download";
import { getDownloadErrorMessage } from "../core/downloadLabels";
import { createDownloadQueue } from "../createDownloadQueue";

export interface DownloadActions {
  add: (items: readonly ContentItem[]) => void;
  retry: (downloads: readonly Download[]) => void;
  remove: (downloads: readonly Download[]) => void;
}

/** The queue's commands, with a failure shown as a toast. */
export function useDownloadActions(): DownloadActions {
  const queue = useUserService(createDownloadQueue);
  const showToast = useToast();
  return useMemo(() => {
    const showError = (error: unknown): void => showToast(getDownloadErrorMessage(error));
    return {
      add: (items) => void queue.add(items).catch(showError),
      retry: (downloads) => void queue.retry(downloads).catch(showError),
      remove: (downloads) => void queue.remove(downloads).catch(showError),
    };
  }, [queue, showToast]);
}
