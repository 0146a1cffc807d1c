import * as Notifications from "expo-notifications";
import { serializeTask } from "../../sync/serializeTask";

/** Taps, and also button presses where the background service is absent. */
const subscribeToExpoResponses = (listener) => {
  const handleResponse = ({ actionIdentifier, notification }) => {
    Notifications.clearLastNotificationResponse();
    const action = actionIdentifier === Notifications.DEFAULT_ACTION_IDENTIFIER ? "open" : actionIdentifier;
    listener({ ...notification.request.content.data, action, pressedAt: Date.now() });
  };

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return subscription;
};

/** A press is removed only after `listener` has stored it, and its `clientId` makes a repeat harmless. */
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

export const createAndroidResponses = (nativeModule) => ({
  subscribe: (listener) => {
    const subscriptions = [subscribeToExpoResponses(listener)];
    if (nativeModule) subscriptions.push(subscribeToStoredPresses(nativeModule, listener));
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
});
