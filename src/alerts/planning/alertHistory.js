import { z } from "zod";

/** What one device has already shown. Times are the server's, in epoch milliseconds. */
export const alertHistorySchema = z.object({
  // The Waiting requests that were alerted, by `clientId`.
  requests: z.record(
    z.string(),
    z.object({
      releasedAt: z.string().nullable(),
      isCandidate: z.boolean(),
      alertedAt: z.number(),
      soundedAt: z.number(),
      repeatCount: z.number(),
    }),
  ),
  remindedAt: z.number(),
  unansweredIds: z.array(z.string()),
  pendingIds: z.array(z.string()),
  rejectedIds: z.array(z.string()),
  // The content of each posted notification, by id. Null when the device may no longer show it.
  contents: z.record(z.string(), z.string().nullable()),
});

export const EMPTY_ALERT_HISTORY = {
  requests: {},
  remindedAt: 0,
  unansweredIds: [],
  pendingIds: [],
  rejectedIds: [],
  contents: {},
};

const mapValues = (object, mapValue) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, mapValue(value)]));

/** The next plan then posts every current notification again, without sound. */
export const invalidateContents = (history) => ({
  ...history,
  contents: mapValues(history.contents, () => null),
});

/** A time recorded while the clock was ahead would delay reminders by the clock error. */
export const clampTimes = (history, now) => ({
  ...history,
  remindedAt: Math.min(history.remindedAt, now),
  requests: mapValues(history.requests, (record) => ({
    ...record,
    alertedAt: Math.min(record.alertedAt, now),
    soundedAt: Math.min(record.soundedAt, now),
  })),
});
