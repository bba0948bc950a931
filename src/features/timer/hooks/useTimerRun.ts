import { useEffect, useState } from "react";
import { useUserScope } from "../../../composition/UserScopeContext";
import type { TimerSetup } from "../core/TimerSession";
import { createTimerRunStore, type TimerRunStore } from "../services/createTimerRunStore";

/** `setup` is read once. */
export function useTimerRun(setup: TimerSetup): TimerRunStore {
  const scope = useUserScope();
  const [run] = useState(() => createTimerRunStore(scope, setup));
  useEffect(() => run.connect(), [run]);
  return run;
}
