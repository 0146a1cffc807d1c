import dayjs from "dayjs";
import { HOUR_MS, MINUTE_MS, SECOND_MS } from "../constants/durations";

const formatBase60 = (count) => `${Math.floor(count / 60)}:${String(count % 60).padStart(2, "0")}`;

/** Returns "m:ss" below one hour, and "h:mm hr" from then on. */
export const formatWaitTime = (waitMs) =>
  waitMs < HOUR_MS
    ? formatBase60(Math.floor(waitMs / SECOND_MS))
    : `${formatBase60(Math.floor(waitMs / MINUTE_MS))} hr`;

/** Returns, for example, "45 s", "2 min 7 s" or "1 hr 5 min", which cannot be mistaken for a time of day. */
export const formatDuration = (durationSeconds) => {
  const seconds = Math.round(durationSeconds);
  const minutes = Math.floor(seconds / 60);
  const hours = Math.floor(minutes / 60);
  if (minutes === 0) return `${seconds} s`;
  if (hours === 0) return seconds % 60 === 0 ? `${minutes} min` : `${minutes} min ${seconds % 60} s`;
  return minutes % 60 === 0 ? `${hours} hr` : `${hours} hr ${minutes % 60} min`;
};

// A "YYYY-MM-DD" date is parsed as midnight in UTC, so the formats for such dates use UTC too.
const FORMAT_OPTIONS = {
  clockTime: { hour: "numeric", minute: "2-digit" },
  localMonthDay: { month: "short", day: "numeric" },
  hour: { timeZone: "UTC", hour: "numeric" },
  hourMinute: { timeZone: "UTC", hour: "numeric", minute: "2-digit" },
  monthDay: { timeZone: "UTC", month: "short", day: "numeric" },
  shortDay: { timeZone: "UTC", weekday: "short", month: "short", day: "numeric" },
  longDay: { timeZone: "UTC", weekday: "long", month: "long", day: "numeric" },
  shortWeekday: { timeZone: "UTC", weekday: "short" },
  weekday: { timeZone: "UTC", weekday: "long" },
  monthYear: { timeZone: "UTC", month: "long", year: "numeric" },
};

let timeSettings = { locale: "en-US", uses24HourClock: null };
const displayFormatters = new Map();

/**
 * Sets how every time and date is displayed from now on. Without a `locale` the JavaScript engine's own
 * applies, and when `uses24HourClock` is null the locale decides between 12 and 24 hours.
 * @param {{ locale?: string, uses24HourClock: boolean | null }} settings
 */
export const setTimeSettings = (settings) => {
  timeSettings = settings;
  displayFormatters.clear();
};

const getDisplayFormatter = (formatName) => {
  if (!displayFormatters.has(formatName)) {
    const { locale, uses24HourClock } = timeSettings;
    const options = { ...FORMAT_OPTIONS[formatName], calendar: "gregory" };
    if (uses24HourClock !== null) options.hourCycle = uses24HourClock ? "h23" : "h12";
    displayFormatters.set(formatName, new Intl.DateTimeFormat(locale, options));
  }
  return displayFormatters.get(formatName);
};

// Some ICU versions put U+202F before "AM", and others a space.
const formatForDisplay = (time, formatName) =>
  getDisplayFormatter(formatName)
    .format(new Date(time))
    .replace(/\u202f/g, " ");

const is24HourClock = () => getDisplayFormatter("clockTime").resolvedOptions().hourCycle === "h23";

/** Returns, for example, "2:19 PM" or "14:19". */
export const formatClockTime = (time) => formatForDisplay(time, "clockTime");

/** Returns "2:19" or "14:19", as a watch face shows the time. */
export const formatShortClockTime = (time) => dayjs(time).format(is24HourClock() ? "HH:mm" : "h:mm");

/** Returns, for example, "2 PM" or "14:00" for the `hour` 14. */
export const formatHour = (hour) => formatForDisplay(hour * HOUR_MS, is24HourClock() ? "hourMinute" : "hour");

/** Adds the date when `time` is not on the same day as `now`. */
export const formatRecentTime = (time, now) =>
  dayjs(time).isSame(now, "day")
    ? formatClockTime(time)
    : `${formatClockTime(time)}, ${formatForDisplay(time, "localMonthDay")}`;

/**
 * Formats a "YYYY-MM-DD" date.
 * @param {"monthDay" | "shortDay" | "longDay" | "shortWeekday" | "weekday" | "monthYear"} formatName
 */
export const formatDate = (date, formatName) => formatForDisplay(Date.parse(date), formatName);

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
export const formatOfficeDay = (time, timeZone) => formatDate(getOfficeDate(time, timeZone), "shortDay");
