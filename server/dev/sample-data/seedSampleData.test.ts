import { readdirSync, statSync } from "node:fs";
import { join } from "node:path";
import request from "supertest";
import { describe, expect, it } from "vitest";
import { getCatalogue } from "../../src/features/catalogue/getCatalogue";
import { withdrawItem } from "../../src/features/catalogue/itemStore";
import { getEntitlement } from "../../src/features/entitlement/getEntitlement";
import { createTestServer } from "../../src/testing/createTestServer";
import { CLIPS_DIRECTORY } from "./sampleClips";
import { seedSampleData, TEST_LOGINS } from "./seedSampleData";

async function createSeededServer() {
  const server = createTestServer();
  await seedSampleData(server.context);
  return { ...server, ...getCatalogue(server.context, { since: undefined, isEntitled: true }) };
}

describe("seedSampleData", () => {
  it.each(["4way", "8way"])("seeds an exit gallery, video and chart for %s", async (discipline) => {
    const { items } = await createSeededServer();
    const exits = items.filter((item) => item.section === "exits" && item.discipline === discipline);
    expect(exits.map(({ type }) => type).sort()).toEqual(["chart", "pictures", "video"]);
  });

  it("needs less than 1 MB of committed clips", () => {
    const sizes = readdirSync(CLIPS_DIRECTORY).map((name) => statSync(join(CLIPS_DIRECTORY, name)).size);
    expect(sizes.reduce((total, size) => total + size)).toBeLessThan(1_000_000);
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

  it("marks every exit item as a sample", async () => {
    const { items } = await createSeededServer();
    const exitTitles = items.filter(({ section }) => section === "exits").map(({ title }) => title);
    expect(exitTitles).toEqual(Array(6).fill(expect.stringMatching(/^Sample .*not advice/)));
  });

  it("gives only the second test login a plan", async () => {
    const { context, signIn } = await createSeededServer();
    const sessions = await Promise.all(TEST_LOGINS.map(({ email }) => signIn(email)));
    expect(sessions.map(({ user }) => getEntitlement(context, user.id).active)).toEqual([false, true]);
  });

  it("changes nothing on a second run, and does not revive a withdrawn item", async () => {
    const { context } = await createSeededServer();
    withdrawItem(context, "4way-exit-chart");
    const { cursor } = getCatalogue(context, { since: undefined, isEntitled: true });
    await seedSampleData(context);
    expect(getCatalogue(context, { since: cursor, isEntitled: true }).cursor).toBe(cursor);
  });
});
