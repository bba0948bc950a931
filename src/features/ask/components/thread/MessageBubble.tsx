import { format } from "date-fns/format";
import type { ReactElement, ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { Text } from "../../../../components/Text";
import { formatRelativeDay } from "../../../../core/formatRelativeDay";

interface MessageBubbleProps extends Pick<ViewProps, "onLayout"> {
  message: { subject?: string; body: string; createdAt: string; fromCoach?: boolean };
  currentTime: Date;
  photo?: ReactNode;
}

export function MessageBubble({ message, currentTime, photo, onLayout }: MessageBubbleProps): ReactElement {
  const { subject, body, fromCoach = false } = message;
  const time = new Date(message.createdAt);
  const bubbleClass = fromCoach
    ? "rounded-tl-md border-border bg-surface"
    : "rounded-tr-md border-accent-soft bg-accent-soft";
  return (
    <View onLayout={onLayout} className={`gap-1 ${fromCoach ? "items-start pr-8" : "items-end pl-8"}`}>
      <Text variant="caption" color="secondary" className="px-1">
        <Text variant="captionStrong" color={fromCoach ? "accent" : "secondary"}>
          {fromCoach ? "Coach" : "You"}
        </Text>
        {` · ${formatRelativeDay(time, currentTime)}, ${format(time, "HH:mm")}`}
      </Text>
      <View className={`max-w-full overflow-hidden rounded-card border ${bubbleClass} ${photo ? "self-stretch" : ""}`}>
        {photo && <View className="aspect-[4/3] bg-input">{photo}</View>}
        <View className="gap-1 px-3.5 py-2.5">
          {subject !== undefined && (
            <Text variant="subheading" role="heading">
              {subject}
            </Text>
          )}
          <Text selectable>{body}</Text>
        </View>
      </View>
    </View>
  );
}
