import { router } from "expo-router";
import Undo2 from "lucide-react-native/icons/undo-2";
import { useEffect, useState, type ReactElement, type ReactNode } from "react";
import { View, type GestureResponderEvent } from "react-native";
import { useStore } from "zustand";
import { Button } from "../../../components/Button";
import { IconButton } from "../../../components/IconButton";
import { useUserScope } from "../../../composition/UserScopeContext";
import { PlayerHeader } from "../../player/components/PlayerHeader";
import { ScrubBar } from "../../player/components/ScrubBar";
import { SpeedControl } from "../../player/components/SpeedControl";
import { TransportControls } from "../../player/components/TransportControls";
import { VideoSurface } from "../../player/components/VideoSurface";
import type { Playback } from "../../player/services/createPlayback";
import { getSetupTitle } from "../../timer/core/labels";
import { getResultHref } from "../../timer/timerRoutes";
import type { VideoRequest } from "../services/createVideoRequestStore";
import { createVideoRunStore } from "../services/createVideoRunStore";
import { MarkPad } from "./MarkPad";
import { VideoClock } from "./VideoClock";

interface VideoRunProps {
  request: VideoRequest;
  playback: Playback;
  /** Takes the place of the video and its controls. The marks made so far can still be finished. */
  failureMessage: ReactNode;
}

export function VideoRun({ request, playback, failureMessage }: VideoRunProps): ReactElement {
  const scope = useUserScope();
  const [run] = useState(() => createVideoRunStore(scope, playback, request));
  useEffect(() => run.connect(), [run]);
  const { exitSec, loggedTaps } = useStore(run, (state) => state.marks);
  const { setup } = request;

  function openResult(): void {
    run.finishRun();
    router.replace(getResultHref(run.sessionId));
  }

  function observeTouch({ nativeEvent }: GestureResponderEvent): false {
    run.observeTouch(nativeEvent.timestamp);
    return false;
  }

  const undoButton = (
    <IconButton
      icon={Undo2}
      variant="filled"
      accessibilityLabel={loggedTaps.length > 0 ? "Undo last point" : "Undo exit"}
      disabled={exitSec === null}
      onPress={run.undoMark}
    />
  );

  return (
    <>
      <PlayerHeader
        title="Time a video"
        subtitle={getSetupTitle(setup)}
        actions={
          <Button
            label="Finish"
            variant="secondary"
            className="mr-2"
            isDisabled={loggedTaps.length === 0}
            onPress={openResult}
          />
        }
      />
      {failureMessage ?? (
        <>
          <VideoSurface playback={playback} />
          <View className="gap-2 px-4 pb-3 pt-1" onStartShouldSetResponderCapture={observeTouch}>
            <View className="-mb-2">
              <VideoClock playback={playback} exitSec={exitSec} workingTimeSec={setup.workingTimeSec} />
              <ScrubBar playback={playback} />
            </View>
            <TransportControls playback={playback} leadingControl={undoButton} />
            <SpeedControl playback={playback} />
            <MarkPad run={run} playback={playback} setup={setup} />
          </View>
        </>
      )}
    </>
  );
}
