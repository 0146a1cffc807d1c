import { BUSY_BUTTON_MINUTES, getButtonLabel } from "../alerts/planning/buttons";
import { getAlertChannel } from "../domain/alertPrefs";
import { serializeTask } from "../sync/serializeTask";
import { WATCH_REQUEST_ATTEMPT_COUNT, WATCH_REQUEST_TIMEOUT_MS } from "../watchProtocol/constants";
import { createMessage } from "../watchProtocol/messages";
import {
  CHANNEL_IMPORTANCE,
  SILENT_CHANNEL,
  createFailureNotification,
  getFailureTagPrefix,
  getUnconfirmedLabels,
} from "../watchProtocol/notifications";
import { createButtonFailure, getSessionFailureChannel } from "./failureNotifications";
import { listWatchRestrictions } from "./systemState";

const createAudibleChannel = (prefs) => {
  const channel = getAlertChannel(prefs);
  return {
    ...channel,
    importance: CHANNEL_IMPORTANCE.high,
    vibrationPattern: channel.vibrationPattern ?? [],
  };
};

const getMessageFields = (action, requestClientId) =>
  action === "busy"
    ? { type: "availability", available: false, busyMinutes: BUSY_BUTTON_MINUTES }
    : { type: "transition", requestClientId, action };

/**
 * The alert runner's `Notifier` for the watch. `session` is null while nobody is signed in. Each update lists
 * the tags that stay, so the first one removes the notifications of another member or an earlier process.
 * @param options.sendUpdate Sends an update to the watch's Kotlin, and resolves to its `SystemState`.
 */
export const createWatchNotifier = ({ session, createId, sendUpdate, buttonGuard }) => {
  const postsById = new Map();
  const unsentNotifications = [];

  const flush = serializeTask(() => {
    const keptTags = [...postsById.values()].map(({ tag }) => tag);
    // The watch compares by prefix, so this keeps every unread failure of the member.
    if (session) keptTags.push(getFailureTagPrefix(session.memberId));
    return sendUpdate({ keptTags, notifications: unsentNotifications.splice(0) });
  });

  const sendNotification = async (watchNotification) => {
    unsentNotifications.push(watchNotification);
    return listWatchRestrictions(await flush(), watchNotification.channel);
  };

  const createButton = (action, { title, requestClientId }) => {
    const label = getButtonLabel(action);
    const message = createMessage({
      ...getMessageFields(action, requestClientId),
      clientId: createId(),
      memberId: session.memberId,
      notificationKey: requestClientId,
    });
    const failureLabels = getUnconfirmedLabels(label, action === "busy" ? null : title);
    return {
      label,
      message,
      timeoutMs: WATCH_REQUEST_ATTEMPT_COUNT * WATCH_REQUEST_TIMEOUT_MS,
      failure: createButtonFailure(failureLabels, message, session),
    };
  };

  /** An alert whose response was lost keeps its tag, so that its retry does not alert a second time. */
  const chooseTag = ({ id, isAudible, alertKey }) => {
    const previousPost = postsById.get(id);
    if (!previousPost) return createId();
    const isRetry = alertKey !== undefined && alertKey === previousPost.unconfirmedAlertKey;
    return isAudible && !isRetry ? createId() : previousPost.tag;
  };

  const postRejection = ({ title, body, requestClientId, alertKey }) => {
    const options = {
      memberId: session.memberId,
      subjectKey: requestClientId ?? alertKey,
      channel: getSessionFailureChannel(session),
    };
    return sendNotification(createFailureNotification({ text: title, detail: body }, options));
  };

  const post = async (notification, prefs) => {
    buttonGuard.recordPost(notification, session.getServerTime());
    if (notification.isRejection) return postRejection(notification);

    const { id, title, body, actions, isAudible, alertKey } = notification;
    const tag = chooseTag(notification);
    const record = { tag, unconfirmedAlertKey: alertKey };
    postsById.set(id, record);

    const channel = isAudible ? createAudibleChannel(prefs) : SILENT_CHANNEL;
    const buttons = actions.map((action) => createButton(action, notification));
    const restrictions = await sendNotification({ tag, title, body, channel, buttons });
    record.unconfirmedAlertKey = null;
    return restrictions;
  };

  const dismiss = async (id) => {
    buttonGuard.recordDismissal(id, session.getServerTime());
    postsById.delete(id);
    await flush();
  };

  return { post, dismiss, flush };
};
