import { Redirect } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { useUserService } from "../../../composition/UserScopeContext";
import { PlayerFrame } from "../../player/components/PlayerFrame";
import { PlayerHeader } from "../../player/components/PlayerHeader";
import { PlayerSkeleton } from "../../player/components/playerStates";
import { createVideoRequestStore } from "../services/createVideoRequestStore";
import { TimedVideoSource, type VideoFailure } from "./TimedVideoSource";
import { VideoFailureNotice } from "./VideoFailureNotice";
import { VideoRun } from "./VideoRun";

export function VideoRunScreen(): ReactElement {
  const requestStore = useUserService(createVideoRequestStore);
  const { request } = useStore(requestStore);
  if (!request) return <Redirect href="/timer/video" />;

  const renderFailure = (failure: VideoFailure): ReactElement => (
    <View className="flex-1 justify-center p-4">
      <VideoFailureNotice
        failure={failure}
        onPickClip={(uri) => requestStore.setState({ request: { ...request, video: { kind: "phone", uri } } })}
      />
    </View>
  );

  return (
    <PlayerFrame>
      <TimedVideoSource
        video={request.video}
        renderPlayback={(playback, failure) => (
          <VideoRun request={request} playback={playback} failureNotice={failure && renderFailure(failure)} />
        )}
        renderFallback={(failure) =>
          failure ? (
            <>
              <PlayerHeader title="Time a video" />
              {renderFailure(failure)}
            </>
          ) : (
            <PlayerSkeleton />
          )
        }
      />
    </PlayerFrame>
  );
}
