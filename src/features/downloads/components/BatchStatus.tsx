import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ReactElement } from "react";
import { View } from "react-native";
import type { ContentItem } from "../../../api/types";
import { Icon } from "../../../components/Icon";
import { ProgressBar } from "../../../components/ProgressBar";
import { Text } from "../../../components/Text";
import { useCanAccessItem } from "../../subscription/hooks/useCanAccessItem";
import { WAIT_LABELS } from "../core/downloadLabels";
import { useBatchPlan } from "../hooks/useBatchPlan";
import { useWaitReason } from "../hooks/useWaitReason";

/** The progress of `videos` as a whole while any is queued, and a confirmation once all are saved and unlocked. */
export function BatchStatus({ videos }: { videos: readonly ContentItem[] }): ReactElement | null {
  const { savedCount, queuedCount } = useBatchPlan(videos);
  const waitReason = useWaitReason();
  const canAccessItem = useCanAccessItem();

  if (savedCount === videos.length && videos.every((video) => canAccessItem(video))) {
    return (
      <View className="flex-row items-center justify-center gap-1.5">
        <Icon icon={CircleCheck} size={16} color="accent" />
        <Text variant="captionStrong" aria-live="polite" className="shrink">
          Saved. Ready to watch with no signal.
        </Text>
      </View>
    );
  }
  if (queuedCount === 0) return null;
  return (
    <View className="gap-1.5 pb-1">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="captionStrong" isTabular>{`${savedCount} of ${videos.length} saved`}</Text>
        <Text variant="caption" color="secondary">
          {waitReason ? WAIT_LABELS[waitReason] : "Keep OnLevel open"}
        </Text>
      </View>
      <ProgressBar accessibilityLabel="Videos saved" progress={savedCount / videos.length} />
    </View>
  );
}
