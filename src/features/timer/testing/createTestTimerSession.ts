import { createTimerSession, type TimerSession, type TimerSetup } from "../core/TimerSession";

export const TEST_SETUP: TimerSetup = {
  discipline: "4way",
  sequence: ["A", "13"],
  workingTimeSec: 35,
  countingMode: "formation",
  venue: "sky",
  title: "",
};

/** Four points of A-13 with splits of 2, 3, 1.5 and 3.5 s, unless `overrides` says otherwise. */
export function createTestTimerSession(overrides: Partial<TimerSession> = {}): TimerSession {
  const session = createTimerSession(TEST_SETUP, "session-1", new Date(2027, 2, 1, 12));
  return { ...session, taps: [2000, 5000, 6500, 10_000], ...overrides };
}
