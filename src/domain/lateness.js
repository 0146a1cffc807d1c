import { MINUTE_MS } from "../constants/durations";
import { DEFAULT_LATE_AFTER_MINUTES } from "../constants/signals";

/** The wait ends when the request does. `now` is the server's time in epoch milliseconds. */
export const getWaitMs = ({ createdAt, doneAt, cancelledAt }, now) => {
  const endedAt = doneAt ?? cancelledAt;
  return Math.max(0, (endedAt ? Date.parse(endedAt) : now) - Date.parse(createdAt));
};

/** Returns `lateAt` in epoch milliseconds. A request without one, such as a preview, gets the default. */
const getLateTime = ({ createdAt, lateAt }) =>
  lateAt ? Date.parse(lateAt) : Date.parse(createdAt) + DEFAULT_LATE_AFTER_MINUTES * MINUTE_MS;

/** Returns the time, in epoch milliseconds, halfway between `createdAt` and `lateAt`. */
export const getWarningTime = (request) => (Date.parse(request.createdAt) + getLateTime(request)) / 2;

/** @returns {"normal" | "warning" | "critical"} Only a Waiting request can be late. */
export const getLateness = (request, now) => {
  if (request.status !== "waiting" || now < getWarningTime(request)) return "normal";
  return now < getLateTime(request) ? "warning" : "critical";
};
