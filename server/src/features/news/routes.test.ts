import request from "supertest";
import { expect, it } from "vitest";
import { createTestServer, type TestServer } from "../../testing/createTestServer";
import { createNewsItem, deleteNewsItem, listAllNews, updateNewsItem } from "./queries";
import { newsInputSchema, type NewsItem } from "./schemas";

const INPUT = { title: "Block camp", body: "Places are open." };

async function fetchNews({ app, signIn }: TestServer): Promise<NewsItem[]> {
  const { headers } = await signIn();
  return (await request(app).get("/news").set(headers).expect(200)).body.news;
}

it("requires a token", async () => {
  expect((await request(createTestServer().app).get("/news")).status).toBe(401);
});

it("lists the newest first", async () => {
  const server = createTestServer();
  const newerItem = createNewsItem(server.context, INPUT);
  const olderItem = createNewsItem(server.context, { ...INPUT, publishedAt: "2027-01-01T00:00:00.000Z" });
  expect(await fetchNews(server)).toEqual([newerItem, olderItem]);
});

it("shows a scheduled item only to coaches until its time, whatever its offset", async () => {
  const server = createTestServer();
  const input = newsInputSchema.parse({ ...INPUT, publishedAt: "2027-03-01T07:00:01-05:00" });
  const newsItem = createNewsItem(server.context, input);
  expect([await fetchNews(server), listAllNews(server.context)]).toEqual([[], [newsItem]]);
  server.advanceClock(1000);
  expect(await fetchNews(server)).toEqual([newsItem]);
});

it("keeps the publication time of an edited item", async () => {
  const server = createTestServer();
  const newsItem = createNewsItem(server.context, INPUT);
  server.advanceClock(1000);
  updateNewsItem(server.context, newsItem.id, { ...INPUT, title: "Edited" });
  expect(await fetchNews(server)).toEqual([{ ...newsItem, title: "Edited" }]);
});

it("drops a deleted item", async () => {
  const server = createTestServer();
  deleteNewsItem(server.context, createNewsItem(server.context, INPUT).id);
  expect(await fetchNews(server)).toEqual([]);
});

it("refuses to edit an unknown item", () => {
  expect(() => updateNewsItem(createTestServer().context, "unknown", INPUT)).toThrow('No news item has id "unknown"');
});
