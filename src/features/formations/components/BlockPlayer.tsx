import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import type { ReactElement } from "react";
import { View } from "react-native";
import type { Formation } from "../../../api/types";
import { AnimatedInter } from "../../../components/formations/AnimatedInter";
import { IconButton } from "../../../components/IconButton";
import type { DiagramOptions } from "../../../core/formations/drawing/drawFormation";
import { useContentWidth } from "../../item/hooks/useContentWidth";
import { useInterPlayback } from "../hooks/useInterPlayback";
import { InterScrubber } from "./InterScrubber";

interface BlockPlayerProps extends Omit<DiagramOptions, "panel" | "progress"> {
  formation: Formation;
  height: number;
}

export function BlockPlayer({ height, ...diagram }: BlockPlayerProps): ReactElement {
  const [width, handleLayout] = useContentWidth();
  const playback = useInterPlayback();
  const isPlaying = playback.pausedProgress === undefined;
  return (
    <View onLayout={handleLayout} className="gap-2">
      <View className="overflow-hidden rounded-card">
        <AnimatedInter {...diagram} progress={playback.progress} width={width} size={height} />
      </View>
      <View className="flex-row items-center gap-2">
        <IconButton
          variant="primary"
          size={48}
          icon={isPlaying ? Pause : Play}
          accessibilityLabel={isPlaying ? "Pause" : "Play"}
          onPress={isPlaying ? playback.pause : playback.play}
        />
        <InterScrubber playback={playback} />
      </View>
    </View>
  );
}
