import type { ReactElement } from "react";
import { View } from "react-native";
import { ProgressBar } from "../../../components/ProgressBar";
import { Text } from "../../../components/Text";
import type { Download } from "../core/Download";
import { describeProgress } from "../core/downloadLabels";
import { useWrittenBytes } from "../hooks/useWrittenBytes";

interface DownloadStatusLineProps {
  download: Download;
  /** Shown unless the download is transferring now. */
  description: string;
  canRetry: boolean;
}

export function DownloadStatusLine({ download, description, canRetry }: DownloadStatusLineProps): ReactElement {
  const writtenBytes = useWrittenBytes(download);
  if (writtenBytes !== null) {
    return (
      <View className="gap-1">
        <Text variant="caption" color="secondary" isTabular>
          {describeProgress(writtenBytes, download.bytes)}
        </Text>
        <ProgressBar accessibilityLabel="Download progress" progress={writtenBytes / download.bytes} className="h-1" />
      </View>
    );
  }
  return (
    <View className="flex-row flex-wrap gap-x-2">
      <Text variant="caption" color={download.failure ? "danger" : "secondary"} className="shrink">
        {description}
      </Text>
      {canRetry && (
        <Text variant="captionStrong" color="accent">
          Retry
        </Text>
      )}
    </View>
  );
}
