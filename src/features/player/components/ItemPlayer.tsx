import { useState, type ReactElement } from "react";
import { useWindowDimensions } from "react-native";
import type { ContentItem } from "../../../api/types";
import { getItemSubtitle } from "../../library/core/itemLabels";
import { useItemSource } from "../hooks/useItemSource";
import { usePlayback } from "../hooks/usePlayback";
import { usePlaybackSource } from "../hooks/usePlaybackSource";
import { useSavePosition } from "../hooks/useSavePosition";
import { AskButton } from "./AskButton";
import { ItemFailureBoundary } from "./ItemFailureBoundary";
import { PlayerActions } from "./PlayerActions";
import { PlayerLayout } from "./PlayerLayout";
import { VideoSurface } from "./VideoSurface";

interface ItemPlayerProps {
  item: ContentItem;
  startSec: number | undefined;
  shouldAutoplay: boolean;
}

export function ItemPlayer({ item, startSec, shouldAutoplay }: ItemPlayerProps): ReactElement {
  const playback = usePlayback({ frameRate: item.frameRate, frameCount: item.frameCount, startSec, shouldAutoplay });
  const resolveSource = useItemSource(item);
  const [isLocalFile, setIsLocalFile] = useState(false);
  const retry = usePlaybackSource(playback, async () => {
    const source = await resolveSource();
    setIsLocalFile(source.expiresAt === undefined);
    return source;
  });
  useSavePosition(playback, item.id);
  const [isMirrored, setIsMirrored] = useState(false);
  const localFileLabel = useWindowDimensions().width < 360 ? "On this phone" : "Playing from this phone";

  return (
    <ItemFailureBoundary playback={playback} item={item} isLocalFile={isLocalFile} onRetry={retry}>
      <PlayerLayout
        playback={playback}
        title={item.title}
        subtitle={isLocalFile ? localFileLabel : getItemSubtitle(item)}
        actions={
          <>
            <AskButton playback={playback} itemId={item.id} />
            <PlayerActions isMirrored={isMirrored} onToggleMirror={() => setIsMirrored(!isMirrored)} />
          </>
        }
      >
        <VideoSurface playback={playback} isMirrored={isMirrored} />
      </PlayerLayout>
    </ItemFailureBoundary>
  );
}
