import { router } from "expo-router";
import Lock from "lucide-react-native/icons/lock";
import Trash2 from "lucide-react-native/icons/trash-2";
import X from "lucide-react-native/icons/x";
import { memo, type ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import { Icon } from "../../../components/Icon";
import { IconButton } from "../../../components/IconButton";
import { Text } from "../../../components/Text";
import { Touchable } from "../../../components/Touchable";
import { DISCIPLINE_LABELS } from "../../../core/disciplines";
import { ItemThumbnail } from "../../library/components/ItemThumbnail";
import { useOpenItem } from "../../library/hooks/useOpenItem";
import { useCanAccessItem } from "../../subscription/hooks/useCanAccessItem";
import { toContentItem, type Download } from "../core/Download";
import { describeDownload } from "../core/downloadLabels";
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
  const isNarrowScreen = useWindowDimensions().width < 360;
  const item = toContentItem(download);
  const isLocked = !useCanAccessItem()(item) && download.publication !== "withdrawn";
  const canRetry = download.state === "failed" && !isLocked;
  const description = describeDownload(download, useWaitReason(), isLocked);
  const discipline = DISCIPLINE_LABELS[item.discipline];

  function handlePress(): void {
    if (canRetry) retry([download]);
    else if (download.state === "done" && !isLocked) router.push(`/player/${encodeURIComponent(item.id)}`);
    else openItem(item);
  }

  return (
    <View className="-mr-3 flex-row items-center">
      <Touchable
        accessibilityLabel={[item.title, discipline, description, isLocked && "Locked", canRetry && "Retry"]
          .filter(Boolean)
          .join(", ")}
        onPress={handlePress}
        className="flex-1 flex-row items-center gap-3 py-1.5"
      >
        <ItemThumbnail item={item} width={isNarrowScreen ? 96 : 124} />
        <View className="flex-1 gap-0.5">
          <Text variant="label" numberOfLines={2}>
            {item.title}
          </Text>
          <DownloadStatusLine
            download={download}
            description={download.state === "done" ? `${discipline} · ${description}` : description}
            canRetry={canRetry}
          />
        </View>
        {isLocked && <Icon icon={Lock} color="secondary" />}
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
