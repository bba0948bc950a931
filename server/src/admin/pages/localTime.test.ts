import fc from "fast-check";
import { expect, test } from "vitest";
import { formatLocalTime, parseLocalTime, timeZoneSchema } from "./localTime";

test.each([
  ["2027-03-01T09:00", "America/New_York", "2027-03-01T14:00:00.000Z"],
  ["2027-07-01T09:00", "America/New_York", "2027-07-01T13:00:00.000Z"],
  ["2027-03-01T00:00", "Asia/Kathmandu", "2027-02-28T18:15:00.000Z"],
])("reads %s in %s", (localTime, timeZone, expected) => {
  expect(parseLocalTime(localTime, timeZone)?.toISOString()).toBe(expected);
});

test("takes the earlier instant of a time that a clock change repeats", () => {
  expect(parseLocalTime("2027-10-31T02:30", "Europe/Berlin")?.toISOString()).toBe("2027-10-31T00:30:00.000Z");
});

test.each(["2027-03-28T02:30", "2027-02-30T10:00", "2027-03-01", "0001-01-01T00:00", "soon", ""])(
  "refuses %j, which no clock in Berlin shows",
  (localTime) => expect(parseLocalTime(localTime, "Europe/Berlin")).toBeUndefined(),
);

test("reads back any time that it has formatted, in any zone", () => {
  const times = fc.date({ min: new Date("2020-01-01"), max: new Date("2040-01-01"), noInvalidDate: true });
  const property = fc.property(times, fc.constantFrom(...Intl.supportedValuesOf("timeZone")), (time, timeZone) => {
    const localTime = formatLocalTime(time, timeZone);
    const parsedTime = parseLocalTime(localTime, timeZone);
    expect(parsedTime && formatLocalTime(parsedTime, timeZone)).toBe(localTime);
  });
  fc.assert(property, { seed: 20270110, numRuns: 500 });
});

test("an unknown time zone becomes UTC", () => {
  expect(timeZoneSchema.parse("Mars/Olympus")).toBe("UTC");
});
