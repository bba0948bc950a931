import { z } from "zod";
import { defineUserRoute, type Route } from "../../http/defineRoute";
import { listEvents } from "./queries";
import { eventSchema } from "./schemas";

export const eventRoutes: Route[] = [
  defineUserRoute({
    method: "get",
    path: "/events",
    summary: "Returns past and upcoming events, earliest first.",
    response: z.object({ events: z.array(eventSchema) }),
    handle: (context) => ({ events: listEvents(context) }),
  }),
];
