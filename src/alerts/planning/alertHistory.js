import { z } from "zod";

const clientIdsSchema = z.array(z.string()).default([]);

const requestRecordSchema = z.object({
  // A change of one of these three fields starts a new alert.
  releasedAt: z.string().nullable(),
  reassignedAt: z.string().nullable().default(null),
  isCandidate: z.boolean(),
  alertedAt: z.number(),
  soundedAt: z.number(),
  repeatCount: z.number(),
  // The input of `getDeliveryKind`.
  alertRestrictions: z.array(z.string()).nullable().default(null),
});

/**
 * What one device has already posted. Times are the server's, in epoch milliseconds. A field that a stored
 * record lacks gets its default.
 */
export const alertHistorySchema = z.object({
  // The requests that wait for the member, by `clientId`.
  requests: z.record(z.string(), requestRecordSchema).default({}),
  remindedAt: z.number().default(0),
  wasBusy: z.boolean().default(false),
  unfinishedIds: clientIdsSchema,
  unansweredIds: clientIdsSchema,
  pendingIds: clientIdsSchema,
  // How the sender was told that a request is unattended, by `getRoutingKey`.
  unattendedReports: z.record(z.string(), z.enum(["toast", "notification"])).default({}),
  outage: z.object({ startedAt: z.number(), isReported: z.boolean() }).nullable().default(null),
  // The content of each posted notification, by id. Null when the device may no longer display it.
  contents: z.record(z.string(), z.string().nullable()).default({}),
});

export const EMPTY_ALERT_HISTORY = alertHistorySchema.parse({});

const mapValues = (object, mapValue) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, mapValue(value, key)]));

/** The next plan then posts every current notification again, without sound. */
export const invalidateContents = (history) => ({
  ...history,
  contents: mapValues(history.contents, () => null),
});

/** Records the `alertRestrictions` under which the alert for the requests `clientIds` was posted. */
export const recordAlert = (history, clientIds, alertRestrictions) => ({
  ...history,
  requests: mapValues(history.requests, (record, clientId) =>
    clientIds.includes(clientId) ? { ...record, alertRestrictions } : record,
  ),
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
