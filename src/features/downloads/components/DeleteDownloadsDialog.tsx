import type { ReactElement } from "react";
import { Dialog } from "../../../components/Dialog";
import { formatBytes } from "../../../core/formatBytes";
import type { Download } from "../core/Download";
import { sumBytes } from "../core/downloadList";
import { useDownloadActions } from "../hooks/useDownloadActions";

export interface DeleteDownloadsDialogProps {
  /** The dialog is open while this is not empty. */
  downloads: readonly Download[];
  onClose: () => void;
}

export function DeleteDownloadsDialog({ downloads, onClose }: DeleteDownloadsDialogProps): ReactElement | null {
  const { remove } = useDownloadActions();
  const [firstDownload] = downloads;
  if (!firstDownload) return null;

  const isSingle = downloads.length === 1;
  const freedSize = formatBytes(sumBytes(downloads.filter(({ state }) => state === "done")));
  return (
    <Dialog
      isOpen
      isDestructive
      title={isSingle ? `Delete ${firstDownload.video.title}?` : `Delete ${downloads.length} downloads?`}
      message={`This frees ${freedSize}. You'll need signal to watch ${isSingle ? "it" : "them"} again.`}
      confirmLabel="Delete"
      cancelLabel="Keep"
      onConfirm={() => {
        remove(downloads);
        onClose();
      }}
      onClose={onClose}
    />
  );
}
