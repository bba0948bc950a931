import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { TimerSetupScreen } from "../../../src/features/timer/components/setup/TimerSetupScreen";
import type { TimerParameters } from "../../../src/features/timer/core/timerParameters";

export default function TimerSetupRoute(): ReactElement {
  return <TimerSetupScreen parameters={useLocalSearchParams<TimerParameters>()} />;
}
