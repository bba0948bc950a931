import StepForward from "lucide-react-native/icons/step-forward";
import type { ReactElement } from "react";
import { View } from "react-native";
import type { ContentItem } from "../../../../api/types";
import { Button } from "../../../../components/Button";
import { openPlayer } from "./openPlayer";

export function VideoActions({ item }: { item: ContentItem }): ReactElement {
  return (
    <View className="gap-2">
      <Button label="Study frame by frame" icon={StepForward} onPress={() => openPlayer(item.id)} />
    </View>
  );
}
