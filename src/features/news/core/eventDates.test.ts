import { createTestEvent } from "../testing/fixtures";
import {
  formatCountdown,
  formatDateRange,
  formatEventDates,
  formatEventLength,
  groupEventsByMonth,
  isInProgress,
  isUpcoming,
} from "./eventDates";

// Jest cannot change its time zone; e2e/news.spec.ts runs these rules west and east of UTC.
const CAMP = createTestEvent("2027-03-12", "2027-03-14");

test.each([
  ["2027-03-12", "2027-03-12", "12 March"],
  ["2027-03-12", "2027-03-14", "12–14 March"],
  ["2027-03-30", "2027-04-02", "30 Mar – 2 Apr"],
  ["2027-12-30", "2028-01-02", "30 Dec 2027 – 2 Jan 2028"],
])("formats %s to %s as %s", (startDate, endDate, expected) => {
  expect(formatDateRange({ startDate, endDate })).toBe(expected);
});

test("counts the first and the last day", () => {
  expect(formatEventLength(CAMP)).toBe("3 days");
});

test("names the weekday of a one-day event", () => {
  expect(formatEventDates(createTestEvent("2027-03-13"))).toBe("Saturday 13 March");
});

test("an event is in progress from its first day through its last", () => {
  const days = [11, 12, 14, 15].filter((day) => isInProgress(CAMP, new Date(2027, 2, day, 12)));
  expect(days).toEqual([12, 14]);
});

test("an event is upcoming until local midnight after its last day", () => {
  expect(isUpcoming(CAMP, new Date(2027, 2, 14, 23, 59))).toBe(true);
  expect(isUpcoming(CAMP, new Date(2027, 2, 15, 0, 0))).toBe(false);
});

test.each([
  [2, "In 10 days"],
  [11, "Tomorrow"],
  [12, "Today"],
  [14, "On now"],
  [15, "Finished"],
])("on %i March the countdown reads %s", (day, expected) => {
  expect(formatCountdown(CAMP, new Date(2027, 2, day, 23, 30))).toBe(expected);
});

test("keeps the same month of two years apart", () => {
  const events = ["2027-03-01", "2027-03-31", "2028-03-01"].map((date) => createTestEvent(date));

  expect(groupEventsByMonth(events)).toEqual([
    { title: "March 2027", events: events.slice(0, 2) },
    { title: "March 2028", events: events.slice(2) },
  ]);
});
