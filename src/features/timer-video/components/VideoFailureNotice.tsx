import { router } from "expo-router";
import type { ReactElement } from "react";
import { Notice } from "../../../components/Notice";
import { usePickVideo } from "../hooks/usePickVideo";
import type { VideoFailure } from "./TimedVideoSource";

interface VideoFailureNoticeProps {
  failure: VideoFailure;
  onPickClip: (uri: string) => void;
}

export function VideoFailureNotice({ failure, onPickClip }: VideoFailureNoticeProps): ReactElement {
  const { isPicking, pickVideo } = usePickVideo();

  async function pickClip(): Promise<void> {
    const uri = isPicking ? undefined : await pickVideo();
    if (uri) onPickClip(uri);
  }

  switch (failure.reason) {
    case "unreadable_clip":
      return (
        <Notice
          message="This clip can't be played. It may have been deleted from the phone."
          action={{ label: "Choose clip", onPress: () => void pickClip() }}
        />
      );
    case "withdrawn":
      return <Notice message="This video is no longer in the library." />;
    case "locked":
      return (
        <Notice
          message="This video needs a subscription."
          action={{
            label: "See plans",
            onPress: () => router.push(`/paywall?itemId=${encodeURIComponent(failure.itemId)}`),
          }}
        />
      );
    case "not_loaded":
      return (
        <Notice
          message="The video didn't load. Check your signal."
          action={{ label: "Retry", onPress: failure.retry }}
        />
      );
  }
}
