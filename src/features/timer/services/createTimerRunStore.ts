import { AppState } from "react-native";
import { createStore, type StoreApi } from "zustand";
import type { UserScope } from "../../../composition/createUserScope";
import { applyTap, READY_RUN, stopRun, type TimerRun } from "../core/timerRun";
import { createTimerSession, type TimerSetup } from "../core/TimerSession";
import { createUnsavedSessionsStore } from "./createUnsavedSessionsStore";
import { signalExpiry, signalTap } from "./timerSignals";

export interface TimerRunStore extends StoreApi<TimerRun> {
  sessionId: string;
  logTap: (timestampMs: number) => void;
  finishRun: () => void;
  /** For display only; it decides no point. */
  getElapsedMs: () => number;
  /** Starts the signals, the expiry and the copy in storage. Returns the function that stops them. */
  connect: () => () => void;
}

export function createTimerRunStore(scope: UserScope, setup: TimerSetup): TimerRunStore {
  const store = createStore<TimerRun>(() => READY_RUN);
  const unsavedSessions = scope.getService(createUnsavedSessionsStore);
  const workingTimeMs = setup.workingTimeSec * 1000;
  let session = createTimerSession(setup, scope.createUuid(), scope.getCurrentTime());
  let clockStartMs = Infinity;
  let expiryTimeout: ReturnType<typeof setTimeout> | undefined;

  /** At least `tapMs` have passed since the exit, so any prompt tap corrects a clock that a late exit tap started. */
  function adjustClock(tapMs: number): void {
    const nowMs = performance.now();
    clockStartMs = Math.min(clockStartMs, nowMs - tapMs);
    clearTimeout(expiryTimeout);
    const remainingMs = clockStartMs + workingTimeMs - nowMs;
    expiryTimeout = setTimeout(() => store.setState((run) => stopRun(run, "expired")), remainingMs);
  }

  function handleChange({ phase, taps }: TimerRun, previous: TimerRun): void {
    if (previous.phase === "ready") session = { ...session, createdAt: scope.getCurrentTime().toISOString() };
    if (phase === "running") {
      adjustClock(taps.at(-1) ?? 0);
      signalTap();
    }
    if (phase === "expired" && previous.phase === "running") signalExpiry();
    // A run in progress is stored as interrupted, which is what it is if the process ends before the run does.
    const isInterrupted = phase === "running" || phase === "interrupted";
    if (taps.length > 0) unsavedSessions.putSession({ ...session, taps, isInterrupted });
  }

  function getElapsedMs(): number {
    const { phase, taps } = store.getState();
    if (phase === "running") return Math.min(performance.now() - clockStartMs, workingTimeMs);
    return phase === "expired" ? workingTimeMs : (taps.at(-1) ?? 0);
  }

  function connect(): () => void {
    const unsubscribe = store.subscribe(handleChange);
    // Both clocks stop while the phone sleeps, so a run cannot continue afterwards.
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "background") store.setState((run) => stopRun(run, "interrupted"));
    });
    return () => {
      unsubscribe();
      subscription.remove();
      clearTimeout(expiryTimeout);
    };
  }

  return {
    ...store,
    sessionId: session.id,
    logTap: (timestampMs) => store.setState((run) => applyTap(run, timestampMs, setup.workingTimeSec)),
    finishRun: () => store.setState((run) => stopRun(run, "finished")),
    getElapsedMs,
    connect,
  };
}
