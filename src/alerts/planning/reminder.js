import { MINUTE_MS } from "../../constants/durations";
import { createReminderNotification } from "./notifications";

const REMINDER_INTERVAL_MS = 5 * MINUTE_MS;

/** The combined reminder. Its interval starts at the last one, so missed reminders never add up. */
export const planReminder = ({ state, history, now, isQueueCurrent, waitingRequests }, requestRecords) => {
  if (!state.member.available || waitingRequests.length === 0) {
    return { notifications: [], remindedAt: 0, dueTimes: [] };
  }

  const getAlertTime = ({ clientId }) => requestRecords[clientId].alertedAt;
  const firstAlertTime = Math.min(...waitingRequests.map(getAlertTime));
  const getDueTime = (lastReminderTime) => Math.max(lastReminderTime, firstAlertTime) + REMINDER_INTERVAL_MS;

  const isAudible = isQueueCurrent && now >= getDueTime(history.remindedAt);
  const remindedAt = isAudible ? now : history.remindedAt;
  const isVisible = remindedAt > firstAlertTime;
  return {
    notifications: isVisible
      ? [{ ...createReminderNotification(waitingRequests, state, remindedAt), isAudible }]
      : [],
    remindedAt,
    dueTimes: [getDueTime(remindedAt)],
  };
};
