import { MINUTE_MS } from "../constants/durations";

const WARNING_WAIT_MS = 5 * MINUTE_MS;
const CRITICAL_WAIT_MS = 10 * MINUTE_MS;

/** The wait ends when the request does. `now` is the server's time in epoch milliseconds. */
export const getWaitMs = ({ createdAt, doneAt, cancelledAt }, now) => {
  const endedAt = doneAt ?? cancelledAt;
  return Math.max(0, (endedAt ? Date.parse(endedAt) : now) - Date.parse(createdAt));
};

/** @returns {"normal" | "warning" | "critical"} */
export const getWaitSeverity = (status, waitMs) => {
  if (status !== "waiting" || waitMs < WARNING_WAIT_MS) return "normal";
  return waitMs < CRITICAL_WAIT_MS ? "warning" : "critical";
};
