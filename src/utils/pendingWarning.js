import { formatCount } from "./text";

/** For the question before a session ends, which erases its outbox. */
export const appendPendingWarning = (message, pendingCount) =>
  pendingCount === 0
    ? message
    : `${message} ${formatCount(pendingCount, "action is", "actions are")} still Pending and will be lost.`;
