import {
  formatWaitTime,
  getOfficeDate,
  getOfficeDayStart,
  getWaitMs,
  getWaitSeverity,
} from "../../src/utils/time";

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

test("the wait stops when the request is done", () => {
  const request = { createdAt: "2027-01-08T10:00:00Z", doneAt: "2027-01-08T10:04:30Z" };

  expect(formatWaitTime(getWaitMs(request, Date.parse("2027-01-08T11:00:00Z")))).toBe("4:30");
});

test("the wait is never negative", () => {
  expect(getWaitMs({ createdAt: "2027-01-08T10:00:01Z" }, Date.parse("2027-01-08T10:00:00Z"))).toBe(0);
});

test.each([
  ["waiting", 299999, "normal"],
  ["waiting", 300000, "warning"],
  ["waiting", 599999, "warning"],
  ["waiting", 600000, "critical"],
  ["acknowledged", 600000, "normal"],
])("a request that is %s after %d ms has severity %s", (status, waitMs, expectedSeverity) => {
  expect(getWaitSeverity(status, waitMs)).toBe(expectedSeverity);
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
