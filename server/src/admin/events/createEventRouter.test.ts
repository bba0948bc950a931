import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { createConsoleClient, readFieldError } from "../../testing/createConsoleClient";

const EVENT = { title: "Tunnel camp", startDate: "2027-02-28", endDate: "", locationText: "The tunnel" };
const PATH = `/admin/events/${randomUUID()}`;

test("an event without a last day lasts one day", async () => {
  const { submitForm, getAsAthlete } = createConsoleClient();
  await submitForm(PATH, EVENT);
  expect((await getAsAthlete("/events")).events).toMatchObject([{ ...EVENT, endDate: "2027-02-28" }]);
});

test("an event is upcoming through its last day", async () => {
  const { submitForm, getPage } = createConsoleClient();
  await submitForm(PATH, EVENT);
  expect((await getPage("/admin/events?period=past")).text).toContain("Tunnel camp");
  await submitForm(PATH, { ...EVENT, endDate: "2027-03-01" });
  expect((await getPage("/admin/events")).text).toContain("Tunnel camp");
});

test("a last day before the first is refused beside that field", async () => {
  const { text } = await createConsoleClient()
    .submitForm(PATH, { ...EVENT, endDate: "2027-02-27" })
    .expect(422);
  expect(readFieldError(text, "endDate")).toBe("Choose a day on or after the first day.");
});

test("a missing first day does not mark the empty last day", async () => {
  const { text } = await createConsoleClient().submitForm(PATH, { ...EVENT, startDate: "" });
  expect([readFieldError(text, "startDate"), readFieldError(text, "endDate")]).toEqual([
    "Choose the first day.",
    undefined,
  ]);
});

test("a deleted event leaves the calendar", async () => {
  const { submitForm, getAsAthlete } = createConsoleClient();
  await submitForm(PATH, EVENT).expect(303);
  await submitForm(`${PATH}/delete`).expect(303);
  expect((await getAsAthlete("/events")).events).toEqual([]);
});

test("saving an event whose last day has passed shows it in the past list, with a warning", async () => {
  const { submitForm, getPage } = createConsoleClient();
  const { text } = await getPage(String((await submitForm(PATH, EVENT)).get("Location")));
  expect(text).toMatch(/its last day has passed.*Tunnel camp/s);
});
