import { getLateness, getWaitMs, getWarningTime } from "../../src/domain/lateness";
import { formatWaitTime } from "../../src/utils/time";

test("the wait stops when the request is done", () => {
  const request = { createdAt: "2027-01-08T10:00:00Z", doneAt: "2027-01-08T10:04:30Z" };

  expect(formatWaitTime(getWaitMs(request, Date.parse("2027-01-08T11:00:00Z")))).toBe("4:30");
});

test("the wait is never negative", () => {
  expect(getWaitMs({ createdAt: "2027-01-08T10:00:01Z" }, Date.parse("2027-01-08T10:00:00Z"))).toBe(0);
});

const REQUEST_TIMES = { createdAt: "2027-01-08T10:00:00Z", lateAt: "2027-01-08T10:30:00Z" };

test("the warning starts halfway to lateAt", () => {
  expect(getWarningTime(REQUEST_TIMES)).toBe(Date.parse("2027-01-08T10:15:00Z"));
});

test.each([
  ["waiting", "09:50:00.000", "normal"],
  ["waiting", "10:14:59.999", "normal"],
  ["waiting", "10:15:00.000", "warning"],
  ["waiting", "10:29:59.999", "warning"],
  ["waiting", "10:30:00.000", "critical"],
  ["acknowledged", "10:30:00.000", "normal"],
])("a request that is %s at %s has lateness %s", (status, time, expectedLateness) => {
  const now = Date.parse(`2027-01-08T${time}Z`);

  expect(getLateness({ ...REQUEST_TIMES, status }, now)).toBe(expectedLateness);
});
