import type { TimerSession } from "./TimerSession";

export function toggleBust(session: TimerSession, tapIndex: number): TimerSession {
  const otherIndexes = session.bustTapIndexes.filter((index) => index !== tapIndex);
  const wasBust = otherIndexes.length < session.bustTapIndexes.length;
  return { ...session, bustTapIndexes: wasBust ? otherIndexes : [...otherIndexes, tapIndex] };
}

/** Records that the team skipped one step before the tap at `tapIndex`. */
export function addOmission(session: TimerSession, tapIndex: number): TimerSession {
  return { ...session, omissionTapIndexes: [...session.omissionTapIndexes, tapIndex] };
}

export function removeOmission(session: TimerSession, tapIndex: number): TimerSession {
  const entryIndex = session.omissionTapIndexes.indexOf(tapIndex);
  return { ...session, omissionTapIndexes: session.omissionTapIndexes.filter((_, index) => index !== entryIndex) };
}

/** The marks of later taps stay with those taps. An omission that no tap follows any more is removed. */
export function deleteTap(session: TimerSession, tapIndex: number): TimerSession {
  const taps = session.taps.filter((_, index) => index !== tapIndex);
  const shiftIndex = (index: number): number => (index > tapIndex ? index - 1 : index);
  return {
    ...session,
    taps,
    bustTapIndexes: session.bustTapIndexes.filter((index) => index !== tapIndex).map(shiftIndex),
    omissionTapIndexes: session.omissionTapIndexes.map(shiftIndex).filter((index) => index < taps.length),
  };
}
