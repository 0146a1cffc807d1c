/** How Settings describes the watch. `setupStepIndex` is the first step that is still to do. */
export const WATCH_STATUSES = {
  planExcluded: {
    label: "Not included in your office plan",
    help: "Your office needs the Pro plan to use Roomcue on a watch. Ask your office manager.",
    icon: "lock-closed-outline",
    intent: "neutral",
    setupStepIndex: null,
  },
  unsupported: {
    label: "Needs the Android app",
    help: "A Wear OS watch gets its signals through Roomcue on the Android phone that it’s paired with.",
    icon: "watch-outline",
    intent: "neutral",
    setupStepIndex: null,
  },
  disconnected: {
    label: "Not connected",
    help: "Already set up? Check that your watch is on and near this phone.",
    icon: "watch-outline",
    intent: "neutral",
    setupStepIndex: 0,
  },
  missingApp: {
    label: "Roomcue isn’t on your watch",
    help: "Your watch is paired, but it needs its own Roomcue app.",
    icon: "download-outline",
    intent: "warning",
    setupStepIndex: 1,
  },
  notificationsOff: {
    label: "Alerts aren’t allowed on your watch",
    help: "Your watch is connected, but it can’t use the choices below yet.",
    icon: "notifications-off-outline",
    intent: "warning",
    setupStepIndex: 2,
  },
  connected: {
    label: "Connected",
    help: "Your watch gets signals through this phone, also while the phone is locked.",
    icon: "watch-outline",
    intent: "success",
    setupStepIndex: null,
  },
};
