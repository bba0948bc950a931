import { createStore, type StoreApi } from "zustand";
import type { TimedVideo, TimerSetup } from "../../timer/core/TimerSession";

export interface VideoRequest {
  setup: TimerSetup;
  video: TimedVideo;
}

/** Hands the chosen video to the timing screen. As a route parameter, a link could make the app load any address. */
export function createVideoRequestStore(): StoreApi<{ request?: VideoRequest }> {
  return createStore(() => ({}));
}
