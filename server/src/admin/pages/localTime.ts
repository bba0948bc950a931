import { millisecondsInDay } from "date-fns/constants";
import type { Request } from "express";
import { z } from "zod";

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat("en", { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const timeZoneSchema = z.string().max(64).refine(isTimeZone).catch("UTC");

/** The browser's time zone, which `console.js` stores in a cookie. */
export function getRequestTimeZone(request: Request): string {
  return timeZoneSchema.parse(request.cookies?.onlevel_time_zone);
}

/** Returns `time` as the value of a `datetime-local` input, such as `2027-03-01T18:30`. */
export function formatLocalTime(time: Date, timeZone: string): string {
  // Swedish dates are written in ISO 8601 order.
  return time.toLocaleString("sv-SE", { timeZone, dateStyle: "short", timeStyle: "short" }).replace(" ", "T");
}

/**
 * Returns the instant at which clocks in `timeZone` show `localTime`, or undefined if it is malformed or a clock change
 * skips it. Of a time that a clock change repeats, the earlier is returned.
 */
export function parseLocalTime(localTime: string, timeZone: string): Date | undefined {
  const wallClockMs = Date.parse(`${localTime}Z`);
  if (!/^\d{4}-\d\d-\d\dT\d\d:\d\d$/.test(localTime) || Number.isNaN(wallClockMs)) return undefined;
  // The zone's offsets a day earlier and a day later cover both sides of any clock change.
  return [wallClockMs - millisecondsInDay, wallClockMs + millisecondsInDay]
    .map((probeMs) => Date.parse(`${formatLocalTime(new Date(probeMs), timeZone)}Z`) - probeMs)
    .map((offsetMs) => new Date(wallClockMs - offsetMs))
    .find((time) => !Number.isNaN(time.getTime()) && formatLocalTime(time, timeZone) === localTime);
}
