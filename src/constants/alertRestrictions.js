const NOTIFICATIONS_OFF = { icon: "notifications-off", message: "Notifications are off for Roomcue." };

/** The banner for each setting that blocks or delays alerts. */
export const ALERT_RESTRICTIONS = {
  permissionNeeded: { ...NOTIFICATIONS_OFF, actionLabel: "Turn on" },
  permissionDenied: { ...NOTIFICATIONS_OFF, actionLabel: "Open settings" },
  browserDenied: {
    icon: "notifications-off",
    message:
      "This browser blocks Roomcue’s notifications. Allow them in the site settings, beside the address.",
  },
  channelSilenced: {
    icon: "notifications-off",
    message: "Signals are silenced in this phone’s settings.",
    actionLabel: "Open settings",
  },
  doNotDisturb: {
    icon: "moon",
    message: "Do Not Disturb is silencing signals.",
    actionLabel: "Open settings",
  },
  batteryOptimization: {
    icon: "battery-half",
    message: "Battery saving can delay signals while this phone is locked.",
    actionLabel: "Fix this",
  },
  autoplay: {
    intent: "info",
    icon: "volume-mute",
    message: "This browser is muted until you click.",
    actionLabel: "Turn on sound",
  },
};
