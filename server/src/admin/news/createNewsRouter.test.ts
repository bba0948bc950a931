import { randomUUID } from "node:crypto";
import { millisecondsInHour } from "date-fns/constants";
import { expect, test } from "vitest";
import { createConsoleClient, readFieldError } from "../../testing/createConsoleClient";

const NEWS = { title: "Spring camp", body: "Places are open." };
const PATH = `/admin/news/${randomUUID()}`;

function createClient() {
  const client = createConsoleClient();
  return { ...client, listNews: async () => (await client.getAsAthlete("/news")).news };
}

test("submitting a form again edits its news instead of adding another", async () => {
  const { submitForm, listNews } = createClient();
  await submitForm(PATH, NEWS);
  await submitForm(PATH, { ...NEWS, title: "Summer camp" });
  expect(await listNews()).toMatchObject([{ title: "Summer camp" }]);
});

test("scheduled news appears at the coach's local time", async () => {
  const { submitForm, listNews, advanceClock } = createClient();
  await submitForm(PATH, { ...NEWS, localTime: "2027-03-01T09:00", timeZone: "America/New_York" });
  expect(await listNews()).toEqual([]);
  advanceClock(2 * millisecondsInHour);
  expect(await listNews()).toMatchObject([{ publishedAt: "2027-03-01T14:00:00.000Z" }]);
});

test("the form shows the time in the browser's zone, and names the zone", async () => {
  const { submitForm, getPage, cookie } = createClient();
  await submitForm(PATH, NEWS);
  const { text } = await getPage(PATH).set("Cookie", `${cookie}; onlevel_time_zone=Asia%2FTokyo`);
  expect(text).toMatch(/Publication time \(Asia\/Tokyo\).*value="2027-03-01T21:00"/s);
});

test("a refused form keeps the text and marks the field", async () => {
  const { text } = await createClient()
    .submitForm(PATH, { ...NEWS, title: "x".repeat(121) })
    .expect(422);
  expect(text).toContain(">Places are open.</textarea>");
  expect(readFieldError(text, "title")).toBe("Use at most 120 characters.");
});

test("deleted news leaves the app", async () => {
  const { submitForm, listNews } = createClient();
  await submitForm(PATH, NEWS).expect(303);
  await submitForm(`${PATH}/delete`).expect(303);
  expect(await listNews()).toEqual([]);
});
