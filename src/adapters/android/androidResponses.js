import * as Notifications from "expo-notifications";
import { serializeTask } from "../../sync/serializeTask";

/** Reports taps on a notification, and also button presses when the background service is absent. */
const subscribeToExpoResponses = (listener) => {
  const handleResponse = ({ actionIdentifier, notification }) => {
    Notifications.clearLastNotificationResponse();
    listener({ ...notification.request.content.data, action: actionIdentifier, pressedAt: Date.now() });
  };

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return subscription;
};

/** A press is removed only after `listener` has stored it, and its `clientId` makes a repetition idempotent. */
const subscribeToStoredPresses = (nativeModule, listener) => {
  const drainPresses = serializeTask(async () => {
    const presses = nativeModule.listButtonPresses().map((text) => JSON.parse(text));
    for (const { data, ...press } of presses.sort((left, right) => left.pressedAt - right.pressedAt)) {
      await listener({ ...data, ...press });
      nativeModule.removeButtonPress(press.clientId);
    }
  });

  const subscription = nativeModule.addListener("onButtonPressesChange", drainPresses);
  drainPresses();
  return subscription;
};

export const createAndroidResponses = (nativeModule, { scheduler, logError }) => ({
  subscribe: (listener) => {
    /** Never rejects, because a stored press that fails must not block the later ones. */
    const reportResponse = async (response) => {
      // `pressedAt` is read from the system clock, whose changes the scheduler's time does not follow.
      const pressedAt = response.pressedAt + scheduler.getTime() - Date.now();
      try {
        await listener({ ...response, pressedAt });
      } catch (error) {
        logError(error, `Handling the notification action ${response.action} failed`);
      }
    };

    const subscriptions = [subscribeToExpoResponses(reportResponse)];
    if (nativeModule) subscriptions.push(subscribeToStoredPresses(nativeModule, reportResponse));
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
});
