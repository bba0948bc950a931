import type { ReactElement } from "react";
import { View } from "react-native";
import type { ContentItem } from "../../../api/types";
import { Text } from "../../../components/Text";
import { Touchable } from "../../../components/Touchable";
import { usePreferences } from "../../../services/usePreferences";
import { describeProgress, describeRendition, getDownloadNote } from "../core/downloadLabels";
import { useItemDownload, type ItemDownloadStatus } from "../hooks/useItemDownload";
import { useWaitReason } from "../hooks/useWaitReason";
import { useWrittenBytes } from "../hooks/useWrittenBytes";
import { DeleteDownloadsDialog } from "./DeleteDownloadsDialog";
import { DownloadStatusIcon } from "./DownloadStatusIcon";

const TITLE_BY_STATUS: Record<ItemDownloadStatus, string> = {
  none: "Download",
  replaced: "Download the new version",
  queued: "Cancel download",
  failed: "Retry download",
  done: "Downloaded",
};

/** `DownloadButton` as a row of the video screen, with the size and the state in words. */
export function VideoDownloadButton({ item }: { item: ContentItem }): ReactElement {
  const { status, download, onPress, deleteDialog } = useItemDownload(item);
  const writtenBytes = useWrittenBytes(download);
  const waitReason = useWaitReason();
  const [{ downloadQuality }] = usePreferences();

  function describeStatus(): string {
    if (!download || status === "replaced") return describeRendition(item.renditions, downloadQuality);
    if (writtenBytes !== null) return describeProgress(writtenBytes, download.bytes);
    return (
      getDownloadNote(download, waitReason, false) ?? describeRendition(download.video.renditions, download.quality)
    );
  }

  return (
    <>
      <Touchable
        accessibilityLabel={`${TITLE_BY_STATUS[status]}, ${describeStatus()}`}
        accessibilityHint={status === "done" ? "Deletes it from this phone" : undefined}
        onPress={onPress}
        className="min-h-12 flex-row items-center justify-center gap-2.5 rounded-control bg-input px-4 py-2"
      >
        <DownloadStatusIcon
          status={status}
          progress={download && writtenBytes !== null ? writtenBytes / download.bytes : null}
        />
        <View className="flex-1 flex-row flex-wrap items-baseline justify-between gap-x-2">
          <Text variant="label">{TITLE_BY_STATUS[status]}</Text>
          <Text variant="caption" isTabular color={status === "failed" ? "danger" : "secondary"}>
            {describeStatus()}
          </Text>
        </View>
      </Touchable>
      <DeleteDownloadsDialog {...deleteDialog} />
    </>
  );
}
