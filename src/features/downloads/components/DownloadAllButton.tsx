import { router } from "expo-router";
import DownloadIcon from "lucide-react-native/icons/download";
import Lock from "lucide-react-native/icons/lock";
import { useState, type ReactElement } from "react";
import type { ContentItem } from "../../../api/types";
import { Button } from "../../../components/Button";
import { formatBytes } from "../../../core/formatBytes";
import { formatCount } from "../../../core/formatCount";
import { useBatchPlan } from "../hooks/useBatchPlan";
import { DownloadAllSheet } from "./DownloadAllSheet";

/** Offers the next step for `items`: download them, subscribe for the locked ones, or open Downloads. */
export function DownloadAllButton({ title, items }: { title: string; items: readonly ContentItem[] }): ReactElement {
  const { videos, lockedVideos, totalBytes } = useBatchPlan(items);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function renderButton(): ReactElement {
    if (videos.length > 0) {
      const action =
        videos.length === items.length ? "Download all" : `Download ${formatCount(videos.length, "video")}`;
      return (
        <Button
          label={`${action} · ${formatBytes(totalBytes)}`}
          icon={DownloadIcon}
          onPress={() => setIsSheetOpen(true)}
        />
      );
    }
    if (lockedVideos.length > 0) {
      return (
        <Button
          label={`Unlock ${formatCount(lockedVideos.length, "video")}`}
          icon={Lock}
          onPress={() => router.push("/paywall")}
        />
      );
    }
    return <Button label="Open Downloads" variant="secondary" onPress={() => router.push("/downloads")} />;
  }

  return (
    <>
      {renderButton()}
      <DownloadAllSheet title={title} items={items} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
