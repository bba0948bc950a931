import { VideoView, type VideoPlayer } from "expo-video";
import { memo, type ReactElement } from "react";
import { ActivityIndicator, View } from "react-native";
import { useStore } from "zustand";
import { ZoomableView } from "../../../components/ZoomableView";
import { useTheme } from "../../../theme/ThemeScope";
import type { Playback } from "../services/createPlayback";
import type { PlaybackState } from "../services/createPlaybackStore";

// Android's default SurfaceView ignores the transforms that zoom and mirror use.
const Picture = memo(function Picture({ player }: { player: VideoPlayer }): ReactElement {
  return (
    <VideoView
      player={player}
      contentFit="contain"
      surfaceType="textureView"
      nativeControls={false}
      allowsVideoFrameAnalysis={false}
      playsInline
      style={{ width: "100%", height: "100%" }}
    />
  );
});

/** A paused frame is never covered, so the readout reports buffering then. */
function getSpinnerLabel({ status, isPlaying, isBuffering, isScrubbing }: PlaybackState): string | null {
  if (status === "idle" || status === "loading") return "Loading video";
  return status === "ready" && isBuffering && isPlaying && !isScrubbing ? "Buffering" : null;
}

interface VideoSurfaceProps {
  playback: Playback;
  isMirrored?: boolean;
}

/** Fills its parent with the video, which a pinch zooms. */
export function VideoSurface({ playback, isMirrored = false }: VideoSurfaceProps): ReactElement {
  const { colors } = useTheme();
  const spinnerLabel = useStore(playback.store, getSpinnerLabel);
  return (
    <View className="flex-1 overflow-hidden bg-black">
      <ZoomableView>
        <View className="absolute inset-0" style={{ transform: [{ scaleX: isMirrored ? -1 : 1 }] }}>
          <Picture player={playback.player} />
        </View>
      </ZoomableView>
      {spinnerLabel && (
        <View className="absolute inset-0 items-center justify-center" style={{ pointerEvents: "none" }}>
          <View className="rounded-full bg-backdrop p-3">
            <ActivityIndicator size="large" color={colors.primary} accessibilityLabel={spinnerLabel} />
          </View>
        </View>
      )}
    </View>
  );
}
