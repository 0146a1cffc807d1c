import {
  formatClockTime,
  formatDate,
  formatHour,
  formatRecentTime,
  formatShortClockTime,
  setTimeSettings,
} from "../../src/utils/time";

// In the time zone of the test process.
const AFTERNOON = new Date("2027-01-08T14:19").getTime();

test.each([
  ["en-US", null, "2:19 PM"],
  ["en-GB", null, "14:19"],
  ["en-US", true, "14:19"],
  ["en-GB", false, "2:19 pm"],
])("with locale %s and uses24HourClock %s a time reads %s", (locale, uses24HourClock, expectedText) => {
  setTimeSettings({ locale, uses24HourClock });

  expect(formatClockTime(AFTERNOON)).toBe(expectedText);
});

test("a 24-hour clock starts the day at 00:00", () => {
  setTimeSettings({ locale: "en-US", uses24HourClock: true });

  expect(formatClockTime(new Date("2027-01-08T00:05").getTime())).toBe("00:05");
});

test.each([
  [false, "2:19"],
  [true, "14:19"],
])("with uses24HourClock %s a short time reads %s", (uses24HourClock, expectedText) => {
  setTimeSettings({ locale: "en-US", uses24HourClock });

  expect(formatShortClockTime(AFTERNOON)).toBe(expectedText);
});

test.each([
  ["en-US", "2 PM"],
  ["en-GB", "14:00"],
])("with locale %s an hour reads %s", (locale, expectedText) => {
  setTimeSettings({ locale, uses24HourClock: null });

  expect(formatHour(14)).toBe(expectedText);
});

test.each([
  ["en-US", "2:19 PM, Jan 8"],
  ["en-GB", "14:19, 8 Jan"],
])("with locale %s a time on an earlier day reads %s", (locale, expectedText) => {
  setTimeSettings({ locale, uses24HourClock: null });

  expect(formatRecentTime(AFTERNOON, new Date("2027-01-09T08:00").getTime())).toBe(expectedText);
});

test.each([
  ["en-US", "Jan 11"],
  ["en-GB", "11 Jan"],
])("with locale %s a date reads %s", (locale, expectedText) => {
  setTimeSettings({ locale, uses24HourClock: null });

  expect(formatDate("2027-01-11", "monthDay")).toBe(expectedText);
});
