import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { TimerHistoryScreen } from "../../../src/features/timer-trends/components/TimerHistoryScreen";

export default function TimerHistoryRoute(): ReactElement {
  const { trendSessionId } = useLocalSearchParams<{ trendSessionId?: string }>();
  return <TimerHistoryScreen trendSessionId={trendSessionId} />;
}
