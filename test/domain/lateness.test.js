import { getWaitMs, getWaitSeverity } from "../../src/domain/lateness";
import { formatWaitTime } from "../../src/utils/time";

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
