import { Redirect } from "expo-router";
import type { ReactElement } from "react";
import { useStore } from "zustand";
import { useUserService } from "../../../composition/UserScopeContext";
import { PlayerFrame } from "../../player/components/PlayerFrame";
import { PlayerHeader } from "../../player/components/PlayerHeader";
import { PlayerSkeleton } from "../../player/components/playerStates";
import { createVideoRequestStore } from "../services/createVideoRequestStore";
import { TimedVideoSource, type VideoFailure } from "./TimedVideoSource";
import { VideoFailureMessage } from "./VideoFailureMessage";
import { VideoRun } from "./VideoRun";

export function VideoRunScreen(): ReactElement {
  const requestStore = useUserService(createVideoRequestStore);
  const { request } = useStore(requestStore);
  if (!request) return <Redirect href="/timer/video" />;

  const renderFailure = (failure: VideoFailure): ReactElement => (
    <VideoFailureMessage
      isFullScreen
      failure={failure}
      onPickClip={(uri) => requestStore.setState({ request: { ...request, video: { kind: "phone", uri } } })}
    />
  );

  return (
    <PlayerFrame>
      <TimedVideoSource
        video={request.video}
        renderPlayback={(playback, failure) => (
          <VideoRun request={request} playback={playback} failureMessage={failure && renderFailure(failure)} />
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
