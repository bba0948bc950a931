import { Router } from "express";
import type { ServerContext } from "../src/composition/ServerContext";
import { createEvent, deleteEvent, listEvents } from "../src/features/events/queries";
import { eventInputSchema } from "../src/features/events/schemas";
import { createNewsItem, deleteNewsItem, listAllNews } from "../src/features/news/queries";
import { newsInputSchema } from "../src/features/news/schemas";
import { closeQuestion } from "../src/features/questions/questionQueries";
import { replyAsCoach } from "../src/features/questions/replyAsCoach";
import { coachReplyInputSchema } from "../src/features/questions/schemas";
import { parseInput } from "../src/http/parseInput";
import { seedEvents } from "./sample-data/seedEvents";
import { seedNews } from "./sample-data/seedNews";
import { seedThreads } from "./sample-data/seedThreads";

/** Lets a test act as a coach without the console, and put the sample news and events back afterwards. */
export function createCoachControls(context: ServerContext): Router {
  return Router()
    .post("/questions/:questionId/replies", async ({ params: { questionId }, body }, response) => {
      const { reply } = await replyAsCoach(context, { ...parseInput(coachReplyInputSchema, body, "body"), questionId });
      response.json(reply);
    })
    .post("/questions/:questionId/close", (request, response) => {
      closeQuestion(context, request.params.questionId);
      response.sendStatus(204);
    })
    .post("/users/:userId/sample-threads", (request, response) => {
      seedThreads(context, request.params.userId);
      response.sendStatus(204);
    })
    .post("/news", (request, response) => {
      response.json(createNewsItem(context, parseInput(newsInputSchema, request.body, "body")));
    })
    .delete("/news", (_request, response) => {
      for (const { id } of listAllNews(context)) deleteNewsItem(context, id);
      response.sendStatus(204);
    })
    .post("/events", (request, response) => {
      response.json(createEvent(context, parseInput(eventInputSchema, request.body, "body")));
    })
    .delete("/events", (_request, response) => {
      for (const { id } of listEvents(context)) deleteEvent(context, id);
      response.sendStatus(204);
    })
    .post("/sample-news-and-events", (_request, response) => {
      seedNews(context);
      seedEvents(context);
      response.sendStatus(204);
    });
}
