import { expect, test } from "vitest";
import { findOrCreateUser } from "../../features/auth/userQueries";
import { createConsoleClient, readFieldError } from "../../testing/createConsoleClient";
import { searchMembers } from "./memberQueries";

async function createClient() {
  const client = createConsoleClient();
  return { ...client, path: `/admin/members/${(await client.signIn()).user.id}` };
}

test("finds a member by any part of the address, in any case", async () => {
  const { getPage } = await createClient();
  expect((await getPage("/admin/members?query=+THLETE@")).text).toContain("athlete@example.com");
});

test("treats SQL wildcards as text", async () => {
  expect(searchMembers((await createClient()).context, "%")).toEqual([]);
});

test("lists an exact match first, however many newer addresses contain it", () => {
  const { context } = createConsoleClient();
  for (let index = 0; index < 30; index += 1) findOrCreateUser(context, `${"a".repeat(index)}sam@example.com`);
  expect(searchMembers(context, "sam@example.com")[0]?.authProviderId).toBe("sam@example.com");
});

test("a granted plan is active in the app until it is revoked", async () => {
  const { submitForm, getAsAthlete, path } = await createClient();
  await submitForm(`${path}/grants`, { plan: "eight_way", dayCount: "30" });
  expect(await getAsAthlete("/entitlement")).toMatchObject({
    plan: "eight_way",
    expiresAt: "2027-03-31T12:00:00.000Z",
  });
  await submitForm(`${path}/revoke`);
  expect(await getAsAthlete("/entitlement")).toMatchObject({ active: false });
});

test.each(["", "0", "1.5", "3651", "a year"])("refuses %j days beside the field", async (dayCount) => {
  const { submitForm, path } = await createClient();
  const { text } = await submitForm(`${path}/grants`, { plan: "four_way", dayCount }).expect(422);
  expect(readFieldError(text, "dayCount")).toContain("from 1 to 3650");
});

test("a plan can wait for someone who has never signed in", async () => {
  const { submitForm, getAsAthlete } = createConsoleClient();
  const response = await submitForm("/admin/members", { email: "Athlete@example.com" });
  await submitForm(`${response.get("Location")}/grants`, { plan: "four_way", dayCount: "7" });
  expect(await getAsAthlete("/entitlement")).toMatchObject({ active: true });
});
