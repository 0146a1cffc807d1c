import { formatDate, formatHour } from "../utils/time";

/**
 * @typedef {object} ChartColumn
 * @property {string} label For example, "Monday".
 * @property {string} axisLabel For example, "Mon".
 * @property {number | null} value Null when the column has no request to measure.
 */

const MAX_INTERVAL_COUNT = 4;
const COUNT_STEPS = [1, 10, 100, 1000, 10000, 100000].flatMap((power) => [power, 2 * power, 5 * power]);
// In seconds, from 1 second to 1 day.
const DURATION_STEPS = [1, 2, 5, 10, 15, 30, 60, 120, 300, 600, 900, 1800, 3600, 7200, 14400, 86400];

const createRange = (first, last) => Array.from({ length: last - first + 1 }, (_, index) => first + index);

/** @returns {ChartColumn[]} Every hour from the first to the last one in `byHour`, which must not be empty. */
export const getHourColumns = (byHour, { field }) =>
  createRange(byHour[0].hour, byHour.at(-1).hour).map((hour) => ({
    label: formatHour(hour),
    axisLabel: formatHour(hour),
    value: byHour.find((row) => row.hour === hour)?.[field] ?? null,
  }));

/** @returns {ChartColumn[]} Monday to Sunday. */
export const getWeekdayColumns = (byWeekday, { field }) =>
  createRange(1, 7).map((weekday) => {
    // 1 January 2024 was a Monday.
    const date = `2024-01-0${weekday}`;
    return {
      label: formatDate(date, "weekday"),
      axisLabel: formatDate(date, "shortWeekday"),
      value: byWeekday.find((row) => row.weekday === weekday)?.[field] ?? null,
    };
  });

/** All the ticks of an axis use the unit of its `step`. */
const formatDurationTick = (seconds, step) => {
  if (step < 60) return `${seconds} s`;
  return step < 3600 ? `${seconds / 60} min` : `${seconds / 3600} hr`;
};

/** Returns evenly spaced `{ value, label }` ticks, from 0 to a round value that is at least `maxValue`. */
export const getAxisTicks = (maxValue, figure) => {
  const steps = figure.isDuration ? DURATION_STEPS : COUNT_STEPS;
  const step = steps.find((candidate) => maxValue <= candidate * MAX_INTERVAL_COUNT) ?? steps.at(-1);
  const intervalCount = Math.max(1, Math.ceil(maxValue / step));
  return createRange(0, intervalCount).map((index) => {
    const value = index * step;
    return { value, label: figure.isDuration ? formatDurationTick(value, step) : figure.formatValue(value) };
  });
};
