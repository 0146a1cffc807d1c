import { createEmitter } from "../../src/utils/emitter";

// A stand-in for expo-notifications that follows its Android source. `androidSystem` is Android's state.

export const DEFAULT_ACTION_IDENTIFIER = "expo.modules.notifications.actions.DEFAULT";
export const AndroidImportance = { NONE: 2, MIN: 3, LOW: 4, DEFAULT: 5, HIGH: 6 };

const responses = createEmitter();

export const androidSystem = {
  reset: () =>
    Object.assign(androidSystem, {
      isExpoGo: false,
      channels: new Map(),
      categories: new Map(),
      visibleNotifications: new Map(),
      notificationHandler: null,
      lastResponse: null,
      permission: { status: "granted", granted: true, canAskAgain: true },
      interruptionFilter: 1,
    }),
  sendResponse: ({ content }, actionIdentifier) => {
    androidSystem.lastResponse = { actionIdentifier, notification: { request: { content } } };
    responses.emit(androidSystem.lastResponse);
  },
};

export const setNotificationHandler = (handler) => (androidSystem.notificationHandler = handler);

const checkChannelProvider = () => {
  if (androidSystem.isExpoGo) throw new Error("null cannot be cast to NotificationsChannelsProvider");
};

/** Android ignores the settings of a channel that already exists. */
export const setNotificationChannelAsync = async (id, channel) => {
  checkChannelProvider();
  if (!androidSystem.channels.has(id)) androidSystem.channels.set(id, channel);
};

export const getNotificationChannelAsync = async (id) => {
  checkChannelProvider();
  return androidSystem.channels.get(id) ?? null;
};

export const setNotificationCategoryAsync = async (id, actions) => androidSystem.categories.set(id, actions);

export const scheduleNotificationAsync = async ({ identifier, content, trigger }) => {
  const notification = {
    content,
    channel: androidSystem.channels.get(trigger.channelId),
    buttons: androidSystem.categories.get(content.categoryIdentifier) ?? [],
  };
  androidSystem.visibleNotifications.set(identifier, notification);
};

export const dismissNotificationAsync = async (identifier) =>
  androidSystem.visibleNotifications.delete(identifier);

export const dismissAllNotificationsAsync = async () => androidSystem.visibleNotifications.clear();

export const addNotificationResponseReceivedListener = (listener) => ({
  remove: responses.subscribe(listener),
});

export const getLastNotificationResponse = () => androidSystem.lastResponse;

export const clearLastNotificationResponse = () => (androidSystem.lastResponse = null);

export const getPermissionsAsync = async () => ({
  ...androidSystem.permission,
  android: { interruptionFilter: androidSystem.interruptionFilter },
});
