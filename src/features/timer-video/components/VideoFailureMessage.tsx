import { router } from "expo-router";
import Lock from "lucide-react-native/icons/lock";
import VideoOff from "lucide-react-native/icons/video-off";
import type { ReactElement } from "react";
import { EmptyState } from "../../../components/EmptyState";
import { Notice } from "../../../components/Notice";
import { usePickVideo } from "../hooks/usePickVideo";
import type { VideoFailure } from "./TimedVideoSource";

interface FailureDescription {
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

function describeFailure(failure: VideoFailure, pickClip: () => void): FailureDescription {
  switch (failure.reason) {
    case "unreadable_clip":
      return {
        title: "This clip can't be played",
        message: "It is missing or unsupported.",
        action: { label: "Choose clip", onPress: pickClip },
      };
    case "withdrawn":
      return { title: "This video is no longer available", message: "The coaches may have withdrawn it." };
    case "locked":
      return {
        title: "This video is locked",
        message: "It needs a subscription.",
        action: {
          label: "See plans",
          onPress: () => router.push(`/paywall?itemId=${encodeURIComponent(failure.itemId)}`),
        },
      };
    case "not_loaded":
      return {
        title: "The video didn't load",
        message: "Check your signal.",
        action: { label: "Retry", onPress: failure.retry },
      };
  }
}

interface VideoFailureMessageProps {
  failure: VideoFailure;
  isFullScreen?: boolean;
  onPickClip: (uri: string) => void;
}

export function VideoFailureMessage({
  failure,
  isFullScreen = false,
  onPickClip,
}: VideoFailureMessageProps): ReactElement {
  const { isPicking, pickVideo } = usePickVideo();

  async function pickClip(): Promise<void> {
    const uri = isPicking ? undefined : await pickVideo();
    if (uri) onPickClip(uri);
  }

  const { title, message, action } = describeFailure(failure, () => void pickClip());
  const icon = failure.reason === "locked" ? Lock : VideoOff;
  if (isFullScreen) return <EmptyState icon={icon} title={title} message={message} action={action} />;
  return <Notice message={`${title}. ${message}`} action={action} />;
}
