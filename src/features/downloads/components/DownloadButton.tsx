import type { ReactElement } from "react";
import type { ContentItem } from "../../../api/types";
import { Touchable } from "../../../components/Touchable";
import { useItemDownload, type ItemDownloadStatus } from "../hooks/useItemDownload";
import { useWrittenBytes } from "../hooks/useWrittenBytes";
import { DeleteDownloadsDialog } from "./DeleteDownloadsDialog";
import { DownloadStatusIcon } from "./DownloadStatusIcon";

const ACTION_BY_STATUS: Record<ItemDownloadStatus, string> = {
  none: "Download",
  replaced: "Download the new version of",
  queued: "Cancel download of",
  failed: "Retry download of",
  done: "Downloaded. Delete",
};

/** A row's download state and its one action. */
export function DownloadButton({ item }: { item: ContentItem }): ReactElement {
  const { status, download, onPress, deleteDialog } = useItemDownload(item);
  const writtenBytes = useWrittenBytes(download);
  const progress = download && writtenBytes !== null ? writtenBytes / download.bytes : null;
  return (
    <>
      <Touchable
        accessibilityLabel={`${ACTION_BY_STATUS[status]} ${item.title}`}
        aria-valuetext={progress === null ? undefined : `${Math.round(progress * 100)}%`}
        onPress={onPress}
        className="-mr-3 h-14 w-11 items-center justify-center"
      >
        <DownloadStatusIcon status={status} progress={progress} />
      </Touchable>
      <DeleteDownloadsDialog {...deleteDialog} />
    </>
  );
}
