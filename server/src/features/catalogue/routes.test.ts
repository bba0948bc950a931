import request from "supertest";
import { describe, expect, it } from "vitest";
import { createItemRecord } from "../../testing/contentFixtures";
import { createTestServer } from "../../testing/createTestServer";
import { grantPlan } from "../entitlement/planGrants";
import { saveItem } from "./itemStore";
import { catalogueResponseSchema } from "./schemas";

const LONG_BODY = "Stay on level. ".repeat(200);

async function createServerWithArticle({ free }: { free: boolean }) {
  const server = createTestServer();
  await saveItem(server.context, createItemRecord({ free, body: LONG_BODY }));
  return { ...server, ...(await server.signIn()) };
}

describe("GET /catalogue", () => {
  it("requires a token", async () => {
    expect((await request(createTestServer().app).get("/catalogue")).status).toBe(401);
  });

  it("gives a subscriber a locked body, in the documented shape", async () => {
    const { app, context, user, headers } = await createServerWithArticle({ free: false });
    grantPlan(context, { userId: user.id, plan: "eight_way", dayCount: 1 });
    const response = await request(app).get("/catalogue").set(headers);
    expect(catalogueResponseSchema.parse(response.body).items).toMatchObject([{ body: LONG_BODY }]);
  });

  it("gives a free user no locked body for a subscriber's cursor", async () => {
    const { app, context, user, headers, signIn } = await createServerWithArticle({ free: false });
    grantPlan(context, { userId: user.id, plan: "four_way", dayCount: 1 });
    const { cursor } = (await request(app).get("/catalogue").set(headers)).body;
    const freeUser = await signIn("free@example.com");
    const response = await request(app).get("/catalogue").query({ since: cursor }).set(freeUser.headers);
    expect(response.body.items).toMatchObject([{ body: null }]);
  });

  it("answers in under 1 KB when nothing changed", async () => {
    const { app, headers } = await createServerWithArticle({ free: true });
    const { cursor } = (await request(app).get("/catalogue").set(headers)).body;
    const response = await request(app).get("/catalogue").query({ since: cursor }).set(headers);
    expect(response.body).toMatchObject({ items: [], cursor, isComplete: false });
    expect(response.text.length).toBeLessThan(1024);
  });

  it("refuses a repeated since parameter", async () => {
    const { app, headers } = await createServerWithArticle({ free: true });
    expect((await request(app).get("/catalogue?since=a&since=b").set(headers)).body.code).toBe("invalid_request");
  });
});
