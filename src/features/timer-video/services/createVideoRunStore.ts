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
  logMark: () => void;
  undoMark: () => void;
  finishRun: () => void;
  /** Starts watching for the freeze at time. Returns the function that stops it. */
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

  function logMark(): void {
    const { status, frameRate } = playback.store.getState();
    if (status !== "ready" || store.getState().isGuarded) return;
    const result = addMark(store.getState().marks, {
      positionSec: playback.getPositionSec(),
      workingTimeSec,
      frameRate,
    });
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

  return {
    ...store,
    sessionId: session.id,
    logMark,
    undoMark: () => setMarks(undoMark(store.getState().marks)),
    finishRun: () => storeSession(false),
    connect: () => {
      const unsubscribe = playback.store.subscribe(detectFreeze);
      return () => {
        unsubscribe();
        clearTimeout(guardTimeout);
      };
    },
  };
}
