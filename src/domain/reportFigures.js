import { formatDuration } from "../utils/time";

/** Rounds up to the precision of `formatDuration`, so that "within" stays true of the displayed value. */
const formatUpperBound = (seconds) =>
  formatDuration(seconds < 3600 ? Math.ceil(seconds) : Math.ceil(seconds / 60) * 60);

const formatInteger = (count) => count.toLocaleString();

/**
 * The figures of a wait-time report. `field` is a field of the report and of each row of its breakdowns.
 * `peakLabel` introduces the hour or weekday with the highest value.
 */
export const REPORT_FIGURES = [
  {
    field: "medianSeconds",
    label: "Typical wait",
    peakLabel: "Slowest",
    isDuration: true,
    formatValue: formatDuration,
  },
  {
    field: "p90Seconds",
    label: "9 in 10 within",
    peakLabel: "Slowest",
    isDuration: true,
    formatValue: formatUpperBound,
  },
  {
    field: "medianDoneSeconds",
    label: "Typical until Done",
    peakLabel: "Slowest",
    isDuration: true,
    formatValue: formatDuration,
  },
  { field: "count", label: "Signals", peakLabel: "Busiest", isDuration: false, formatValue: formatInteger },
  { field: "lateCount", label: "Late", peakLabel: "Worst", isDuration: false, formatValue: formatInteger },
  {
    field: "unansweredCount",
    label: "Never answered",
    peakLabel: "Worst",
    isDuration: false,
    formatValue: formatInteger,
  },
];

/** `value` is null for a duration that no request has. */
export const formatFigure = (figure, value) => (value === null ? "–" : figure.formatValue(value));

/**
 * Counts have no trend, because a period that is not over has fewer requests than a complete one.
 * @returns {"faster" | "slower" | null}
 */
export const getTrend = (figure, value, previousValue) => {
  if (!figure.isDuration || value === null || previousValue === null) return null;
  if (figure.formatValue(value) === figure.formatValue(previousValue)) return null;
  return value < previousValue ? "faster" : "slower";
};
