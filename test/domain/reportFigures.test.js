import { getAxisTicks, getHourColumns, getWeekdayColumns } from "../../src/domain/reportCharts";
import { REPORT_FIGURES, formatFigure, getTrend } from "../../src/domain/reportFigures";

const getFigure = (field) => REPORT_FIGURES.find((figure) => figure.field === field);

test.each([
  ["medianSeconds", 127.2, "2 min 7 s"],
  ["medianSeconds", null, "–"],
  ["p90Seconds", 127.2, "2 min 8 s"],
  ["p90Seconds", 3601, "1 hr 1 min"],
  ["lateCount", 0, "0"],
])("%s of %s reads %s", (field, value, expectedText) => {
  expect(formatFigure(getFigure(field), value)).toBe(expectedText);
});

test.each([
  ["medianSeconds", 60, 90, "faster"],
  ["medianSeconds", 90, 60, "slower"],
  ["medianSeconds", 60.2, 60.1, null],
  ["medianSeconds", 60, null, null],
  ["count", 3, 60, null],
])("%s of %s after %s has the trend %s", (field, value, previousValue, expectedTrend) => {
  expect(getTrend(getFigure(field), value, previousValue)).toBe(expectedTrend);
});

test.each([
  ["medianSeconds", 70, ["0 s", "30 s", "60 s", "90 s"]],
  ["medianSeconds", 220, ["0 min", "1 min", "2 min", "3 min", "4 min"]],
  ["medianSeconds", 10800, ["0 hr", "1 hr", "2 hr", "3 hr"]],
  ["count", 1, ["0", "1"]],
  ["count", 45, ["0", "20", "40", "60"]],
])("the axis for %s up to %d reads %j", (field, maxValue, expectedLabels) => {
  expect(getAxisTicks(maxValue, getFigure(field)).map(({ label }) => label)).toEqual(expectedLabels);
});

test("an hour without requests keeps its column", () => {
  const byHour = [
    { hour: 11, count: 4 },
    { hour: 13, count: 2 },
  ];

  expect(getHourColumns(byHour, getFigure("count")).map(({ label, value }) => [label, value])).toEqual([
    ["11 AM", 4],
    ["12 PM", null],
    ["1 PM", 2],
  ]);
});

test("weekday 7 is Sunday", () => {
  const columns = getWeekdayColumns([{ weekday: 7, count: 3 }], getFigure("count"));

  expect(columns.at(-1)).toEqual({ label: "Sunday", axisLabel: "Sun", value: 3 });
});
