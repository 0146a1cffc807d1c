import { SECOND_MS } from "../constants/durations";
import { formatWaitTime } from "../utils/time";

/** `seconds` is null when no request was answered. */
export const formatWaitSeconds = (seconds) =>
  seconds === null ? "–" : formatWaitTime(Math.round(seconds) * SECOND_MS);

export const getClockHour = (hour) => hour % 12 || 12;

export const formatHour = (hour) => `${getClockHour(hour)} ${hour < 12 ? "AM" : "PM"}`;

/** Adds a row without a time for each hour that is missing between the first and the last of `rows`. */
export const fillMissingHours = (rows) => {
  const firstHour = rows[0].hour;
  const hours = Array.from({ length: rows.at(-1).hour - firstHour + 1 }, (_, index) => firstHour + index);
  return hours.map((hour) => rows.find((row) => row.hour === hour) ?? { hour, medianSeconds: null });
};
