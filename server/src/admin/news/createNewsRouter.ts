import { randomUUID } from "node:crypto";
import { Router } from "express";
import { z } from "zod";
import type { ServerContext } from "../../composition/ServerContext";
import { ApplicationError } from "../../errors";
import { createNewsItem, deleteNewsItem, findNewsItem, listAllNews, updateNewsItem } from "../../features/news/queries";
import { newsInputSchema } from "../../features/news/schemas";
import { assertNewId } from "../pages/assertNewId";
import { formatLocalTime, getRequestTimeZone, parseLocalTime, timeZoneSchema } from "../pages/localTime";
import { paginate } from "../pages/paginate";
import { parseForm } from "../pages/parseForm";
import { redirectWithNotice, renderForm, renderPage } from "../pages/renderPage";

const newsFormSchema = newsInputSchema
  .pick({ title: true, body: true })
  .extend({ localTime: z.string().default(""), timeZone: timeZoneSchema })
  .refine(({ localTime, timeZone }) => localTime === "" || parseLocalTime(localTime, timeZone) !== undefined, {
    path: ["localTime"],
    error: "Enter a date and time that exist in your time zone, or leave this empty.",
  });

export function createNewsRouter(context: ServerContext): Router {
  const router = Router();

  router.get("/admin/news", ({ query }, response) => {
    const currentTime = context.getCurrentTime().toISOString();
    renderPage(response, "newsList", { page: paginate(listAllNews(context), query.page), currentTime });
  });

  router.get("/admin/news/new", (request, response) => {
    const values = { timeZone: getRequestTimeZone(request) };
    renderForm(response, "newsForm", { newsId: randomUUID(), isNew: true, values });
  });

  router.get("/admin/news/:newsId", (request, response) => {
    const { newsId } = request.params;
    const newsItem = findNewsItem(context, newsId);
    if (!newsItem) throw new ApplicationError("not_found", `No news item has id "${newsId}"`);
    const timeZone = getRequestTimeZone(request);
    const localTime = formatLocalTime(new Date(newsItem.publishedAt), timeZone);
    renderForm(response, "newsForm", { newsId, isNew: false, values: { ...newsItem, localTime, timeZone } });
  });

  router.post("/admin/news/:newsId", ({ params: { newsId }, body }, response) => {
    const isNew = !findNewsItem(context, newsId);
    if (isNew) assertNewId(newsId);
    const form = parseForm(newsFormSchema, body);
    if (!form.data) return renderForm(response, "newsForm", { ...form, newsId, isNew });

    const { localTime, timeZone, ...text } = form.data;
    const publishedAt = parseLocalTime(localTime, timeZone) ?? context.getCurrentTime();
    const input = { ...text, publishedAt: publishedAt.toISOString() };
    if (isNew) createNewsItem(context, input, newsId);
    else updateNewsItem(context, newsId, input);
    redirectWithNotice(response, "/admin/news", publishedAt > context.getCurrentTime() ? "scheduled" : "published");
  });

  router.post("/admin/news/:newsId/delete", ({ params }, response) => {
    deleteNewsItem(context, params.newsId);
    redirectWithNotice(response, "/admin/news", "deleted");
  });

  return router;
}
