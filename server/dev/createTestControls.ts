import { json, Router } from "express";
import { z } from "zod";
import type { ServerContext } from "../src/composition/ServerContext";
import { emailSchema } from "../src/features/auth/schemas";
import { createSession } from "../src/features/auth/sessions";
import { grantPlan } from "../src/features/entitlement/planGrants";
import { planGrantSchema } from "../src/features/entitlement/schemas";
import { createErrorHandler } from "../src/http/createErrorHandler";
import { parseInput } from "../src/http/parseInput";
import type { Email } from "../src/ports/SendEmail";
import { createCoachControls } from "./createCoachControls";
import { createContentControls } from "./createContentControls";
import { createFaultInjector, faultSchema } from "./createFaultInjector";

const emailsQuerySchema = z.object({ to: emailSchema.optional() });
const clockBodySchema = z.object({ offsetMs: z.int() });
const sessionBodySchema = z.object({
  email: emailSchema,
  plan: planGrantSchema.shape.plan.optional(),
  days: planGrantSchema.shape.dayCount.default(365),
});

interface TestControlDependencies {
  context: ServerContext;
  sentEmails: Email[];
  setClockOffset: (offsetMs: number) => void;
}

/** Serves the routes under `/dev`, and records and injects faults into every other request. */
export function createTestControls({ context, sentEmails, setClockOffset }: TestControlDependencies): Router {
  const faultInjector = createFaultInjector();
  let requests: { method: string; path: string }[] = [];

  const controls = Router().use(json(), createContentControls(context), createCoachControls(context));
  controls.post("/faults", (request, response) => {
    faultInjector.addFault(parseInput(faultSchema, request.body, "body"));
    response.sendStatus(204);
  });
  controls.delete("/faults", (_request, response) => {
    faultInjector.clearFaults();
    response.sendStatus(204);
  });
  controls.get("/emails", (request, response) => {
    const { to } = parseInput(emailsQuerySchema, request.query, "query");
    response.json({ emails: sentEmails.filter((email) => to === undefined || email.to === to) });
  });
  controls.get("/requests", (_request, response) => void response.json({ requests }));
  controls.delete("/requests", (_request, response) => {
    requests = [];
    response.sendStatus(204);
  });
  controls.post("/sessions", async (request, response) => {
    const { email, plan, days } = parseInput(sessionBodySchema, request.body, "body");
    const session = await createSession(context, email);
    if (plan) grantPlan(context, { userId: session.user.id, plan, dayCount: days });
    response.json(session);
  });
  controls.post("/clock", (request, response) => {
    setClockOffset(parseInput(clockBodySchema, request.body, "body").offsetMs);
    response.sendStatus(204);
  });

  return Router()
    .use("/dev", controls, createErrorHandler(context.logger))
    .use(({ method, path }, _response, next) => {
      requests.push({ method, path });
      next();
    }, faultInjector.middleware);
}
