import { useState } from "react";
import { useStore } from "zustand";
import type { ContentItem } from "../../../api/types";
import { useUserService } from "../../../composition/UserScopeContext";
import type { Download } from "../core/Download";
import { createDownloadQueue } from "../createDownloadQueue";
import type { DeleteDownloadsDialogProps } from "../components/DeleteDownloadsDialog";
import { useDownloadActions } from "./useDownloadActions";

export type ItemDownloadStatus = "none" | "replaced" | Download["state"];

interface ItemDownload {
  status: ItemDownloadStatus;
  /** The newest of the item's downloads. */
  download: Download | undefined;
  /** Downloads, cancels, retries or asks to delete, as `status` suggests. */
  onPress: () => void;
  deleteDialog: DeleteDownloadsDialogProps;
}

function getStatus(download: Download | undefined): ItemDownloadStatus {
  if (!download) return "none";
  return download.state === "done" && download.publication === "replaced" ? "replaced" : download.state;
}

export function useItemDownload(item: ContentItem): ItemDownload {
  const { add, retry, remove } = useDownloadActions();
  const download = useStore(useUserService(createDownloadQueue).store, ({ value: downloads }) =>
    downloads.findLast(({ itemId }) => itemId === item.id),
  );
  // The dialog holds its own download, because a list can recycle this component for another item.
  const [downloadsToDelete, setDownloadsToDelete] = useState<Download[]>([]);
  const status = getStatus(download);

  function onPress(): void {
    if (!download || status === "replaced") add([item]);
    else if (status === "queued") remove([download]);
    else if (status === "failed") retry([download]);
    else setDownloadsToDelete([download]);
  }

  return {
    status,
    download,
    onPress,
    deleteDialog: { downloads: downloadsToDelete, onClose: () => setDownloadsToDelete([]) },
  };
}
