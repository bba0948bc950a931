import { MEBIBYTE } from "../../features/transcoding/assertSizeWithinLimit";

const DATE_OPTIONS = { day: "numeric", month: "short", year: "numeric" } as const;
/** A calendar date has no time zone: it is parsed as UTC, so it is formatted as UTC. */
const CALENDAR_DATE_FORMAT = new Intl.DateTimeFormat("en-GB", { ...DATE_OPTIONS, timeZone: "UTC" });

export interface Formatters {
  formatTime: (isoTime: string) => string;
  formatDay: (isoTime: string) => string;
  formatDateRange: (startDate: string, endDate: string) => string;
  formatDuration: (durationSec: number) => string;
  formatSize: (sizeBytes: number) => string;
  formatCount: (count: number, noun: string) => string;
}

export function createFormatters(timeZone: string): Formatters {
  const dayFormat = new Intl.DateTimeFormat("en-GB", { ...DATE_OPTIONS, timeZone });
  const timeFormat = new Intl.DateTimeFormat("en-GB", {
    ...DATE_OPTIONS,
    hour: "2-digit",
    minute: "2-digit",
    timeZone,
  });
  return {
    formatTime: (isoTime) => timeFormat.format(new Date(isoTime)),
    formatDay: (isoTime) => dayFormat.format(new Date(isoTime)),
    formatDateRange: (startDate, endDate) => CALENDAR_DATE_FORMAT.formatRange(new Date(startDate), new Date(endDate)),
    formatDuration: (durationSec) =>
      `${Math.floor(durationSec / 60)}:${String(Math.floor(durationSec % 60)).padStart(2, "0")}`,
    formatSize: (sizeBytes) => `${Math.max(0.1, sizeBytes / MEBIBYTE).toFixed(1)} MB`,
    formatCount: (count, noun) => `${count.toLocaleString("en")} ${noun}${count === 1 ? "" : "s"}`,
  };
}
