import Trash2 from "lucide-react-native/icons/trash-2";
import X from "lucide-react-native/icons/x";
import { memo, type ReactElement } from "react";
import { View } from "react-native";
import { IconButton } from "../../../components/IconButton";
import { Text } from "../../../components/Text";
import { Touchable } from "../../../components/Touchable";
import { DISCIPLINE_LABELS } from "../../../core/disciplines";
import { formatBytes } from "../../../core/formatBytes";
import { openPlayer } from "../../item/components/video/openPlayer";
import { ItemThumbnail } from "../../library/components/ItemThumbnail";
import { useOpenItem } from "../../library/hooks/useOpenItem";
import { useRowThumbnailWidth } from "../../library/hooks/useRowThumbnailWidth";
import { useCanAccessItem } from "../../subscription/hooks/useCanAccessItem";
import { toContentItem, type Download } from "../core/Download";
import { getDownloadNote } from "../core/downloadLabels";
import { useDownloadActions } from "../hooks/useDownloadActions";
import { useWaitReason } from "../hooks/useWaitReason";
import { DownloadStatusLine } from "./DownloadStatusLine";

interface DownloadRowProps {
  download: Download;
  onDelete: (downloads: Download[]) => void;
}

/** A tap plays a saved video, retries a failed one and opens the Paywall for a locked one. */
export const DownloadRow = memo(function DownloadRow({ download, onDelete }: DownloadRowProps): ReactElement {
  const { retry, remove } = useDownloadActions();
  const openItem = useOpenItem();
  const thumbnailWidth = useRowThumbnailWidth();
  const item = toContentItem(download);
  const isWithdrawn = download.publication === "withdrawn";
  const isLocked = !useCanAccessItem()(item) && !isWithdrawn;
  const canRetry = download.state === "failed" && !isLocked && !isWithdrawn;
  const note = getDownloadNote(download, useWaitReason(), isLocked);
  const facts = [DISCIPLINE_LABELS[item.discipline], formatBytes(download.bytes)];

  function handlePress(): void {
    if (canRetry) retry([download]);
    else if (download.state === "done" && !isLocked) openPlayer(item.id);
    else openItem(item);
  }

  return (
    <View className="-mr-3 flex-row items-center">
      <Touchable
        accessibilityLabel={[item.title, ...facts, note, isLocked && "Locked", canRetry && "Retry"]
          .filter(Boolean)
          .join(", ")}
        onPress={handlePress}
        className="flex-1 flex-row items-center gap-3 py-1.5"
      >
        <ItemThumbnail item={item} width={thumbnailWidth} />
        <View className="flex-1 gap-0.5">
          <Text variant="label">{item.title}</Text>
          <DownloadStatusLine
            download={download}
            facts={facts.join(" · ")}
            note={note}
            isLocked={isLocked}
            canRetry={canRetry}
          />
        </View>
      </Touchable>
      {download.state === "done" ? (
        <IconButton
          icon={Trash2}
          color="secondary"
          accessibilityLabel={`Delete ${item.title}`}
          onPress={() => onDelete([download])}
        />
      ) : (
        <IconButton
          icon={X}
          color="secondary"
          accessibilityLabel={`Cancel download of ${item.title}`}
          onPress={() => remove([download])}
        />
      )}
    </View>
  );
});
