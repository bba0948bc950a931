import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { isSameMonth } from "date-fns/isSameMonth";
import { isSameYear } from "date-fns/isSameYear";
import { parseISO } from "date-fns/parseISO";
import type { Schemas } from "../../../api/types";
import { formatCount } from "../../../core/formatCount";

export type CalendarEvent = Schemas["CalendarEvent"];
type DateRange = Pick<CalendarEvent, "startDate" | "endDate">;

// `parseISO` reads a date as local midnight. `new Date` reads it as UTC, which is the day before west of Greenwich.
export function formatCalendarDate(date: string, pattern: string): string {
  return format(parseISO(date), pattern);
}

/** An event is upcoming through the end of its last local day. */
export function isUpcoming({ endDate }: DateRange, currentTime: Date): boolean {
  return endDate >= format(currentTime, "yyyy-MM-dd");
}

export function isInProgress(event: DateRange, currentTime: Date): boolean {
  return event.startDate <= format(currentTime, "yyyy-MM-dd") && isUpcoming(event, currentTime);
}

/** "12 March", "12–14 March", "30 Mar – 2 Apr" or "30 Dec 2027 – 2 Jan 2028". */
export function formatDateRange({ startDate, endDate }: DateRange): string {
  const [start, end] = [parseISO(startDate), parseISO(endDate)];
  if (startDate === endDate) return format(start, "d MMMM");
  if (isSameMonth(start, end)) return `${format(start, "d")}–${format(end, "d MMMM")}`;
  const pattern = isSameYear(start, end) ? "d MMM" : "d MMM yyyy";
  return `${format(start, pattern)} – ${format(end, pattern)}`;
}

export function formatEventLength({ startDate, endDate }: DateRange): string {
  return formatCount(differenceInCalendarDays(parseISO(endDate), parseISO(startDate)) + 1, "day");
}

/** "Saturday 13 March" for one day, else "12–14 March · 3 days". */
export function formatEventDates(event: DateRange): string {
  if (event.startDate === event.endDate) return formatCalendarDate(event.startDate, "EEEE d MMMM");
  return `${formatDateRange(event)} · ${formatEventLength(event)}`;
}

export function formatCountdown(event: DateRange, currentTime: Date): string {
  if (!isUpcoming(event, currentTime)) return "Finished";
  const dayCount = differenceInCalendarDays(parseISO(event.startDate), currentTime);
  if (dayCount < 0) return "On now";
  if (dayCount === 0) return "Today";
  return dayCount === 1 ? "Tomorrow" : `In ${dayCount} days`;
}

export interface EventMonth {
  title: string;
  events: CalendarEvent[];
}

/** Groups by the month in which each event starts, and keeps the order of `events`. */
export function groupEventsByMonth(events: CalendarEvent[]): EventMonth[] {
  const eventsByTitle = new Map<string, CalendarEvent[]>();
  for (const event of events) {
    const title = formatCalendarDate(event.startDate, "MMMM yyyy");
    eventsByTitle.set(title, [...(eventsByTitle.get(title) ?? []), event]);
  }
  return [...eventsByTitle].map(([title, monthEvents]) => ({ title, events: monthEvents }));
}
