import { formatCount } from "../utils/text";

/** A preference takes effect on its device at once, so its outbox entry is not reported as Pending. */
export const omitPrefsEntries = (outboxEntries) => outboxEntries.filter(({ kind }) => kind !== "prefs");

export const countPendingActions = ({ outboxEntries, isOutboxPending }) =>
  isOutboxPending ? omitPrefsEntries(outboxEntries).length : 0;

export const formatPendingCount = (pendingCount) =>
  `${formatCount(pendingCount, "action is", "actions are")} still Pending`;

/** For the confirmation before a session ends, which erases `outboxEntries`. */
export const appendPendingWarning = (message, outboxEntries) => {
  const pendingCount = omitPrefsEntries(outboxEntries).length;
  return pendingCount === 0 ? message : `${message} ${formatPendingCount(pendingCount)} and will be lost.`;
};
