import { z } from "zod";
import { defineUserRoute, type Route } from "../../http/defineRoute";
import { addFollowUp } from "./addFollowUp";
import { createQuestion } from "./createQuestion";
import { createQuestionFormParser } from "./createQuestionFormParser";
import { getOwnQuestion, listUserQuestions } from "./questionQueries";
import { listReplies } from "./replyQueries";
import { followUpInputSchema, questionInputSchema, questionSchema, replySchema } from "./schemas";

const questionParamsSchema = z.object({ id: z.string().max(200) });

export const questionRoutes: Route[] = [
  defineUserRoute({
    method: "post",
    path: "/questions",
    summary: "Sends a question to the coaches. A user can send five in any 24 hours.",
    body: questionInputSchema,
    bodyMediaType: "multipart/form-data",
    response: questionSchema,
    errorCodes: ["question_limit_reached", "invalid_photo", "payload_too_large", "conflict"],
    createMiddleware: () => [createQuestionFormParser()],
    handle: (context, { user, body }) => createQuestion(context, { ...body, userId: user.id }),
  }),
  defineUserRoute({
    method: "get",
    path: "/questions",
    summary: "Returns the user's questions, the most recently active first.",
    response: z.object({ questions: z.array(questionSchema) }),
    handle: (context, { user }) => ({ questions: listUserQuestions(context, user.id) }),
  }),
  defineUserRoute({
    method: "get",
    path: "/questions/{id}/replies",
    summary: "Returns the coaches' replies and the user's follow-ups, oldest first.",
    params: questionParamsSchema,
    response: z.object({ replies: z.array(replySchema) }),
    errorCodes: ["not_found"],
    handle: (context, { user, params }) => ({
      replies: listReplies(context, getOwnQuestion(context, user.id, params.id).id),
    }),
  }),
  defineUserRoute({
    method: "post",
    path: "/questions/{id}/replies",
    summary: "Adds a follow-up and returns the question to `sent`. A user can send 20 in any 24 hours.",
    params: questionParamsSchema,
    body: followUpInputSchema,
    response: replySchema,
    errorCodes: ["not_found", "thread_closed", "rate_limited", "conflict"],
    handle: (context, { user, params, body }) =>
      addFollowUp(context, { ...body, userId: user.id, questionId: params.id }),
  }),
];
