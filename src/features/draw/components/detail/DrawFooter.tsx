import { router } from "expo-router";
import Film from "lucide-react-native/icons/film";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "../../../../components/Button";
import type { Draw } from "../../core/Draw";
import { createDrawHref } from "../../drawRoutes";

export function DrawFooter({ draw }: { draw: Draw }): ReactElement {
  return (
    <View className="flex-row gap-2">
      <Button
        label="Get videos"
        icon={Film}
        variant="secondary"
        className="grow"
        onPress={() => router.push(createDrawHref("/videos", draw))}
      />
    </View>
  );
}
