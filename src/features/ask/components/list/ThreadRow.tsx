import { router } from "expo-router";
import ImageIcon from "lucide-react-native/icons/image";
import type { ReactElement } from "react";
import { View } from "react-native";
import { TouchableCard } from "../../../../components/Card";
import { Icon } from "../../../../components/Icon";
import { Text } from "../../../../components/Text";
import { formatRelativeDay } from "../../../../core/formatRelativeDay";
import type { ThreadSummary } from "../../core/threads";
import { BADGE_BY_STATUS, StatusBadge } from "../StatusBadge";

export function ThreadRow({ thread, currentTime }: { thread: ThreadSummary; currentTime: Date }): ReactElement {
  const { id, subject, preview, status, hasPhoto, isUnread } = thread;
  const day = formatRelativeDay(new Date(thread.lastActivityAt), currentTime);
  const labels = [subject, BADGE_BY_STATUS[status].label, isUnread && "New answer", day, preview];
  return (
    <TouchableCard
      accessibilityLabel={labels.filter(Boolean).join(", ")}
      onPress={() => router.push(`/ask/${id}`)}
      className="mb-3 gap-1 p-4"
    >
      <View className="mb-1 flex-row flex-wrap items-center gap-2">
        <StatusBadge status={status} />
        {isUnread && (
          <View className="flex-row items-center gap-1.5">
            <View className="h-2 w-2 rounded-full bg-accent" />
            <Text variant="captionStrong" color="accent">
              New
            </Text>
          </View>
        )}
        <View className="grow" />
        {hasPhoto && <Icon icon={ImageIcon} size={15} color="secondary" />}
        <Text variant="caption" color="secondary">
          {day}
        </Text>
      </View>
      <Text variant="subheading" numberOfLines={2}>
        {subject}
      </Text>
      <Text variant="caption" color={isUnread ? "primary" : "secondary"} numberOfLines={2}>
        {preview}
      </Text>
    </TouchableCard>
  );
}
