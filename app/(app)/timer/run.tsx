import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { TimerRunScreen } from "../../../src/features/timer/components/run/TimerRunScreen";
import type { TimerParameters } from "../../../src/features/timer/core/timerParameters";

export default function TimerRunRoute(): ReactElement {
  return <TimerRunScreen parameters={useLocalSearchParams<TimerParameters>()} />;
}
