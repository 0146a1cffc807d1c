import * as Notifications from "expo-notifications";
import { ANSWER_LABELS } from "../../constants/answers";
import { registerChannel } from "./androidChannels";

// Android drops updates beyond five a second. The pause also keeps a dismissal from overtaking a post,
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
      buttonTitle: ANSWER_LABELS[action],
      options: { opensAppToForeground: false },
    })),
  );
  return id;
};

export const createAndroidNotifier = (scheduler) => {
  let postInterval = Promise.resolve();

  const post = async ({ id, title, body, actions, color, isAudible, memberId, requestClientId }, prefs) => {
    const hasButtons = actions.length > 0;
    const content = {
      title,
      body,
      data: { memberId, requestClientId },
      // False silences this one notification, vibration included, whatever its channel.
      sound: isAudible,
      // A request's notification leaves with the request, not with a tap.
      autoDismiss: !hasButtons,
      ...(color && { color }),
      ...(hasButtons && { categoryIdentifier: await registerCategory(actions) }),
    };
    const channelId = await registerChannel(prefs);
    await postInterval;
    await Notifications.scheduleNotificationAsync({ identifier: id, content, trigger: { channelId } });
    postInterval = new Promise((resolve) => scheduler.schedule(resolve, POST_INTERVAL_MS));
  };

  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });

  return {
    post,
    dismiss: (id) => postInterval.then(() => Notifications.dismissNotificationAsync(id)),
    dismissAll: () => postInterval.then(() => Notifications.dismissAllNotificationsAsync()),
  };
};
