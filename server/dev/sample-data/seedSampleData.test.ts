import request from "supertest";
import { describe, expect, it } from "vitest";
import { getCatalogue } from "../../src/features/catalogue/getCatalogue";
import { withdrawItem } from "../../src/features/catalogue/itemStore";
import { contentItemSchema } from "../../src/features/catalogue/schemas";
import { getEntitlement } from "../../src/features/entitlement/getEntitlement";
import { createTestServer } from "../../src/testing/createTestServer";
import { seedSampleData, TEST_LOGINS } from "./seedSampleData";

async function createSeededServer() {
  const server = createTestServer();
  await seedSampleData(server.context);
  return { ...server, ...getCatalogue(server.context, { since: undefined, isEntitled: true }) };
}

describe("seedSampleData", () => {
  it("seeds every item type", async () => {
    const { items } = await createSeededServer();
    expect(new Set(items.map(({ type }) => type))).toEqual(new Set(contentItemSchema.shape.type.options));
  });

  it("seeds a locked block video", async () => {
    const { items } = await createSeededServer();
    expect(items).toContainEqual(expect.objectContaining({ type: "video", section: "blocks", free: false }));
  });

  it("seeds a video that the free athlete can stream", async () => {
    const { app, items, signIn } = await createSeededServer();
    const mediaKey = items.find(({ type, free }) => type === "video" && free)?.mediaKeys[0];
    const { url } = (
      await request(app)
        .get(`/media/${mediaKey}`)
        .set((await signIn()).headers)
    ).body;
    const { pathname, search } = new URL(url);
    expect((await request(app).get(pathname + search)).type).toBe("video/mp4");
  });

  it("lets both a search for Donut and the advanced filter narrow the 4-way list", async () => {
    const { items } = await createSeededServer();
    const combinations = items
      .filter(({ discipline }) => discipline === "4way")
      .map(({ level, title }) => `${level} ${/donut/i.test(title) ? "donut" : "other"}`);
    expect(combinations).toEqual(expect.arrayContaining(["beginner donut", "advanced donut", "advanced other"]));
  });

  it("marks every exit item as a sample", async () => {
    const { items } = await createSeededServer();
    const exitTitles = items.filter(({ section }) => section === "exits").map(({ title }) => title);
    expect(exitTitles).toEqual(Array(4).fill(expect.stringMatching(/^Sample .*not advice/)));
  });

  it("gives only the second test login a plan", async () => {
    const { context, signIn } = await createSeededServer();
    const sessions = await Promise.all(TEST_LOGINS.map(({ email }) => signIn(email)));
    expect(sessions.map(({ user }) => getEntitlement(context, user.id).active)).toEqual([false, true]);
  });

  it("changes nothing on a second run, and does not revive a withdrawn item", async () => {
    const { context } = await createSeededServer();
    withdrawItem(context, "4way-slots");
    const { cursor } = getCatalogue(context, { since: undefined, isEntitled: true });
    await seedSampleData(context);
    expect(getCatalogue(context, { since: cursor, isEntitled: true }).cursor).toBe(cursor);
  });
});
