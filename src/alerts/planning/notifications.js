import { MINUTE_MS } from "../../constants/durations";
import { MAX_URGENCY } from "../../constants/signals";
import { getWaitMs } from "../../domain/lateness";
import { getRejectionLabels } from "../../domain/rejectionLabels";
import { REQUEST_ACTIONS } from "../../domain/requestActions";
import { formatRequestTitle, getRequestLabels } from "../../domain/requestLabels";
import { formatLastHandover } from "../../domain/requestProgress";
import { formatUnattendedTitle } from "../../domain/unattendedLabels";
import { getButtonActions } from "./buttons";

// A notification is readable on a locked screen, so none may contain a request's note.

/**
 * @typedef {object} AlertNotification
 * @property {string} id Posting the same id again replaces the notification.
 * @property {string} title
 * @property {string} body
 * @property {import("./buttons").ButtonAction[]} actions Its buttons.
 * @property {string | null} requestClientId The request that a tap shows and that the buttons answer.
 * @property {"Received" | "Sent"} tabName The tab that a tap shows when `requestClientId` is null.
 * @property {string | null} color The signal's colour.
 * @property {boolean} isAudible Whether posting it plays the tone and vibrates.
 * @property {boolean} isUrgent Whether it has the tone, the vibration and the channel of urgency 4.
 * @property {boolean} [isInQueue] Whether a row of the queue shows the same information.
 * @property {boolean} [isRejection] Whether it reports a rejected action.
 * @property {string} [alertKey] Identifies what the sound announces. A retried post has the same key.
 */

const MAX_LISTED_REJECTION_COUNT = 5;

const createNotification = (fields) => ({
  actions: [],
  requestClientId: null,
  tabName: "Received",
  color: null,
  isAudible: true,
  isUrgent: false,
  ...fields,
});

const appendOtherCount = (text, otherCount) => (otherCount > 0 ? `${text}, and ${otherCount} more` : text);

const formatRequestBody = (request, labels, { directory, member }) => {
  const senderText = `From ${labels.senderName}`;
  if (request.isUnconfirmed) return `${senderText} · Pending`;
  if (request.status === "acknowledged") return `${senderText} · ${REQUEST_ACTIONS.ack.confirmation}`;
  const handoverText = formatLastHandover(request, directory, member.id);
  return [handoverText, senderText, labels.targetText].filter(Boolean).join(" · ");
};

/** @param context The planning context that `planAlerts` creates. */
export const createRequestNotification = (request, context) => {
  const { directory, member } = context.state;
  const labels = getRequestLabels(request, directory, member.id);
  return createNotification({
    id: `request.${request.clientId}`,
    title: formatRequestTitle(request, directory),
    body: formatRequestBody(request, labels, context.state),
    actions: getButtonActions(request, context),
    requestClientId: request.clientId,
    color: labels.signalColor,
    isUrgent: request.urgency === MAX_URGENCY && request.status === "waiting",
    isInQueue: true,
  });
};

/** Has the id of the request's notification, which it replaces. */
export const createUnfinishedNotification = (request, context) => {
  const { directory, member } = context.state;
  const { roomName, signalLabel } = getRequestLabels(request, directory, member.id);
  return {
    ...createRequestNotification(request, context),
    title: `Still in ${roomName}?`,
    body: `${signalLabel} is still open. Tap Done if you’ve finished.`,
    isInQueue: false,
  };
};

export const createOverflowNotification = (requests) =>
  createNotification({
    id: "overflow",
    title: `${requests.length} more waiting`,
    body: "Open Roomcue to see the whole queue",
    isUrgent: requests.some(({ urgency }) => urgency === MAX_URGENCY),
  });

/** `requests` are in queue order. */
export const createReminderNotification = (requests, { directory }, time) => {
  const longestWaitMs = Math.max(...requests.map((request) => getWaitMs(request, time)));
  const minuteCount = Math.round(longestWaitMs / MINUTE_MS);
  return createNotification({
    id: "reminder",
    title: `${requests.length} waiting${minuteCount > 0 ? `, longest ${minuteCount} min` : ""}`,
    body: `Next: ${formatRequestTitle(requests[0], directory)}`,
  });
};

/** Names the first of `requests`, which the member sent. */
const createSenderNotification = (id, title, requests, directory) =>
  createNotification({
    id,
    title,
    body: appendOtherCount(formatRequestTitle(requests[0], directory), requests.length - 1),
    requestClientId: requests[0].clientId,
  });

export const createUnansweredNotification = (requests, { directory }) =>
  createSenderNotification("unanswered", "Nobody has answered yet", requests, directory);

export const createUnattendedNotification = (requests, { directory }, now) =>
  createSenderNotification(
    "unattended",
    formatUnattendedTitle(requests[0], directory, now),
    requests,
    directory,
  );

const formatPendingEntries = (entries, directory) => {
  if (entries.length > 1) return `${entries.length} actions`;
  const [{ kind, request }] = entries;
  if (kind === "member") return "your status";
  const requestTitle = formatRequestTitle(request, directory);
  return kind === "send" ? requestTitle : `your update to ${requestTitle}`;
};

/** @param {{ kind: string }[]} actions Entries or results of the outbox. */
const getActionTabName = (actions) => (actions.some(({ kind }) => kind === "send") ? "Sent" : "Received");

export const createPendingNotification = (entries, { directory }) =>
  createNotification({
    id: "pending",
    title: `Not sent yet: ${formatPendingEntries(entries, directory)}`,
    body: "Check your connection. Roomcue keeps trying.",
    tabName: getActionTabName(entries),
  });

export const createSignedOutPendingNotification = (entries, state) => ({
  ...createPendingNotification(entries, state),
  body: "You were signed out. Sign in to send.",
});

const formatRejections = (results, directory) => {
  const labels = results.map((result) => getRejectionLabels(result, directory));
  if (labels.length === 1) return { title: labels[0].title, body: labels[0].reason };
  const lines = labels.slice(0, MAX_LISTED_REJECTION_COUNT).map(({ title, reason }) => `${title}: ${reason}`);
  return {
    title: `${labels.length} actions didn’t go through`,
    body: appendOtherCount(lines.join("\n"), labels.length - lines.length),
  };
};

export const createRejectionNotification = (id, results, { directory }) => {
  const isOneTransition = results.length === 1 && results[0].kind === "transition";
  return createNotification({
    id,
    ...formatRejections(results, directory),
    requestClientId: isOneTransition ? results[0].request.clientId : null,
    tabName: getActionTabName(results),
    isRejection: true,
  });
};

export const OFFLINE_NOTIFICATION = createNotification({
  id: "notReceiving",
  title: "Not receiving signals",
  body: "Roomcue can’t reach your office. Check your connection.",
});

export const SIGNED_OUT_NOTIFICATION = {
  ...OFFLINE_NOTIFICATION,
  body: "You were signed out. Open Roomcue to sign in.",
};

export const ENDED_REQUEST_NOTIFICATION = createNotification({
  id: "ended",
  title: "No longer in the queue",
  body: "That request ended before you answered.",
});

export const TEST_NOTIFICATION = createNotification({
  id: "test",
  title: "Test alert",
  body: "This is how a signal reaches you.",
});
