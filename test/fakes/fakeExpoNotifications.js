import { createEmitter } from "../../src/utils/emitter";

// A stand-in for expo-notifications that follows its Android source. `system` is the phone's side of it.

export const DEFAULT_ACTION_IDENTIFIER = "expo.modules.notifications.actions.DEFAULT";
export const AndroidImportance = { NONE: 2, MIN: 3, LOW: 4, DEFAULT: 5, HIGH: 6 };

const responses = createEmitter();

export const system = {
  reset: () =>
    Object.assign(system, {
      channels: new Map(),
      categories: new Map(),
      visibleNotifications: new Map(),
      posts: [],
      lastResponse: null,
      permission: { status: "granted", granted: true, canAskAgain: true },
      interruptionFilter: 1,
    }),
  sendResponse: ({ content }, actionIdentifier) => {
    system.lastResponse = { actionIdentifier, notification: { request: { content } } };
    responses.emit(system.lastResponse);
  },
};

export const setNotificationHandler = () => {};

/** Android ignores the settings of a channel that already exists. */
export const setNotificationChannelAsync = async (id, channel) => {
  if (!system.channels.has(id)) system.channels.set(id, channel);
};

export const getNotificationChannelAsync = async (id) => system.channels.get(id) ?? null;

export const setNotificationCategoryAsync = async (id, actions) => system.categories.set(id, actions);

export const scheduleNotificationAsync = async ({ identifier, content, trigger }) => {
  const notification = {
    content,
    channel: system.channels.get(trigger.channelId),
    buttons: system.categories.get(content.categoryIdentifier) ?? [],
  };
  system.posts.push(notification);
  system.visibleNotifications.set(identifier, notification);
};

export const dismissNotificationAsync = async (identifier) => system.visibleNotifications.delete(identifier);

export const dismissAllNotificationsAsync = async () => system.visibleNotifications.clear();

export const addNotificationResponseReceivedListener = (listener) => ({
  remove: responses.subscribe(listener),
});

export const getLastNotificationResponse = () => system.lastResponse;

export const clearLastNotificationResponse = () => (system.lastResponse = null);

export const getPermissionsAsync = async () => ({
  ...system.permission,
  android: { interruptionFilter: system.interruptionFilter },
});
