import type { ReactElement } from "react";
import { VideoRunScreen } from "../../../../src/features/timer-video/components/VideoRunScreen";

export default function VideoRunRoute(): ReactElement {
  return <VideoRunScreen />;
}
