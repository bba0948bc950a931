import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { Notice } from "../../../components/Notice";
import { formatCount } from "../../../core/formatCount";
import { useCatalogue } from "../../catalogue/hooks/useCatalogue";
import { useCanAccessItem } from "../../subscription/hooks/useCanAccessItem";
import type { Download } from "../core/Download";
import { WAIT_MESSAGES } from "../core/downloadLabels";
import { listMissingVideos } from "../core/downloadList";
import { useIsQueueRunning } from "../hooks/useIsQueueRunning";
import { useWaitReason } from "../hooks/useWaitReason";
import { DownloadAllSheet } from "./DownloadAllSheet";

/** Says what the queue needs to go on, and offers what locked and replaced videos need. */
export function DownloadNotices({ downloads }: { downloads: readonly Download[] }): ReactElement {
  const { items } = useCatalogue();
  const waitReason = useWaitReason();
  const isQueueRunning = useIsQueueRunning();
  const canAccessItem = useCanAccessItem();
  const [isUpdateSheetOpen, setIsUpdateSheetOpen] = useState(false);
  const lockedCount = downloads.filter(
    ({ video, publication }) => publication !== "withdrawn" && !canAccessItem(video),
  ).length;
  const lockedSummary = `${formatCount(lockedCount, "video is", "videos are")} locked`;
  // With no signal, the subscription may have renewed without the phone knowing.
  const isOffline = waitReason === "offline";
  const replacedIds = new Set(
    downloads.filter(({ publication }) => publication === "replaced").map(({ itemId }) => itemId),
  );
  const newVersions = listMissingVideos(
    items.filter((item) => replacedIds.has(item.id) && canAccessItem(item)),
    downloads,
  );

  return (
    <>
      {isQueueRunning && <Notice message="Keep OnLevel open until the queue finishes." />}
      {waitReason && downloads.some(({ state }) => state === "queued") && (
        <Notice message={WAIT_MESSAGES[waitReason]} />
      )}
      {lockedCount > 0 && (
        <Notice
          tone="warning"
          message={
            isOffline
              ? `${lockedSummary} until we can check your subscription. Nothing has been deleted.`
              : `${lockedSummary} until you renew. Nothing has been deleted.`
          }
          action={isOffline ? undefined : { label: "Renew", onPress: () => router.push("/paywall") }}
        />
      )}
      {newVersions.length > 0 && (
        <Notice
          message={`${formatCount(newVersions.length, "video has", "videos have")} a new version.`}
          action={{ label: "Update", onPress: () => setIsUpdateSheetOpen(true) }}
        />
      )}
      <DownloadAllSheet
        title="Download new versions"
        items={newVersions}
        isOpen={isUpdateSheetOpen}
        onClose={() => setIsUpdateSheetOpen(false)}
      />
    </>
  );
}
