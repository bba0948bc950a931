import { router } from "expo-router";
import MessageCircleQuestionMark from "lucide-react-native/icons/message-circle-question-mark";
import StepForward from "lucide-react-native/icons/step-forward";
import Timer from "lucide-react-native/icons/timer";
import type { ReactElement } from "react";
import { View } from "react-native";
import type { ContentItem } from "../../../../api/types";
import { Button } from "../../../../components/Button";
import { VideoDownloadButton } from "../../../downloads/components/VideoDownloadButton";
import { openPlayer } from "./openPlayer";

export function VideoActions({ item }: { item: ContentItem }): ReactElement {
  const query = `itemId=${encodeURIComponent(item.id)}`;
  return (
    <View className="gap-2">
      <Button label="Study frame by frame" icon={StepForward} onPress={() => openPlayer(item.id)} />
      <VideoDownloadButton item={item} />
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Time this video"
          icon={Timer}
          variant="secondary"
          className="grow"
          onPress={() => router.push(`/timer/video?${query}`)}
        />
        <Button
          label="Ask about this"
          icon={MessageCircleQuestionMark}
          variant="secondary"
          className="grow"
          onPress={() => router.push(`/ask/new?${query}`)}
        />
      </View>
    </View>
  );
}
