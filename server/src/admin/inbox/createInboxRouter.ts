import { randomUUID } from "node:crypto";
import { Router, type Response } from "express";
import type { ServerContext } from "../../composition/ServerContext";
import { ApplicationError } from "../../errors";
import { findItemRecord } from "../../features/catalogue/itemStore";
import { sendStoredFile } from "../../features/media/sendStoredFile";
import { getInboxQuestion, getThread, listInbox } from "../../features/questions/inboxQueries";
import { PHOTO_DIRECTORY_NAME } from "../../features/questions/photoFiles";
import { closeQuestion } from "../../features/questions/questionQueries";
import { replyAsCoach } from "../../features/questions/replyAsCoach";
import { coachReplyInputSchema, questionStatusSchema } from "../../features/questions/schemas";
import { pageNumberSchema } from "../pages/paginate";
import { parseForm, type FormState } from "../pages/parseForm";
import { redirectWithNotice, renderForm, renderPage } from "../pages/renderPage";

function renderThread(context: ServerContext, response: Response, questionId: string, form: FormState): void {
  const { question, replies } = getThread(context, questionId);
  const item = question.itemId === null ? undefined : findItemRecord(context, question.itemId);
  renderForm(response, "thread", { ...form, question, replies, item, replyId: randomUUID() });
}

export function createInboxRouter(context: ServerContext): Router {
  const router = Router();

  router.get("/admin/inbox", ({ query }, response) => {
    const status = questionStatusSchema.safeParse(query.status).data;
    const page = listInbox(context, { status, pageNumber: pageNumberSchema.parse(query.page) });
    renderPage(response, "inbox", { page, values: { status } });
  });

  router.get("/admin/inbox/:questionId", ({ params }, response) => {
    renderThread(context, response, params.questionId, { values: {} });
  });

  router.get("/admin/inbox/:questionId/photo", async ({ params }, response) => {
    const { photoKey } = getInboxQuestion(context, params.questionId);
    if (!photoKey) throw new ApplicationError("not_found", `Question "${params.questionId}" has no photo`);
    const location = { directoryName: PHOTO_DIRECTORY_NAME, fileName: photoKey };
    await sendStoredFile(context, response, { ...location, cacheControl: "no-store" });
  });

  router.post("/admin/inbox/:questionId/replies", async ({ params: { questionId }, body }, response) => {
    const form = parseForm(coachReplyInputSchema, body);
    if (!form.data) return renderThread(context, response, questionId, form);
    try {
      const { emailStatus } = await replyAsCoach(context, { ...form.data, questionId });
      const shouldClose = body.action === "close";
      if (shouldClose) closeQuestion(context, questionId);
      const successNotice = shouldClose ? "replied-and-closed" : "replied";
      redirectWithNotice(response, "/admin/inbox", emailStatus === "failed" ? "email-failed" : successNotice);
    } catch (error) {
      if (!(error instanceof ApplicationError) || error.code !== "thread_closed") throw error;
      const errors = { body: "Another coach has closed this thread, so your reply was not sent." };
      renderThread(context, response, questionId, { values: form.values, errors });
    }
  });

  router.post("/admin/inbox/:questionId/close", ({ params }, response) => {
    closeQuestion(context, params.questionId);
    redirectWithNotice(response, "/admin/inbox", "closed");
  });

  return router;
}
