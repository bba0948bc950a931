import type { ReactElement } from "react";
import { TimerHistoryScreen } from "../../../src/features/timer-trends/components/TimerHistoryScreen";

export default function TimerHistoryRoute(): ReactElement {
  return <TimerHistoryScreen />;
}
