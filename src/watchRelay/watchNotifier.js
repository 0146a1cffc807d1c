import { z } from "zod";
import { ANSWER_LABELS } from "../constants/answers";
import { ROW_MOVE_GUARD_MS } from "../constants/durations";
import { getAlertChannel } from "../domain/alertPrefs";
import { serializeTask } from "../sync/serializeTask";
import {
  WATCH_PROTOCOL_VERSION,
  WATCH_REQUEST_ATTEMPT_COUNT,
  WATCH_REQUEST_TIMEOUT_MS,
} from "../watchProtocol/constants";
import {
  CHANNEL_IMPORTANCE,
  createFailureNotification,
  getFailureTag,
  getUnconfirmedLabels,
} from "../watchProtocol/notifications";

const SILENT_CHANNEL = {
  id: "silent",
  name: "Silent updates",
  importance: CHANNEL_IMPORTANCE.low,
  tone: null,
  vibrationPattern: [],
};

// Only the reply to an update with an alert has `wasAlertAudible`.
const replySchema = z.object({
  areNotificationsEnabled: z.boolean(),
  wasAlertAudible: z.boolean().optional(),
});

const createAudibleChannel = (prefs) => {
  const channel = getAlertChannel(prefs);
  return {
    ...channel,
    importance: CHANNEL_IMPORTANCE.high,
    vibrationPattern: channel.vibrationPattern ?? [],
  };
};

/**
 * The alert runner's `Notifier` for the watch, for `session` or for nobody. Each update also lists the tags
 * that stay, so the first one removes whatever another member or an earlier process left there.
 * @param options.sendUpdate Sends an update to the watch's Kotlin, and resolves to the reply's text.
 * @param options.onReply Gets the parsed reply.
 */
export const createWatchNotifier = ({ session, createId, sendUpdate, onReply }) => {
  const postsById = new Map();
  const unsentNotifications = [];

  const flush = serializeTask(async () => {
    const keptTags = [...postsById.values()].map(({ tag }) => tag);
    if (session) keptTags.push(getFailureTag(session.memberId));
    const replyText = await sendUpdate({ keptTags, notifications: unsentNotifications.splice(0) });
    onReply(replySchema.parse(JSON.parse(replyText)));
  });

  const createButton = (action, { title, requestClientId }) => ({
    label: ANSWER_LABELS[action],
    message: {
      protocolVersion: WATCH_PROTOCOL_VERSION,
      type: "transition",
      clientId: createId(),
      memberId: session.memberId,
      requestClientId,
      action,
    },
    doubleTapMs: ROW_MOVE_GUARD_MS,
    timeoutMs: WATCH_REQUEST_ATTEMPT_COUNT * WATCH_REQUEST_TIMEOUT_MS,
    failure: createFailureNotification(getUnconfirmedLabels(title), session.memberId),
  });

  /** An alert whose reply was lost keeps its tag, so that its repetition does not alert twice. */
  const chooseTag = ({ id, isAudible, alertKey }) => {
    const previousPost = postsById.get(id);
    if (!previousPost) return createId();
    const isRetry = alertKey !== undefined && alertKey === previousPost.unconfirmedAlertKey;
    return isAudible && !isRetry ? createId() : previousPost.tag;
  };

  const post = async (notification, prefs) => {
    const { id, title, body, actions, isAudible, alertKey } = notification;
    const tag = chooseTag(notification);
    const record = { tag, unconfirmedAlertKey: alertKey };
    postsById.set(id, record);

    const channel = isAudible ? createAudibleChannel(prefs) : SILENT_CHANNEL;
    const buttons = actions.map((action) => createButton(action, notification));
    unsentNotifications.push({ tag, title, body, channel, buttons });
    await flush();
    record.unconfirmedAlertKey = null;
  };

  const dismiss = (id) => {
    postsById.delete(id);
    return flush();
  };

  return { post, dismiss, flush };
};
