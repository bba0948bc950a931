import { Router, type Response } from "express";
import { z } from "zod";
import type { ServerContext } from "../../composition/ServerContext";
import { ApplicationError, STATUS_BY_ERROR_CODE, type ErrorCode } from "../../errors";
import { emailSchema, signInCodeSchema } from "../../features/auth/schemas";
import { deleteCoachSession, generateSessionToken } from "../../features/coaches/coachSessions";
import { requestCoachCode, signInCoach } from "../../features/coaches/coachSignIn";
import { createIpRateLimiter } from "../../http/createIpRateLimiter";
import { parseForm, type FormState } from "../pages/parseForm";
import { renderForm } from "../pages/renderPage";
import { readSessionToken, writeSessionToken } from "./sessionCookie";

const MAX_CODE_REQUESTS_PER_IP = 60;
const MAX_VERIFICATIONS_PER_IP = 120;

const MESSAGE_BY_ERROR_CODE: Partial<Record<ErrorCode, string>> = {
  rate_limited: "Too many codes were requested for this address. Use the latest one, or try again later.",
  invalid_code: "That code is not right. Check the latest email and try again.",
  expired_code: "That code has expired. Press Resend code.",
  too_many_attempts: "Too many wrong codes. Press Resend code.",
};

function renderCodeError(response: Response, values: FormState["values"], error: unknown): void {
  const message = error instanceof ApplicationError && MESSAGE_BY_ERROR_CODE[error.code];
  if (!message) throw error;
  renderForm(response, "signInCode", { values, errors: { code: message } }, STATUS_BY_ERROR_CODE[error.code]);
}

export function createSignInRouter(context: ServerContext): Router {
  const router = Router();

  router.get("/admin/sign-in", (_request, response) => {
    if (response.locals.coachEmail) return response.redirect("/admin/inbox");
    renderForm(response, "signIn", { values: {} });
  });

  router.post("/admin/sign-in", createIpRateLimiter(MAX_CODE_REQUESTS_PER_IP), async (request, response) => {
    const form = parseForm(z.object({ email: emailSchema }), request.body, { email: "Enter your email address." });
    if (!form.data) return renderForm(response, "signIn", form);
    try {
      await requestCoachCode(context, form.data.email);
      renderForm(response, "signInCode", { values: form.data });
    } catch (error) {
      renderCodeError(response, form.data, error);
    }
  });

  router.post("/admin/sign-in/code", createIpRateLimiter(MAX_VERIFICATIONS_PER_IP), (request, response) => {
    const schema = z.object({ email: emailSchema, code: signInCodeSchema });
    const form = parseForm(schema, request.body, { code: "Enter the six digits from the email." });
    if (!form.data) return renderForm(response, "signInCode", form);
    try {
      writeSessionToken(context, response, signInCoach(context, form.data));
      response.redirect(303, "/admin/inbox");
    } catch (error) {
      renderCodeError(response, form.data, error);
    }
  });

  return router;
}

export function createSignOutRouter(context: ServerContext): Router {
  return Router().post("/admin/sign-out", (request, response) => {
    deleteCoachSession(context, readSessionToken(context, request) ?? "");
    writeSessionToken(context, response, generateSessionToken());
    response.redirect(303, "/admin/sign-in");
  });
}
