import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { TimerResultScreen } from "../../../../src/features/timer/components/result/TimerResultScreen";

export default function TimerResultRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <TimerResultScreen sessionId={id} />;
}
