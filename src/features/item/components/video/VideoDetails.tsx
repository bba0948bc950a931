import Play from "lucide-react-native/icons/play";
import type { ReactElement } from "react";
import { View } from "react-native";
import type { ContentItem } from "../../../../api/types";
import { Icon } from "../../../../components/Icon";
import { Touchable } from "../../../../components/Touchable";
import { ThemeScope } from "../../../../theme/ThemeScope";
import { ItemThumbnail } from "../../../library/components/ItemThumbnail";
import { useContentWidth } from "../../hooks/useContentWidth";
import { ItemHeading } from "../ItemHeading";
import { openPlayer } from "./openPlayer";
import { VideoActions } from "./VideoActions";
import { VideoFormations } from "./VideoFormations";

export function VideoDetails({ item }: { item: ContentItem }): ReactElement {
  const [width, handleLayout] = useContentWidth();
  return (
    <View className="gap-4" onLayout={handleLayout}>
      <Touchable accessibilityLabel="Play" onPress={() => openPlayer(item.id)}>
        {/* Without a duration the thumbnail draws no badge over the poster; the heading shows it. */}
        <ItemThumbnail item={{ ...item, durationSec: null }} width={width} />
        <ThemeScope scheme="dark" className="absolute inset-0 items-center justify-center">
          <View className="h-14 w-14 items-center justify-center rounded-full border-2 border-white bg-background pl-0.5">
            <Icon icon={Play} size={24} />
          </View>
        </ThemeScope>
      </Touchable>
      <ItemHeading item={item} />
      <VideoActions item={item} />
      <VideoFormations item={item} />
    </View>
  );
}
