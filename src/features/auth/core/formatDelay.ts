import { secondsInHour, secondsInMinute } from "date-fns/constants";

const NO_BREAK_SPACE = "\u00a0";

/** Formats a delay in its largest unit, rounded up so that it has passed by the time shown. */
export function formatDelay(delaySec: number): string {
  if (delaySec < secondsInMinute) return `${delaySec}${NO_BREAK_SPACE}s`;
  if (delaySec <= secondsInHour) return `${Math.ceil(delaySec / secondsInMinute)}${NO_BREAK_SPACE}min`;
  return `${Math.ceil(delaySec / secondsInHour)}${NO_BREAK_SPACE}h`;
}
