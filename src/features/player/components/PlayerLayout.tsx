import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useIsLandscape } from "../hooks/useOrientation";
import type { Playback } from "../services/createPlayback";
import { LoopButton } from "./LoopButton";
import { MuteButton, PlayButton, StepButton } from "./playbackButtons";
import { CloseButton, PlayerHeader } from "./PlayerHeader";
import { ScrubBar } from "./ScrubBar";
import { SpeedControl } from "./SpeedControl";
import { TimeReadout } from "./TimeReadout";
import { TransportControls } from "./TransportControls";

interface PlayerLayoutProps {
  playback: Playback;
  title: string;
  subtitle: string;
  actions: ReactNode;
  /** The video. It keeps its place in the tree in both orientations, so rotating does not remount it. */
  children: ReactNode;
}

export function PlayerLayout({ playback, title, subtitle, actions, children }: PlayerLayoutProps): ReactElement {
  const isLandscape = useIsLandscape();
  return (
    <View className={`flex-1 ${isLandscape ? "flex-row" : "flex-col"}`}>
      {isLandscape ? (
        <View className="items-center justify-between p-2">
          <CloseButton />
          <SpeedControl playback={playback} isVertical />
          <StepButton playback={playback} direction={-1} />
        </View>
      ) : (
        <PlayerHeader title={title} subtitle={subtitle} actions={actions} />
      )}
      <View className="flex-1">
        {children}
        {isLandscape ? <LandscapeTimeline playback={playback} /> : <PortraitControls playback={playback} />}
      </View>
      {isLandscape && (
        <View className="items-center gap-3 p-2">
          <View className="flex-1 flex-col-reverse justify-end">{actions}</View>
          <PlayButton playback={playback} />
          <StepButton playback={playback} direction={1} />
        </View>
      )}
    </View>
  );
}

function PortraitControls({ playback }: { playback: Playback }): ReactElement {
  return (
    <View className="gap-3 px-4 pb-4 pt-3">
      <View>
        <TimeReadout playback={playback} />
        <ScrubBar playback={playback} />
      </View>
      <TransportControls playback={playback} leadingControl={<LoopButton playback={playback} />} />
      <SpeedControl playback={playback} />
    </View>
  );
}

function LandscapeTimeline({ playback }: { playback: Playback }): ReactElement {
  return (
    <View className="flex-row items-center gap-2 px-2 pb-3 pt-2">
      <TimeReadout playback={playback} isCompact />
      <View className="flex-1">
        <ScrubBar playback={playback} />
      </View>
      <LoopButton playback={playback} />
      <MuteButton playback={playback} />
    </View>
  );
}
