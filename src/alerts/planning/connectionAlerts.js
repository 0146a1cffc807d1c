import { MINUTE_MS, SECOND_MS } from "../../constants/durations";
import { isOffDuty } from "../../domain/members";
import { omitPrefsEntries } from "../../domain/pendingActions";
import { isRecipient } from "../../domain/requestRules";
import {
  OFFLINE_NOTIFICATION,
  SIGNED_OUT_NOTIFICATION,
  createPendingNotification,
  createSignedOutPendingNotification,
} from "./notifications";

const PENDING_TIMEOUT_MS = 30 * SECOND_MS;
const OUTAGE_TIMEOUT_MS = 2 * MINUTE_MS;
// A running app detects a lost connection within this time. After a restart or a computer's sleep,
// `lastSyncedAt` is older, although the app has not been trying to connect.
const MAX_OUTAGE_DETECTION_MS = MINUTE_MS;
const RECENT_ACTIVITY_MS = 30 * MINUTE_MS;

const getPendingTimeoutTime = ({ queuedAt }) => queuedAt + PENDING_TIMEOUT_MS;

/** Tells the member that an action has not reached the server. It sounds once for each action. */
export const planPendingAlert = ({ state, history, now, pendingEntries }) => {
  const entries = pendingEntries.filter((entry) => now >= getPendingTimeoutTime(entry));
  const isAudible = entries.some(({ clientId }) => !history.pendingIds.includes(clientId));
  return {
    notifications: entries.length > 0 ? [{ ...createPendingNotification(entries, state), isAudible }] : [],
    history: { pendingIds: entries.map(({ clientId }) => clientId) },
    dueTimes: pendingEntries.map(getPendingTimeoutTime),
  };
};

/** Returns the ISO times at which `memberId` sent, received or answered `request`. */
const listActivityTimes = (request, memberId) => {
  const times = [];
  if (request.senderId === memberId) times.push(request.sentAt);
  if (isRecipient(request, memberId)) times.push(request.createdAt, request.releasedAt, request.reassignedAt);
  if (request.assigneeId === memberId) times.push(request.acknowledgedAt, request.doneAt);
  return times.filter(Boolean);
};

/** A member without recent activity is probably not at the clinic, so "Not receiving signals" is silent. */
const hasRecentActivity = ({ requests, member }, now) =>
  requests
    .flatMap((request) => listActivityTimes(request, member.id))
    .some((time) => now - Date.parse(time) <= RECENT_ACTIVITY_MS);

/** Tells an on-duty member once that the device has been offline for `OUTAGE_TIMEOUT_MS`. */
export const planOutageAlert = ({ state, history, now, isQueueCurrent }) => {
  if (isQueueCurrent) return { notifications: [], history: { outage: null }, dueTimes: [] };

  const outage = history.outage ?? {
    startedAt: Math.max(state.lastSyncedAt, now - MAX_OUTAGE_DETECTION_MS),
    isReported: false,
  };
  const dueTime = outage.startedAt + OUTAGE_TIMEOUT_MS;
  if (now < dueTime || isOffDuty(state.member, now)) {
    return { notifications: [], history: { outage }, dueTimes: [dueTime] };
  }

  const isAudible = !outage.isReported && hasRecentActivity(state, now);
  return {
    notifications: [{ ...OFFLINE_NOTIFICATION, isAudible }],
    history: { outage: { ...outage, isReported: true } },
    dueTimes: [],
  };
};

/**
 * Returns the notifications to post, in order, after the server has ended the session whose last state is
 * `state`. At most the last one sounds.
 */
export const planSignOutAlerts = ({ state, signOutReason, now }) => {
  if (!state.isLoaded || signOutReason === "member_deactivated") return [];

  // Only an expired session keeps its outbox for the member's next sign-in.
  const keptEntries = signOutReason === "session_expired" ? omitPrefsEntries(state.outboxEntries) : [];
  const notifications = [];
  if (!isOffDuty(state.member, now)) {
    const isAudible = keptEntries.length === 0 && hasRecentActivity(state, now);
    notifications.push({ ...SIGNED_OUT_NOTIFICATION, isAudible });
  }
  if (keptEntries.length > 0) notifications.push(createSignedOutPendingNotification(keptEntries, state));
  return notifications;
};
