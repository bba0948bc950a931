import { addDays } from "date-fns/addDays";
import { formatISO } from "date-fns/formatISO";
import type { ServerContext } from "../../src/composition/ServerContext";
import { createEvent, findEvent } from "../../src/features/events/queries";

const TUNNEL = "Sample Wind Tunnel";
const DROPZONE = "Sample Dropzone";

const SAMPLE_EVENTS = [
  { id: "sample-league-night", title: "Tunnel league night", offsetDays: -12, dayCount: 1, locationText: TUNNEL },
  { id: "sample-scrambles", title: "4-way scrambles", offsetDays: 6, dayCount: 1, locationText: DROPZONE },
  { id: "sample-block-camp", title: "4-way block camp", offsetDays: 19, dayCount: 3, locationText: TUNNEL },
  { id: "sample-8way-weekend", title: "Introduction to 8-way", offsetDays: 41, dayCount: 2, locationText: DROPZONE },
  { id: "sample-practice-meet", title: "Ten-round practice meet", offsetDays: 76, dayCount: 4, locationText: DROPZONE },
];

/** Adds each sample that is missing. An existing one keeps its edits and its dates. */
export function seedEvents(context: ServerContext): void {
  const formatDate = (offsetDays: number): string =>
    formatISO(addDays(context.getCurrentTime(), offsetDays), { representation: "date" });

  for (const { id, offsetDays, dayCount, ...description } of SAMPLE_EVENTS) {
    if (findEvent(context, id)) continue;
    const dates = { startDate: formatDate(offsetDays), endDate: formatDate(offsetDays + dayCount - 1) };
    createEvent(context, { ...description, ...dates }, id);
  }
}
