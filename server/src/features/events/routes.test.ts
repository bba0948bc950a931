import request from "supertest";
import { expect, it } from "vitest";
import { createTestServer, type TestServer } from "../../testing/createTestServer";
import { createEvent, deleteEvent, updateEvent } from "./queries";
import { eventInputSchema, type CalendarEvent } from "./schemas";

const INPUT = { title: "Block camp", startDate: "2027-03-01", endDate: "2027-03-01", locationText: "Tunnel" };

async function fetchEvents({ app, signIn }: TestServer): Promise<CalendarEvent[]> {
  const { headers } = await signIn();
  return (await request(app).get("/events").set(headers).expect(200)).body.events;
}

it("requires a token", async () => {
  expect((await request(createTestServer().app).get("/events")).status).toBe(401);
});

it("returns the calendar dates as entered, earliest first", async () => {
  const server = createTestServer();
  createEvent(server.context, eventInputSchema.parse(INPUT));
  createEvent(server.context, eventInputSchema.parse({ ...INPUT, startDate: "2027-02-28" }));
  expect(await fetchEvents(server)).toMatchObject([{ ...INPUT, startDate: "2027-02-28" }, INPUT]);
});

it("shows an edit", async () => {
  const server = createTestServer();
  const { id } = createEvent(server.context, INPUT);
  updateEvent(server.context, id, { ...INPUT, endDate: "2027-03-03" });
  expect(await fetchEvents(server)).toEqual([{ ...INPUT, id, endDate: "2027-03-03" }]);
});

it("drops a deleted event", async () => {
  const server = createTestServer();
  deleteEvent(server.context, createEvent(server.context, INPUT).id);
  expect(await fetchEvents(server)).toEqual([]);
});

it("refuses to edit an unknown event", () => {
  expect(() => updateEvent(createTestServer().context, "unknown", INPUT)).toThrow('No event has id "unknown"');
});

it.each(["2027-02-28", "2027-04-31", "2027-03-02T00:00:00Z"])("refuses endDate %s", (endDate) => {
  expect(eventInputSchema.safeParse({ ...INPUT, endDate }).error?.issues[0]?.path).toEqual(["endDate"]);
});
