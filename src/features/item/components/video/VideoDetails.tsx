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
        <ItemThumbnail item={item} width={width} />
        {/* In a corner, because the formation is in the centre of the poster. */}
        <ThemeScope
          scheme="dark"
          className="absolute bottom-3 left-3 h-14 w-14 items-center justify-center rounded-full bg-background pl-0.5"
        >
          <Icon icon={Play} size={26} />
        </ThemeScope>
      </Touchable>
      <ItemHeading item={item} />
      <VideoActions item={item} />
      <VideoFormations item={item} />
    </View>
  );
}
