import { z } from "zod";
import { ANSWER_LABELS } from "../constants/answers";
import {
  WATCH_PROTOCOL_VERSION,
  WATCH_REQUEST_ATTEMPT_COUNT,
  WATCH_REQUEST_TIMEOUT_MS,
} from "../constants/watch";
import { serializeTask } from "../sync/serializeTask";
import { getAlertChannel } from "../utils/alertPrefs";
import {
  CHANNEL_IMPORTANCE,
  createFailureNotification,
  getFailureTag,
  getUnconfirmedLabels,
} from "../utils/watchNotifications";

const SILENT_CHANNEL = {
  id: "silent",
  name: "Silent updates",
  importance: CHANNEL_IMPORTANCE.low,
  tone: null,
  vibrationPattern: [],
};

const replySchema = z.object({ areNotificationsEnabled: z.boolean() });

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
    timeoutMs: WATCH_REQUEST_ATTEMPT_COUNT * WATCH_REQUEST_TIMEOUT_MS,
    failure: createFailureNotification(getUnconfirmedLabels(title), session.memberId),
  });

  /** An alert whose reply was lost keeps its tag, so that its repetition does not alert twice. */
  const chooseTag = ({ id, isAudible }) => {
    const previousPost = postsById.get(id);
    const isSameAlert = previousPost && (!isAudible || previousPost.isAlertUnconfirmed);
    return isSameAlert ? previousPost.tag : createId();
  };

  const post = async (notification, prefs) => {
    const { id, title, body, actions, isAudible } = notification;
    const tag = chooseTag(notification);
    const record = { tag, isAlertUnconfirmed: isAudible };
    postsById.set(id, record);

    const channel = isAudible ? createAudibleChannel(prefs) : SILENT_CHANNEL;
    const buttons = actions.map((action) => createButton(action, notification));
    unsentNotifications.push({ tag, title, body, channel, buttons });
    await flush();
    record.isAlertUnconfirmed = false;
  };

  const dismiss = (id) => {
    postsById.delete(id);
    return flush();
  };

  /** For a new runner, which posts again what is current but may not know all that the last one posted. */
  const forgetPlannedPosts = () => {
    for (const id of postsById.keys()) {
      if (!id.startsWith("rejection.")) postsById.delete(id);
    }
  };

  return { post, dismiss, forgetPlannedPosts, flush };
};
