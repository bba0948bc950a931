import { randomUUID } from "node:crypto";
import type { ServerContext } from "../../composition/ServerContext";
import { getStatement } from "../../db/getStatement";
import { ApplicationError } from "../../errors";
import type { CalendarEvent, EventInput } from "./schemas";

const SELECT_EVENTS_SQL =
  "SELECT id, title, start_date AS startDate, end_date AS endDate, location_text AS locationText FROM events";

/** Earliest first. Past events are included, because only the client knows its local date. */
export function listEvents({ database }: ServerContext): CalendarEvent[] {
  return getStatement<CalendarEvent>(database, `${SELECT_EVENTS_SQL} ORDER BY start_date, end_date, title`).all();
}

export function findEvent({ database }: ServerContext, eventId: string): CalendarEvent | undefined {
  return getStatement<CalendarEvent>(database, `${SELECT_EVENTS_SQL} WHERE id = ?`).get(eventId);
}

export function createEvent(context: ServerContext, input: EventInput, eventId: string = randomUUID()): CalendarEvent {
  const event = { ...input, id: eventId };
  getStatement(
    context.database,
    `INSERT INTO events (id, title, start_date, end_date, location_text)
     VALUES (@id, @title, @startDate, @endDate, @locationText)`,
  ).run(event);
  return event;
}

/** Throws `not_found`. */
export function updateEvent({ database }: ServerContext, eventId: string, input: EventInput): CalendarEvent {
  const event = { ...input, id: eventId };
  const { changes } = getStatement(
    database,
    `UPDATE events SET title = @title, start_date = @startDate, end_date = @endDate, location_text = @locationText
     WHERE id = @id`,
  ).run(event);
  if (changes === 0) throw new ApplicationError("not_found", `No event has id "${eventId}"`);
  return event;
}

/** An unknown id changes nothing. */
export function deleteEvent({ database }: ServerContext, eventId: string): void {
  getStatement(database, "DELETE FROM events WHERE id = ?").run(eventId);
}
