import * as Notifications from "expo-notifications";
import { getButtonLabel } from "../../alerts/planning/buttons";
import { registerChannel } from "./androidChannels";

// Android drops updates beyond five a second. The interval also keeps a dismissal from running before a post,
// which expo-notifications finishes after its promise has resolved.
const POST_INTERVAL_MS = 250;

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
  let postInterval = Promise.resolve();

  const post = async (notification, prefs) => {
    const input = await createNotificationInput(notification, prefs);
    await postInterval;
    await Notifications.scheduleNotificationAsync(input);
    postInterval = new Promise((resolve) => scheduler.schedule(resolve, POST_INTERVAL_MS));
  };

  const dismiss = async (id) => {
    await postInterval;
    await Notifications.dismissNotificationAsync(id);
  };

  const dismissAll = async () => {
    await postInterval;
    await Notifications.dismissAllNotificationsAsync();
  };

  // Only Expo Go calls this handler. NotificationEventReceiver.kt bypasses it, because expo-notifications
  // drops a notification whose handler has not responded within 3 seconds.
  Notifications.setNotificationHandler({
    handleNotification: async () => FOREGROUND_BEHAVIOR,
    handleError: (id, error) => logError(error, `Displaying the notification ${id} failed`),
  });

  return { post, dismiss, dismissAll };
};
