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
        {/* In the corner, because the middle of a poster is its formation. */}
        <ThemeScope scheme="dark" className="absolute bottom-2 left-2">
          <View className="h-12 w-12 items-center justify-center rounded-full border-2 border-white bg-background pl-0.5">
            <Icon icon={Play} size={22} />
          </View>
        </ThemeScope>
      </Touchable>
      <ItemHeading item={item} />
      <VideoActions item={item} />
      <VideoFormations item={item} />
    </View>
  );
}
