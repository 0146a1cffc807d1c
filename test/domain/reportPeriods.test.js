import { getMonthPeriod, getRecentPeriod } from "../../src/domain/reportPeriods";

test("Today is compared with yesterday", () => {
  expect(getRecentPeriod("2027-01-01", 1)).toEqual({
    startDate: "2027-01-01",
    endDate: "2027-01-01",
    label: "Fri, Jan 1",
    previous: { startDate: "2026-12-31", endDate: "2026-12-31", label: "Thu, Dec 31" },
  });
});

test("7 days include today, and are compared with the 7 days before them", () => {
  expect(getRecentPeriod("2027-03-16", 7)).toEqual({
    startDate: "2027-03-10",
    endDate: "2027-03-16",
    label: "Mar 10 – Mar 16",
    previous: { startDate: "2027-03-03", endDate: "2027-03-09", label: "Mar 3 – Mar 9" },
  });
});

test("a calendar month is compared with the whole month before it", () => {
  expect(getMonthPeriod("2028-03-31", -1)).toEqual({
    startDate: "2028-02-01",
    endDate: "2028-02-29",
    label: "February 2028",
    previous: { startDate: "2028-01-01", endDate: "2028-01-31", label: "January 2028" },
  });
});
