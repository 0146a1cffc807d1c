import { formatDuration, formatWaitTime, getOfficeDate, getOfficeDayStart } from "../../src/utils/time";

test.each([
  [0, "0:00"],
  [59999, "0:59"],
  [378000, "6:18"],
  [3599999, "59:59"],
  [3600000, "1:00 hr"],
  [43140000, "11:59 hr"],
])("a wait of %d ms reads %s", (waitMs, expectedText) => {
  expect(formatWaitTime(waitMs)).toBe(expectedText);
});

test.each([
  [0, "0 s"],
  [59.4, "59 s"],
  [59.5, "1 min"],
  [127, "2 min 7 s"],
  [3600, "1 hr"],
  [3930, "1 hr 5 min"],
])("a duration of %d seconds reads %s", (seconds, expectedText) => {
  expect(formatDuration(seconds)).toBe(expectedText);
});

test.each([
  ["2027-01-09T07:59:59Z", "2027-01-08"],
  ["2027-01-09T08:00:00Z", "2027-01-09"],
])("%s falls on %s in Los Angeles", (time, expectedDate) => {
  expect(getOfficeDate(time, "America/Los_Angeles")).toBe(expectedDate);
});

test.each([
  ["2027-03-14", "America/Chicago", "2027-03-14T06:00:00.000Z"],
  ["2027-03-15", "America/Chicago", "2027-03-15T05:00:00.000Z"],
  ["2027-01-09", "Asia/Kathmandu", "2027-01-08T18:15:00.000Z"],
  ["2027-01-09", "Pacific/Kiritimati", "2027-01-08T10:00:00.000Z"],
])("%s in %s starts at %s", (date, timeZone, expectedTime) => {
  expect(getOfficeDayStart(date, timeZone)).toBe(expectedTime);
});
