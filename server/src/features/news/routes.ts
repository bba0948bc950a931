import { z } from "zod";
import { defineUserRoute, type Route } from "../../http/defineRoute";
import { listPublishedNews, MAX_PUBLISHED_NEWS_COUNT } from "./queries";
import { newsItemSchema } from "./schemas";

export const newsRoutes: Route[] = [
  defineUserRoute({
    method: "get",
    path: "/news",
    summary: `Returns the ${MAX_PUBLISHED_NEWS_COUNT} newest published news items, newest first.`,
    response: z.object({ news: z.array(newsItemSchema) }),
    handle: (context) => ({ news: listPublishedNews(context) }),
  }),
];
