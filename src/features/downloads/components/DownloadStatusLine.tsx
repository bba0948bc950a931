import Lock from "lucide-react-native/icons/lock";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Icon } from "../../../components/Icon";
import { ProgressBar } from "../../../components/ProgressBar";
import { Text } from "../../../components/Text";
import type { Download } from "../core/Download";
import { describeProgress } from "../core/downloadLabels";
import { useWrittenBytes } from "../hooks/useWrittenBytes";

interface DownloadStatusLineProps {
  download: Download;
  facts: string;
  note: string | null;
  isLocked: boolean;
  canRetry: boolean;
}

/** The progress of a running transfer, or else `facts` above `note`. */
export function DownloadStatusLine({
  download,
  facts,
  note,
  isLocked,
  canRetry,
}: DownloadStatusLineProps): ReactElement {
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

  const noteColor = ({ queued: "secondary", done: "warning", failed: "danger" } as const)[download.state];
  return (
    <View>
      <Text variant="caption" color="secondary">
        {facts}
      </Text>
      {note !== null && (
        <View className="flex-row flex-wrap items-center gap-x-1.5">
          {isLocked && <Icon icon={Lock} size={13} color={noteColor} />}
          <Text variant="caption" color={noteColor} className="shrink">
            {note}
          </Text>
          {canRetry && (
            <Text variant="captionStrong" color="accent">
              Retry
            </Text>
          )}
        </View>
      )}
    </View>
  );
}
