import { MINUTE_MS } from "../constants/durations";

// The function at index `n` of a list converts a record of format version `n + 1` to the next version.
// A released migration is never edited, so it holds its own copy of the values that it needs.

const VERSION_1_LATE_AFTER_MINUTES = 10;

// Version 1 stores no key for a built-in signal, and its labels could not be changed.
const VERSION_1_BUILT_IN_FIELDS = {
  "Ready for check": { builtInKey: "ready_for_check", icon: "search" },
  "Patient seated": { builtInKey: "patient_seated", icon: "person" },
  "Step out first": { builtInKey: "step_out_first", icon: "exit" },
  Urgent: { builtInKey: "urgent", icon: "alert-circle" },
};
const VERSION_1_CUSTOM_FIELDS = { builtInKey: null, icon: "notifications" };

const migrateSignalToVersion2 = (signal) => ({
  ...signal,
  ...(signal.builtIn ? VERSION_1_BUILT_IN_FIELDS[signal.label] : VERSION_1_CUSTOM_FIELDS),
  lateAfterMinutes: VERSION_1_LATE_AFTER_MINUTES,
  alertDelayMinutes: 0,
});

const migrateRequestToVersion2 = (request) => ({
  ...request,
  sentAt: request.createdAt,
  lateAt: new Date(Date.parse(request.createdAt) + VERSION_1_LATE_AFTER_MINUTES * MINUTE_MS).toISOString(),
  // `deliveredAt` does not identify the member whose device confirmed.
  receipts: [],
  fallbackReason: null,
  reassignedById: null,
  reassignedAt: null,
  reassignReason: null,
});

const migrateCacheToVersion2 = ({ queue, directory, ...otherFields }) => ({
  ...otherFields,
  queue: { ...queue, requests: queue.requests.map(migrateRequestToVersion2) },
  directory: {
    ...directory,
    members: directory.members.map((member) => ({
      ...member,
      isConnected: member.isSignedIn,
      busyUntil: null,
    })),
    rooms: directory.rooms.map((room) => ({ ...room, allowsAnswers: false })),
    signals: directory.signals.map(migrateSignalToVersion2),
  },
});

const addEmptyPayload = (item) => (item.kind === "transition" ? { ...item, payload: {} } : item);

const migrateOutboxToVersion2 = ({ entries, results }) => ({
  entries: entries.map(addEmptyPayload),
  results: results.map(addEmptyPayload),
  rejectedSends: [],
});

export const CACHE_MIGRATIONS = [migrateCacheToVersion2];
export const OUTBOX_MIGRATIONS = [migrateOutboxToVersion2];
