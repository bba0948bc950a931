import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { VideoSetupScreen } from "../../../../src/features/timer-video/components/VideoSetupScreen";
import type { TimerParameters } from "../../../../src/features/timer/core/timerParameters";

export default function VideoSetupRoute(): ReactElement {
  const { itemId, ...parameters } = useLocalSearchParams<TimerParameters & { itemId?: string }>();
  return <VideoSetupScreen parameters={parameters} itemId={itemId} />;
}
