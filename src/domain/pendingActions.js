import { formatCount } from "../utils/text";

/** A preference takes effect on its device at once, so its outbox entry is not reported as Pending. */
export const omitPrefsEntries = (outboxEntries) => outboxEntries.filter(({ kind }) => kind !== "prefs");

export const formatPendingCount = (pendingCount) =>
  `${formatCount(pendingCount, "action is", "actions are")} still Pending`;

/** For the question before a session ends, which erases its outbox. */
export const appendPendingWarning = (message, pendingCount) =>
  pendingCount === 0 ? message : `${message} ${formatPendingCount(pendingCount)} and will be lost.`;
