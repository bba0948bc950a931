import { secondsInHour, secondsInMinute } from "date-fns/constants";

/** Formats a delay in its largest unit, rounded up so that it has passed by the time shown. */
export function formatDelay(delaySec: number): string {
  if (delaySec < secondsInMinute) return `${delaySec} s`;
  if (delaySec <= secondsInHour) return `${Math.ceil(delaySec / secondsInMinute)} min`;
  return `${Math.ceil(delaySec / secondsInHour)} h`;
}
