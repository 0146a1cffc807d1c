import * as Notifications from "expo-notifications";
import { getButtonLabel } from "../../alerts/planning/buttons";
import { registerChannel } from "./androidChannels";

// Android drops updates beyond five a second. The interval also keeps a dismissal from running before a post,
// which expo-notifications finishes after its promise has resolved.
const POST_INTERVAL_MS = 250;

// In the foreground, expo-notifications drops a notification when JavaScript is busy for 3 seconds or when
// presenting it fails. After a timeout the late response causes a second error, with another code.
const DROPPED_NOTIFICATION_CODES = ["ERR_NOTIFICATION_TIMEOUT", "ERR_NOTIFICATION_PRESENTATION_FAILED"];
const MAX_POST_ATTEMPT_COUNT = 3;

// `shouldPlaySound: false` would also remove the vibration, so the channel alone mutes.
const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

const registerCategory = async (actions) => {
  const id = actions.join("_");
  await Notifications.setNotificationCategoryAsync(
    id,
    actions.map((action) => ({
      identifier: action,
      buttonTitle: getButtonLabel(action),
      options: { opensAppToForeground: false },
    })),
  );
  return id;
};

/** Registers the category and the channel of `notification`, and resolves to expo-notifications' input. */
const createNotificationInput = async (notification, prefs) => {
  const { id, title, body, actions, color, isAudible, memberId, requestClientId, tabName } = notification;
  const hasButtons = actions.length > 0;
  const content = {
    title,
    body,
    data: { memberId, requestClientId, tabName },
    // False silences this one notification, vibration included, whatever its channel.
    sound: isAudible,
    // A request's notification is dismissed when the request ends, not when it is tapped.
    autoDismiss: !hasButtons,
    ...(color && { color }),
    ...(hasButtons && { categoryIdentifier: await registerCategory(actions) }),
  };
  return { identifier: id, content, trigger: { channelId: await registerChannel(prefs) } };
};

export const createAndroidNotifier = ({ scheduler, logError }) => {
  // The latest `{ input, attemptCount }` of each notification that has not been dismissed, by id.
  const latestPosts = new Map();
  let postInterval = Promise.resolve();

  const attemptPost = async (id) => {
    await postInterval;
    const latestPost = latestPosts.get(id);
    if (!latestPost || latestPost.attemptCount >= MAX_POST_ATTEMPT_COUNT) return;
    latestPost.attemptCount += 1;
    await Notifications.scheduleNotificationAsync(latestPost.input);
    postInterval = new Promise((resolve) => scheduler.schedule(resolve, POST_INTERVAL_MS));
  };

  const post = async (notification, prefs) => {
    const input = await createNotificationInput(notification, prefs);
    latestPosts.set(notification.id, { input, attemptCount: 0 });
    await attemptPost(notification.id);
  };

  const dismiss = async (id) => {
    latestPosts.delete(id);
    await postInterval;
    await Notifications.dismissNotificationAsync(id);
  };

  const dismissAll = async () => {
    latestPosts.clear();
    await postInterval;
    await Notifications.dismissAllNotificationsAsync();
  };

  const handleError = (id, error) => {
    logError(error, `Displaying the notification ${id} failed`);
    if (!DROPPED_NOTIFICATION_CODES.includes(error.code)) return;
    attemptPost(id).catch((postError) => logError(postError, `Posting the notification ${id} again failed`));
  };

  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR, handleError });

  return { post, dismiss, dismissAll };
};
