import { MINUTE_MS } from "../../constants/durations";
import { getWarningTime } from "../../domain/lateness";
import { createReminderNotification } from "./notifications";

const REMINDER_INTERVAL_MS = 5 * MINUTE_MS;

/** A request that was already past its warning time when it alerted the member waits one interval. */
const getFirstReminderTime = (request, { alertedAt }) => {
  const warningTime = getWarningTime(request);
  return warningTime > alertedAt ? warningTime : alertedAt + REMINDER_INTERVAL_MS;
};

/**
 * Plans the combined reminder. It sounds when the first request reaches its warning time or when Busy ends,
 * and then `REMINDER_INTERVAL_MS` after the previous reminder, so missed reminders do not accumulate.
 * @param requestRecords The next history's `requests`.
 */
export const planReminder = (context, requestRecords) => {
  const { state, history, now, isQueueCurrent, isBusy, waitingRequests } = context;
  if (isBusy || waitingRequests.length === 0) {
    return { notifications: [], history: { remindedAt: 0, wasBusy: isBusy }, dueTimes: [] };
  }

  const getRecord = ({ clientId }) => requestRecords[clientId];
  const firstAlertTime = Math.min(...waitingRequests.map((request) => getRecord(request).alertedAt));
  const firstReminderTime = Math.min(
    ...waitingRequests.map((request) => getFirstReminderTime(request, getRecord(request))),
  );
  // A reminder from before `firstAlertTime` was about requests that no longer wait.
  const isCurrent = (reminderTime) => reminderTime >= firstAlertTime;
  const getDueTime = (reminderTime) =>
    isCurrent(reminderTime) ? reminderTime + REMINDER_INTERVAL_MS : firstReminderTime;

  const isAudible = isQueueCurrent && (history.wasBusy || now >= getDueTime(history.remindedAt));
  const remindedAt = isAudible ? now : history.remindedAt;
  return {
    notifications: isCurrent(remindedAt)
      ? [{ ...createReminderNotification(waitingRequests, state, remindedAt), isAudible }]
      : [],
    history: { remindedAt, wasBusy: history.wasBusy && !isAudible },
    dueTimes: [getDueTime(remindedAt)],
    alertedClientIds: isAudible ? waitingRequests.map(({ clientId }) => clientId) : [],
  };
};
