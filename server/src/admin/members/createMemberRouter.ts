import { Router, type Response } from "express";
import { z } from "zod";
import type { ServerContext } from "../../composition/ServerContext";
import { emailSchema } from "../../features/auth/schemas";
import { findOrCreateUser } from "../../features/auth/userQueries";
import { grantPlan, revokeGrants } from "../../features/entitlement/planGrants";
import { MAX_GRANT_DAY_COUNT, planGrantSchema } from "../../features/entitlement/schemas";
import { parseInput } from "../../http/parseInput";
import { parseForm, type FormState } from "../pages/parseForm";
import { redirectWithNotice, renderForm, renderPage } from "../pages/renderPage";
import { getMember, listActiveGrants, MAX_LISTED_MEMBER_COUNT, searchMembers } from "./memberQueries";

const grantFormSchema = z.object({
  plan: planGrantSchema.shape.plan,
  dayCount: z.coerce.number().pipe(planGrantSchema.shape.dayCount),
});
const GRANT_MESSAGES = { dayCount: `Enter a whole number of days from 1 to ${MAX_GRANT_DAY_COUNT}.` };

function renderMember(context: ServerContext, response: Response, userId: string, form: FormState): void {
  const member = getMember(context, userId);
  renderForm(response, "member", { ...form, member, grants: listActiveGrants(context, userId) });
}

export function createMemberRouter(context: ServerContext): Router {
  const router = Router();

  router.get("/admin/members", (request, response) => {
    const query = z.string().trim().toLowerCase().catch("").parse(request.query.query);
    const members = searchMembers(context, query);
    const email = emailSchema.safeParse(query).data;
    renderPage(response, "memberList", {
      members,
      values: { query },
      isTruncated: members.length === MAX_LISTED_MEMBER_COUNT,
      unknownEmail: members[0]?.authProviderId === email ? undefined : email,
    });
  });

  router.post("/admin/members", ({ body }, response) => {
    const user = findOrCreateUser(context, parseInput(emailSchema, body?.email, "email"));
    response.redirect(303, `/admin/members/${user.id}`);
  });

  router.get("/admin/members/:userId", ({ params }, response) => {
    renderMember(context, response, params.userId, { values: { plan: "four_way", dayCount: "365" } });
  });

  router.post("/admin/members/:userId/grants", ({ params, body }, response) => {
    const { id: userId } = getMember(context, params.userId);
    const form = parseForm(grantFormSchema, body, GRANT_MESSAGES);
    if (!form.data) return renderMember(context, response, userId, form);
    grantPlan(context, { ...form.data, userId });
    redirectWithNotice(response, `/admin/members/${userId}`, "granted");
  });

  router.post("/admin/members/:userId/revoke", ({ params }, response) => {
    const { id: userId } = getMember(context, params.userId);
    revokeGrants(context, userId);
    redirectWithNotice(response, `/admin/members/${userId}`, "revoked");
  });

  return router;
}
