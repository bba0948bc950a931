import { AppState } from "react-native";
import { createStore, type StoreApi } from "zustand";
import type { UserScope } from "../../../composition/createUserScope";
import { getFrameIndex } from "../../player/core/frames";
import type { Playback } from "../../player/services/createPlayback";
import type { PlaybackState } from "../../player/services/createPlaybackStore";
import { createTimerSession } from "../../timer/core/TimerSession";
import { createUnsavedSessionsStore } from "../../timer/services/createUnsavedSessionsStore";
import { signalExpiry, signalTap, TAP_GUARD_MS } from "../../timer/services/timerSignals";
import {
  addMark,
  listTapsInDiveOrder,
  NO_MARKS,
  undoMark,
  type MarkRefusal,
  type VideoMarks,
} from "../core/videoMarks";
import { createPlaybackHistory } from "./createPlaybackHistory";
import { createTouchClock } from "./createTouchClock";
import type { VideoRequest } from "./createVideoRequestStore";

interface VideoRunState {
  marks: VideoMarks;
  /** Why the latest tap logged nothing. */
  refusal: MarkRefusal | null;
  /** True just after playback has frozen at time, when a tap in rhythm would log a point on the frozen frame. */
  isGuarded: boolean;
}

export interface VideoRunStore extends StoreApi<VideoRunState> {
  sessionId: string;
  /** Marks the position at the touch's `timestampMs`, however late it is delivered. Without one, the present position. */
  logMark: (timestampMs?: number) => void;
  /** Any touch shows how soon touches are delivered, and so how late a later one is. */
  observeTouch: (timestampMs: number) => void;
  undoMark: () => void;
  finishRun: () => void;
  /** Starts following the playback. Returns the function that stops it. */
  connect: () => () => void;
}

export function createVideoRunStore(
  scope: UserScope,
  playback: Playback,
  { setup, video }: VideoRequest,
): VideoRunStore {
  const store = createStore<VideoRunState>(() => ({ marks: NO_MARKS, refusal: null, isGuarded: false }));
  const unsavedSessions = scope.getService(createUnsavedSessionsStore);
  const session = createTimerSession(setup, scope.createUuid(), scope.getCurrentTime());
  const { workingTimeSec } = setup;
  const touchClock = createTouchClock();
  const playbackHistory = createPlaybackHistory(playback);
  let guardTimeout: ReturnType<typeof setTimeout> | undefined;

  function storeSession(isInterrupted: boolean): void {
    const { marks } = store.getState();
    const taps = listTapsInDiveOrder(marks);
    if (marks.exitSec === null || taps.length === 0) return unsavedSessions.removeSession(session.id);
    unsavedSessions.putSession({ ...session, taps, isInterrupted, video: { ...video, exitSec: marks.exitSec } });
  }

  function setMarks(marks: VideoMarks): void {
    store.setState({ marks, refusal: null });
    playback.setStopTime(marks.exitSec === null ? null : marks.exitSec + workingTimeSec);
    storeSession(true);
  }

  function logMark(timestampMs?: number): void {
    const { status, frameRate } = playback.store.getState();
    const { marks, isGuarded } = store.getState();
    if (status !== "ready") return;
    const tapTimeMs = timestampMs === undefined ? performance.now() : touchClock.convertTimestamp(timestampMs);
    const movingPositionSec = playbackHistory.findMovingPositionSec(tapTimeMs);
    if (isGuarded && movingPositionSec === undefined) return;

    const positionSec = movingPositionSec ?? playback.getPositionSec();
    const result = addMark(marks, { positionSec, workingTimeSec, frameRate });
    if (typeof result === "string") return store.setState({ refusal: result });
    signalTap();
    setMarks(result);
  }

  function detectFreeze(
    { isPlaying, frameIndex, frameRate, stopTimeSec }: PlaybackState,
    previous: PlaybackState,
  ): void {
    if (stopTimeSec === null || isPlaying || !previous.isPlaying) return;
    const stopIndex = getFrameIndex(stopTimeSec, frameRate);
    if (previous.frameIndex >= stopIndex || frameIndex < stopIndex) return;
    signalExpiry();
    store.setState({ isGuarded: true, refusal: null });
    guardTimeout = setTimeout(() => store.setState({ isGuarded: false }), TAP_GUARD_MS);
  }

  function connect(): () => void {
    const disconnectHistory = playbackHistory.connect();
    const unsubscribe = playback.store.subscribe(detectFreeze);
    const subscription = AppState.addEventListener("change", touchClock.resetOffset);
    return () => {
      disconnectHistory();
      unsubscribe();
      subscription.remove();
      clearTimeout(guardTimeout);
    };
  }

  return {
    ...store,
    sessionId: session.id,
    logMark,
    observeTouch: touchClock.convertTimestamp,
    undoMark: () => setMarks(undoMark(store.getState().marks)),
    finishRun: () => storeSession(false),
    connect,
  };
}
