import type { ReactElement } from "react";
import { View } from "react-native";
import { SectionHeader } from "../../../components/SectionHeader";
import type { Download } from "../core/Download";
import type { GroupHeading } from "../core/listDownloadRows";
import { useDownloadActions } from "../hooks/useDownloadActions";

interface DownloadGroupHeadingProps extends GroupHeading {
  onDelete: (downloads: Download[]) => void;
}

export function DownloadGroupHeading({ group, downloads, onDelete }: DownloadGroupHeadingProps): ReactElement {
  const { retry, remove } = useDownloadActions();
  const { title, label, run } = {
    failed: { title: "Failed", label: "Retry all", run: retry },
    queued: { title: "In the queue", label: "Cancel all", run: remove },
    done: { title: "On this phone", label: "Delete all", run: onDelete },
  }[group];
  return (
    <View className="pb-2.5 pt-4">
      <SectionHeader title={title} action={{ label, onPress: () => run(downloads) }} />
    </View>
  );
}
