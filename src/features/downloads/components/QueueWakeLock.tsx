import { useKeepAwake } from "expo-keep-awake";
import { useIsFocused } from "expo-router";
import type { ReactElement } from "react";
import { useIsQueueRunning } from "../hooks/useIsQueueRunning";

function WakeLock(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** Keeps the focused screen awake while the queue runs, because the queue stops when the phone locks. */
export function QueueWakeLock(): ReactElement | null {
  const isFocused = useIsFocused();
  const isQueueRunning = useIsQueueRunning();
  return isFocused && isQueueRunning ? <WakeLock /> : null;
}
