import { useEffect, type ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import { useStore } from "zustand";
import { DisableFullScreenBackSwipe } from "../../../components/DisableFullScreenBackSwipe";
import { ThemeScope } from "../../../theme/ThemeScope";
import { PlayButton, StepButton } from "../../player/components/playbackButtons";
import { VideoSurface } from "../../player/components/VideoSurface";
import { getFrameIndex } from "../../player/core/frames";
import type { Playback } from "../../player/services/createPlayback";
import type { TimerSession } from "../../timer/core/TimerSession";
import { TimedVideoSource, type VideoFailure } from "./TimedVideoSource";
import { VideoFailureMessage } from "./VideoFailureMessage";

const MIN_HEIGHT = 184;

type SessionVideo = NonNullable<TimerSession["video"]>;

interface ResultVideoProps {
  video: SessionVideo;
  /** Each new object seeks to its tap. */
  selection: { tapMs: number } | undefined;
  onReplaceVideo: (video: SessionVideo) => void;
}

/** The timed video above a result. Without the video, a notice takes its place and the result stays whole. */
export function ResultVideo({ video, selection, onReplaceVideo }: ResultVideoProps): ReactElement {
  const { exitSec } = video;
  const renderFailure = (failure: VideoFailure | undefined): ReactElement | undefined =>
    failure && (
      <View className="px-4 pt-4">
        <VideoFailureMessage failure={failure} onPickClip={(uri) => onReplaceVideo({ kind: "phone", uri, exitSec })} />
      </View>
    );

  return (
    <TimedVideoSource
      video={video}
      renderFallback={renderFailure}
      renderPlayback={(playback, failure) =>
        renderFailure(failure) ?? <SelectedFrame playback={playback} exitSec={exitSec} selection={selection} />
      }
    />
  );
}

interface SelectedFrameProps extends Pick<ResultVideoProps, "selection"> {
  playback: Playback;
  exitSec: number;
}

function SelectedFrame({ playback, exitSec, selection }: SelectedFrameProps): ReactElement {
  const height = Math.max(MIN_HEIGHT, useWindowDimensions().height * 0.24);
  const frameRate = useStore(playback.store, (state) => state.frameRate);

  // A clip's frame rate is known only once it has loaded, and a seek made before that is on a coarser grid.
  useEffect(() => {
    playback.pause();
    playback.seekToFrame(getFrameIndex(exitSec + (selection?.tapMs ?? 0) / 1000, frameRate));
  }, [playback, exitSec, selection, frameRate]);

  return (
    <ThemeScope scheme="dark" className="bg-black">
      <DisableFullScreenBackSwipe />
      <View className="flex-row" style={{ height }}>
        <VideoSurface playback={playback} />
        <View className="items-center justify-evenly px-1.5">
          <StepButton playback={playback} direction={-1} />
          <PlayButton playback={playback} />
          <StepButton playback={playback} direction={1} />
        </View>
      </View>
    </ThemeScope>
  );
}
