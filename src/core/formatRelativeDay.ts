import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { isSameYear } from "date-fns/isSameYear";

const LABEL_BY_DAY_OFFSET: Partial<Record<number, string>> = { [-1]: "Yesterday", 0: "Today", 1: "Tomorrow" };

/** The local day of `time`: "Today", "Yesterday", "Tomorrow", "3 Mar", or "3 Mar 2026" in another year. */
export function formatRelativeDay(time: Date, currentTime: Date): string {
  return (
    LABEL_BY_DAY_OFFSET[differenceInCalendarDays(time, currentTime)] ??
    format(time, isSameYear(time, currentTime) ? "d MMM" : "d MMM yyyy")
  );
}
