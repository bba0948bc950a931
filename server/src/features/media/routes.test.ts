import { millisecondsInDay } from "date-fns/constants";
import request from "supertest";
import { describe, expect, it } from "vitest";
import type { ServerContext } from "../../composition/ServerContext";
import { createVideoRecord, storeTestFile } from "../../testing/contentFixtures";
import { createTestServer } from "../../testing/createTestServer";
import type { ItemRecord } from "../catalogue/itemRecord";
import { saveItem } from "../catalogue/itemStore";
import { grantPlan } from "../entitlement/planGrants";

const HIDDEN_STATES: Partial<ItemRecord>[] = [
  { status: "draft" },
  { status: "withdrawn" },
  { publishedAt: "2027-04-01T00:00:00.000Z" },
];

async function createServerWithVideo(overrides: Partial<ItemRecord>, contextOverrides?: Partial<ServerContext>) {
  const server = createTestServer(contextOverrides);
  const mediaKey = await storeTestFile(server.context, "mp4");
  const posterKey = await storeTestFile(server.context, "jpg");
  await saveItem(server.context, createVideoRecord(mediaKey, { posterKey, ...overrides }));
  const { user } = await server.signIn();
  return {
    ...server,
    mediaKey,
    posterKey,
    subscribe: () => grantPlan(server.context, { userId: user.id, plan: "eight_way", dayCount: 1 }),
    fetchMedia: async (key = mediaKey) =>
      request(server.app)
        .get(`/media/${key}`)
        .set((await server.signIn()).headers),
  };
}

describe("GET /media/{key}", () => {
  it("requires a token", async () => {
    const { app, mediaKey } = await createServerWithVideo({ free: true });
    expect((await request(app).get(`/media/${mediaKey}`)).status).toBe(401);
  });

  it("returns a six-hour URL on the public origin whose path ends in the extension", async () => {
    const { fetchMedia } = await createServerWithVideo({ free: true }, { publicUrl: "https://api.example.com/" });
    expect((await fetchMedia()).body).toEqual({
      url: expect.stringMatching(/^https:\/\/api\.example\.com\/files\/media\/\w+\.mp4\?/),
      expiresAt: "2027-03-01T18:00:00.000Z",
    });
  });

  it("refuses a free user a locked video", async () => {
    const { fetchMedia } = await createServerWithVideo({ free: false });
    expect(await fetchMedia()).toMatchObject({ status: 403, body: { code: "subscription_required" } });
  });

  it("unlocks a 4-way video for an 8-way subscriber", async () => {
    const { fetchMedia, subscribe } = await createServerWithVideo({ free: false, discipline: "4way" });
    subscribe();
    expect((await fetchMedia()).status).toBe(200);
  });

  it("refuses a subscriber after expiry", async () => {
    const { fetchMedia, subscribe, advanceClock } = await createServerWithVideo({ free: false });
    subscribe();
    advanceClock(millisecondsInDay);
    expect((await fetchMedia()).status).toBe(403);
  });

  it("gives a free user the poster of a locked video", async () => {
    const { fetchMedia, posterKey } = await createServerWithVideo({ free: false });
    expect((await fetchMedia(posterKey)).status).toBe(200);
  });

  it.each(HIDDEN_STATES)("answers 404 for an item with %j", async (overrides) => {
    const { fetchMedia } = await createServerWithVideo(overrides);
    expect((await fetchMedia()).status).toBe(404);
  });

  it.each([
    ["unknown.mp4", 404],
    ["..%2Fonlevel.sqlite", 404],
    ["%00", 404],
    ["%E0%A4%A", 400],
    ["a".repeat(201), 400],
  ])("answers the key %s with %i", async (key, expectedStatus) => {
    const { fetchMedia } = await createServerWithVideo({});
    expect((await fetchMedia(key)).status).toBe(expectedStatus);
  });
});

describe("GET /posters/{posterKey}", () => {
  it("serves a locked item's poster without a token, to be cached for good", async () => {
    const { app, posterKey } = await createServerWithVideo({ free: false });
    expect(await request(app).get(`/posters/${posterKey}`)).toMatchObject({
      status: 200,
      headers: { "content-type": "image/jpeg", "cache-control": "public, max-age=31536000, immutable" },
    });
  });

  it("does not serve a key that is not a poster", async () => {
    const { app, mediaKey } = await createServerWithVideo({ free: true });
    expect((await request(app).get(`/posters/${mediaKey}`)).status).toBe(404);
  });

  it.each(HIDDEN_STATES)("answers 404 for an item with %j", async (overrides) => {
    const { app, posterKey } = await createServerWithVideo(overrides);
    expect((await request(app).get(`/posters/${posterKey}`)).status).toBe(404);
  });

  it("does not let a range error be cached", async () => {
    const { app, posterKey } = await createServerWithVideo({});
    const response = await request(app).get(`/posters/${posterKey}`).set("Range", "bytes=99-");
    expect(response).toMatchObject({ status: 416, headers: { "cache-control": "no-store" } });
  });
});
