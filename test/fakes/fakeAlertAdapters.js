import { uncontendedLock } from "../../src/adapters/uncontendedLock";
import { createEmitter } from "../../src/utils/emitter";

/** `posts` lists every post, also the replaced and the dismissed ones. */
export const createFakeNotifier = () => {
  const visibleNotifications = new Map();
  const posts = [];
  return {
    posts,
    post: async (notification, prefs) => {
      posts.push({ ...notification, prefs });
      visibleNotifications.set(notification.id, notification);
    },
    dismiss: async (id) => visibleNotifications.delete(id),
    dismissAll: async () => visibleNotifications.clear(),
    listVisible: () => [...visibleNotifications.values()],
    countSounds: () => posts.filter(({ isAudible }) => isAudible).length,
  };
};

export const createFakeRestrictions = () => {
  const { subscribe, emit } = createEmitter();
  const restrictions = {
    names: [],
    /** Restrictions of only the channel for urgency 4. */
    urgentNames: [],
    list: async ({ tone }) => [...restrictions.names, ...(tone === "urgent" ? restrictions.urgentNames : [])],
    resolve: async (resolvedName) => {
      restrictions.names = restrictions.names.filter((name) => name !== resolvedName);
    },
    subscribe,
    setNames: (names) => {
      restrictions.names = names;
      emit();
    },
  };
  return restrictions;
};

const createFakeVisibility = () => {
  const { subscribe, emit } = createEmitter();
  let isForeground = true;
  return {
    isForeground: () => isForeground,
    subscribe,
    setForeground: (value) => {
      isForeground = value;
      emit();
    },
  };
};

/** `statusText` is null while the service is stopped. */
const createFakeBackgroundService = () => {
  const service = {
    statusText: null,
    startService: (statusText) => (service.statusText = statusText),
    stopService: () => (service.statusText = null),
  };
  return service;
};

export const createFakeAlertAdapters = () => ({
  appVisibility: createFakeVisibility(),
  instanceLock: uncontendedLock,
  notifier: createFakeNotifier(),
  notificationResponses: createEmitter(),
  alertRestrictions: createFakeRestrictions(),
  alertPreview: { playTone: jest.fn(), playVibration: jest.fn() },
  backgroundService: createFakeBackgroundService(),
  setWindowTitle: jest.fn(),
});
