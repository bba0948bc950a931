import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import DownloadIcon from "lucide-react-native/icons/download";
import type { ReactElement } from "react";
import { View } from "react-native";
import type { ContentItem } from "../../../api/types";
import { Button } from "../../../components/Button";
import { Notice } from "../../../components/Notice";
import { SegmentedControl } from "../../../components/SegmentedControl";
import { Text } from "../../../components/Text";
import { useToast } from "../../../components/Toast";
import { useUserService } from "../../../composition/UserScopeContext";
import { formatBytes } from "../../../core/formatBytes";
import { formatCount } from "../../../core/formatCount";
import { usePreferences } from "../../../services/usePreferences";
import { getDownloadErrorMessage, QUALITY_OPTIONS, WAIT_MESSAGES } from "../core/downloadLabels";
import { createDownloadQueue } from "../createDownloadQueue";
import { useBatchPlan } from "../hooks/useBatchPlan";
import { useWaitReason } from "../hooks/useWaitReason";

interface DownloadAllFormProps {
  items: readonly ContentItem[];
  onClose: () => void;
}

export function DownloadAllForm({ items, onClose }: DownloadAllFormProps): ReactElement {
  const queue = useUserService(createDownloadQueue);
  const waitReason = useWaitReason();
  const [{ downloadQuality }, savePreferences] = usePreferences();
  const showToast = useToast();
  const { videos, lockedVideos, savedCount, queuedCount, totalBytes } = useBatchPlan(items);
  const { mutate, reset, error, isPending } = useMutation({
    mutationFn: (added: ContentItem[]) => queue.add(added),
    onSuccess: (_result, added) => {
      onClose();
      showToast(`${formatCount(added.length, "video")} added to Downloads`);
    },
  });
  const openScreen = (href: "/downloads" | "/paywall"): void => {
    onClose();
    router.push(href);
  };
  const existingCount = savedCount + queuedCount;
  const hasQualityChoice = videos.some(({ renditions }) => renditions.length > 1);

  if (videos.length === 0) {
    const isLocked = lockedVideos.length > 0;
    return (
      <>
        <Text color="secondary">
          {isLocked
            ? `${formatCount(lockedVideos.length, "video needs", "videos need")} a subscription.`
            : "These videos are all in your Downloads."}
        </Text>
        <Button
          label={isLocked ? "See plans" : "Open Downloads"}
          onPress={() => openScreen(isLocked ? "/paywall" : "/downloads")}
        />
      </>
    );
  }

  return (
    <>
      <View accessible>
        <Text variant="display" isTabular className="text-[36px] leading-[44px]">
          {formatBytes(totalBytes)}
        </Text>
        <Text color="secondary">
          {formatCount(videos.length, "video")}
          {existingCount > 0 && ` · ${existingCount} already in Downloads`}
        </Text>
      </View>
      {hasQualityChoice && (
        <SegmentedControl
          accessibilityLabel="Download quality"
          options={QUALITY_OPTIONS}
          value={downloadQuality}
          onChange={(value) => {
            reset();
            savePreferences({ downloadQuality: value });
          }}
        />
      )}
      {lockedVideos.length > 0 && (
        <Notice
          message={`${formatCount(lockedVideos.length, "more needs", "more need")} a subscription.`}
          action={{ label: "See plans", onPress: () => openScreen("/paywall") }}
        />
      )}
      {waitReason && <Notice message={WAIT_MESSAGES[waitReason]} />}
      {error && (
        <Notice
          tone="danger"
          message={getDownloadErrorMessage(error)}
          action={{ label: "Manage", onPress: () => openScreen("/downloads") }}
        />
      )}
      <Button
        label={`Download ${formatCount(videos.length, "video")}`}
        icon={DownloadIcon}
        isLoading={isPending}
        onPress={() => mutate(videos)}
      />
    </>
  );
}
