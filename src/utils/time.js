import dayjs from "dayjs";
import { HOUR_MS, MINUTE_MS, SECOND_MS } from "../constants/durations";

const formatBase60 = (count) => `${Math.floor(count / 60)}:${String(count % 60).padStart(2, "0")}`;

/** Returns "m:ss" below one hour, and "h:mm hr" from then on. */
export const formatWaitTime = (waitMs) =>
  waitMs < HOUR_MS
    ? formatBase60(Math.floor(waitMs / SECOND_MS))
    : `${formatBase60(Math.floor(waitMs / MINUTE_MS))} hr`;

export const formatClockTime = (time) => dayjs(time).format("h:mm A");

/** Adds the date when `time` is not on the same day as `now`. */
export const formatRecentTime = (time, now) =>
  dayjs(time).isSame(now, "day") ? formatClockTime(time) : dayjs(time).format("h:mm A, MMM D");

const dateFormatters = new Map();

/** Returns the "YYYY-MM-DD" date of `time` (epoch milliseconds or ISO 8601) in `timeZone`. */
export const getOfficeDate = (time, timeZone) => {
  // Constructing a formatter costs far more than using one, and lists call this once a row.
  if (!dateFormatters.has(timeZone)) {
    const options = { timeZone, year: "numeric", month: "2-digit", day: "2-digit" };
    dateFormatters.set(timeZone, new Intl.DateTimeFormat("en-US", options));
  }
  const [month, day, year] = dateFormatters.get(timeZone).format(new Date(time)).split("/");
  return `${year}-${month}-${day}`;
};

// Every time zone is a multiple of 15 minutes from UTC, and at most 14 hours ahead of it.
const TIME_ZONE_STEP_MS = 15 * MINUTE_MS;
const MAX_TIME_ZONE_OFFSET_MS = 14 * HOUR_MS;

/** Returns the ISO 8601 time at which the "YYYY-MM-DD" `date` begins in `timeZone`. */
export const getOfficeDayStart = (date, timeZone) => {
  let time = Date.parse(date) - MAX_TIME_ZONE_OFFSET_MS;
  while (getOfficeDate(time, timeZone) < date) time += TIME_ZONE_STEP_MS;
  return new Date(time).toISOString();
};

/** Returns, for example, "Mon, Jan 11". */
export const formatOfficeDay = (time, timeZone) => dayjs(getOfficeDate(time, timeZone)).format("ddd, MMM D");
