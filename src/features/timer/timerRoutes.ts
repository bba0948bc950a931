import type { Href } from "expo-router";
import { createTimerParameters } from "./core/timerParameters";
import type { TimerSetup } from "./core/TimerSession";

export function getSetupHref(pathname: "/timer/run" | "/timer/video", setup: TimerSetup): Href {
  return { pathname, params: createTimerParameters(setup) };
}

export function getResultHref(sessionId: string): Href {
  return `/timer/result/${sessionId}`;
}

/** Opens the trends that the session counts towards. */
export function getTrendsHref(sessionId: string): Href {
  return { pathname: "/timer/history", params: { trendSessionId: sessionId } };
}
