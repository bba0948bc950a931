import { randomUUID } from "node:crypto";
import { Router, type Request } from "express";
import type { ServerContext } from "../../composition/ServerContext";
import { ApplicationError } from "../../errors";
import { createEvent, deleteEvent, findEvent, listEvents, updateEvent } from "../../features/events/queries";
import { eventInputSchema } from "../../features/events/schemas";
import { assertNewId } from "../pages/assertNewId";
import { formatLocalTime, getRequestTimeZone } from "../pages/localTime";
import { paginate } from "../pages/paginate";
import { parseForm } from "../pages/parseForm";
import { redirectWithNotice, renderForm, renderPage } from "../pages/renderPage";

const DATE_MESSAGES = { startDate: "Choose the first day.", endDate: "Choose a day on or after the first day." };

function getLocalDate(context: ServerContext, request: Request): string {
  return formatLocalTime(context.getCurrentTime(), getRequestTimeZone(request)).slice(0, "YYYY-MM-DD".length);
}

export function createEventRouter(context: ServerContext): Router {
  const router = Router();

  router.get("/admin/events", (request, response) => {
    const today = getLocalDate(context, request);
    const isPast = request.query.period === "past";
    const events = listEvents(context).filter(({ endDate }) => (isPast ? endDate < today : endDate >= today));
    const page = paginate(isPast ? events.toReversed() : events, request.query.page);
    renderPage(response, "eventList", { page, isPast, values: isPast ? { period: "past" } : {} });
  });

  router.get("/admin/events/new", (_request, response) => {
    renderForm(response, "eventForm", { eventId: randomUUID(), isNew: true, values: {} });
  });

  router.get("/admin/events/:eventId", ({ params: { eventId } }, response) => {
    const event = findEvent(context, eventId);
    if (!event) throw new ApplicationError("not_found", `No event has id "${eventId}"`);
    renderForm(response, "eventForm", { eventId, isNew: false, values: event });
  });

  router.post("/admin/events/:eventId", (request, response) => {
    const {
      params: { eventId },
      body,
    } = request;
    const isNew = !findEvent(context, eventId);
    if (isNew) assertNewId(eventId);
    const form = parseForm(eventInputSchema, { ...body, endDate: body?.endDate || body?.startDate }, DATE_MESSAGES);
    if (!form.data) {
      // An empty last day only repeats the first day, so it has no error of its own.
      const errors = { ...form.errors, ...(!body?.endDate && { endDate: undefined }) };
      return renderForm(response, "eventForm", { values: body ?? {}, errors, eventId, isNew });
    }

    if (isNew) createEvent(context, form.data, eventId);
    else updateEvent(context, eventId, form.data);
    const isPast = form.data.endDate < getLocalDate(context, request);
    if (isPast) redirectWithNotice(response, "/admin/events?period=past", "saved-as-past");
    else redirectWithNotice(response, "/admin/events", isNew ? "published" : "saved");
  });

  router.post("/admin/events/:eventId/delete", ({ params }, response) => {
    deleteEvent(context, params.eventId);
    redirectWithNotice(response, "/admin/events", "deleted");
  });

  return router;
}
