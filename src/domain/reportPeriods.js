import dayjs from "dayjs";
import { formatDate } from "../utils/time";

/**
 * @typedef {object} DateRange
 * @property {string} startDate The first office day, as "YYYY-MM-DD".
 * @property {string} endDate The last office day, which is included.
 * @property {string} label For example, "Jan 2 – Jan 8".
 */

/** @typedef {DateRange & { previous: DateRange }} ReportPeriod */

const DATE_FORMAT = "YYYY-MM-DD";

const subtractDays = (date, dayCount) => dayjs(date).subtract(dayCount, "day").format(DATE_FORMAT);

const createDayRange = (endDate, dayCount) => {
  const startDate = subtractDays(endDate, dayCount - 1);
  const label =
    dayCount === 1
      ? formatDate(endDate, "shortDay")
      : `${formatDate(startDate, "monthDay")} – ${formatDate(endDate, "monthDay")}`;
  return { startDate, endDate, label };
};

const createMonthRange = (today, monthOffset) => {
  const month = dayjs(today).startOf("month").add(monthOffset, "month");
  const startDate = month.format(DATE_FORMAT);
  const endDate = month.endOf("month").format(DATE_FORMAT);
  return { startDate, endDate, label: formatDate(startDate, "monthYear") };
};

/** @returns {ReportPeriod} The last `dayCount` days, `today` included. */
export const getRecentPeriod = (today, dayCount) => ({
  ...createDayRange(today, dayCount),
  previous: createDayRange(subtractDays(today, dayCount), dayCount),
});

/** @returns {ReportPeriod} A calendar month. `monthOffset` is 0 for the month of `today`, and -1 for the one before. */
export const getMonthPeriod = (today, monthOffset) => ({
  ...createMonthRange(today, monthOffset),
  previous: createMonthRange(today, monthOffset - 1),
});
