import { millisecondsInDay } from "date-fns/constants";
import request from "supertest";
import { describe, expect, it } from "vitest";
import { createTestServer, type TestServer } from "../../testing/createTestServer";
import { grantPlan, revokeGrants } from "./planGrants";

async function fetchEntitlement({ app, signIn }: TestServer) {
  return (
    await request(app)
      .get("/entitlement")
      .set((await signIn()).headers)
  ).body;
}

async function createServerWithGrant(dayCount: number) {
  const server = createTestServer();
  const userId = (await server.signIn()).user.id;
  grantPlan(server.context, { userId, plan: "four_way", dayCount });
  return { server, userId };
}

describe("GET /entitlement", () => {
  it("gives a new user no plan", async () => {
    expect(await fetchEntitlement(createTestServer())).toMatchObject({ plan: "none", active: false, expiresAt: null });
  });

  it("returns a granted plan", async () => {
    const { server, userId } = await createServerWithGrant(30);
    const expected = { userId, plan: "four_way", active: true, expiresAt: "2027-03-31T12:00:00.000Z" };
    expect(await fetchEntitlement(server)).toEqual(expected);
  });

  it("names the plan but is inactive from the moment of expiry", async () => {
    const { server } = await createServerWithGrant(1);
    server.advanceClock(millisecondsInDay);
    expect(await fetchEntitlement(server)).toMatchObject({ plan: "four_way", active: false });
  });

  it("is not shortened by a later, shorter grant", async () => {
    const { server, userId } = await createServerWithGrant(30);
    grantPlan(server.context, { userId, plan: "eight_way", dayCount: 1 });
    expect(await fetchEntitlement(server)).toMatchObject({ plan: "four_way", expiresAt: "2027-03-31T12:00:00.000Z" });
  });

  it("has no plan after the grants are revoked", async () => {
    const { server, userId } = await createServerWithGrant(30);
    revokeGrants(server.context, userId);
    expect(await fetchEntitlement(server)).toMatchObject({ plan: "none", active: false });
  });

  it("ignores another user's grant", async () => {
    const server = createTestServer();
    const { user } = await server.signIn("other@example.com");
    grantPlan(server.context, { userId: user.id, plan: "four_way", dayCount: 30 });
    expect(await fetchEntitlement(server)).toMatchObject({ active: false });
  });
});
