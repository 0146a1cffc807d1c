import { MINUTE_MS } from "../../constants/durations";
import { getWaitMs } from "../../domain/lateness";
import { getRejectionLabels } from "../../domain/rejectionLabels";
import { formatRequestTitle, getRequestLabels } from "../../domain/requestLabels";

// Every notification's text is made here. None may contain a request's note.

/**
 * @typedef {object} AlertNotification
 * @property {string} id Posting the same id again replaces the notification.
 * @property {string} title
 * @property {string} body
 * @property {("ack" | "done")[]} actions Its buttons.
 * @property {string | null} requestClientId The request that a tap opens and that the buttons answer.
 * @property {string | null} color The signal's colour.
 * @property {boolean} isAudible Whether posting it plays the tone and vibrates.
 * @property {string} [alertKey] Identifies what the sound announces. A retried post has the same key.
 */

const createNotification = (fields) => ({
  actions: [],
  requestClientId: null,
  color: null,
  isAudible: true,
  ...fields,
});

export const createRequestNotification = (request, { directory, member }) => {
  const labels = getRequestLabels(request, directory, member.id);
  return createNotification({
    id: `request.${request.clientId}`,
    title: formatRequestTitle(request, directory),
    body: `From ${labels.senderName} · ${labels.assigneeText ?? labels.targetText}`,
    actions: request.status === "waiting" ? ["ack", "done"] : ["done"],
    requestClientId: request.clientId,
    color: labels.signalColor,
  });
};

export const createOverflowNotification = (requestCount) =>
  createNotification({
    id: "overflow",
    title: `${requestCount} more waiting`,
    body: "Open Roomcue to see the whole queue",
  });

/** `requests` are in queue order. */
export const createReminderNotification = (requests, { directory }, time) => {
  const longestWaitMs = Math.max(...requests.map((request) => getWaitMs(request, time)));
  return createNotification({
    id: "reminder",
    title: `${requests.length} waiting, longest ${Math.round(longestWaitMs / MINUTE_MS)} min`,
    body: `Next: ${formatRequestTitle(requests[0], directory)}`,
  });
};

export const createUnansweredNotification = (requests, { directory }) => {
  const firstTitle = formatRequestTitle(requests[0], directory);
  const isSingle = requests.length === 1;
  return createNotification({
    id: "unanswered",
    title: "Nobody has answered yet",
    body: isSingle ? firstTitle : `${firstTitle}, and ${requests.length - 1} more`,
    requestClientId: requests[0].clientId,
  });
};

const formatPendingEntry = ({ kind, request }, directory) => {
  if (kind === "member") return "your status";
  const requestTitle = formatRequestTitle(request, directory);
  return kind === "send" ? requestTitle : `your update to ${requestTitle}`;
};

export const createPendingNotification = (entries, { directory }) =>
  createNotification({
    id: "pending",
    title: `Not sent yet: ${entries.length === 1 ? formatPendingEntry(entries[0], directory) : `${entries.length} actions`}`,
    body: "Check your connection. Roomcue keeps trying.",
  });

export const createSignedOutNotification = (entries, state) => ({
  ...createPendingNotification(entries, state),
  id: "signedOut",
  body: "You were signed out. Sign in to send.",
});

export const createRejectionNotification = (id, result, { directory }) => {
  const { title, reason } = getRejectionLabels(result, directory);
  return createNotification({
    id,
    title,
    body: reason,
    requestClientId: result.kind === "transition" ? result.request.clientId : null,
    alertKey: result.clientId,
  });
};

export const createUnreportedNotification = (results, state) => {
  const notification = createRejectionNotification("unreported", results.at(-1), state);
  const suffix = results.length > 1 ? `. Open Roomcue to see ${results.length - 1} more` : "";
  return { ...notification, body: notification.body + suffix };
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
