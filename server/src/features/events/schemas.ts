import { z } from "zod";
import { createTextSchema } from "../../http/createTextSchema";

export const eventSchema = z
  .object({
    id: z.string(),
    title: z.string(),
    startDate: z.iso.date().describe("A calendar date with no time zone."),
    endDate: z.iso.date().describe("The last day, which equals `startDate` for a one-day event."),
    locationText: z.string(),
  })
  .meta({ id: "CalendarEvent" });

export const eventInputSchema = z
  .object({
    title: createTextSchema(1, 120),
    startDate: z.iso.date(),
    endDate: z.iso.date(),
    locationText: createTextSchema(1, 200),
  })
  .refine(({ startDate, endDate }) => endDate >= startDate, {
    path: ["endDate"],
    error: "must not be before startDate",
  });

export type CalendarEvent = z.infer<typeof eventSchema>;
export type EventInput = z.infer<typeof eventInputSchema>;
