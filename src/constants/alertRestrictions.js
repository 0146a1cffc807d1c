const SOUND_AND_VIBRATION = ["sound", "vibration"];
const ALL_OUTPUTS = ["display", "sound", "vibration"];

const NO_PERMISSION = {
  blockedOutputs: ["display"],
  icon: "notifications-off",
  message: "Notifications are off for Roomcue.",
};

const SILENCED_CHANNEL = {
  blockedOutputs: ALL_OUTPUTS,
  icon: "notifications-off",
  actionLabel: "Open settings",
};

const DO_NOT_DISTURB = { blockedOutputs: SOUND_AND_VIBRATION, icon: "moon", actionLabel: "Open settings" };

/**
 * Every condition that blocks or delays alerts, the most serious first. `blockedOutputs` is the input of
 * `getDeliveryKind`. A banner and a failed test alert show `message`.
 */
export const ALERT_RESTRICTIONS = {
  notifierFailed: {
    blockedOutputs: ["display"],
    intent: "error",
    icon: "warning",
    message: "Roomcue couldn’t show a notification, so you may miss signals.",
    actionLabel: "Test again",
  },
  permissionNeeded: { ...NO_PERMISSION, actionLabel: "Turn on" },
  permissionDenied: { ...NO_PERMISSION, actionLabel: "Open settings" },
  browserDenied: {
    ...NO_PERMISSION,
    message:
      "This browser blocks Roomcue’s notifications. Allow them in the site settings, beside the address.",
  },
  channelSilenced: { ...SILENCED_CHANNEL, message: "Signals are silenced in this phone’s settings." },
  doNotDisturb: { ...DO_NOT_DISTURB, message: "Do Not Disturb is silencing signals." },
  ringerSilent: {
    blockedOutputs: SOUND_AND_VIBRATION,
    icon: "volume-mute",
    message: "This phone is set to silent.",
    actionLabel: "Open settings",
  },
  urgentChannelSilenced: {
    ...SILENCED_CHANNEL,
    message: "Urgent signals are silenced in this phone’s settings.",
  },
  urgentDoNotDisturb: { ...DO_NOT_DISTURB, message: "Do Not Disturb is silencing urgent signals." },
  batteryOptimization: {
    blockedOutputs: [],
    icon: "battery-half",
    message: "Battery saving can delay signals while this phone is locked.",
    actionLabel: "Fix this",
  },
  autoplay: {
    blockedOutputs: ["sound"],
    intent: "info",
    icon: "volume-mute",
    message: "This browser is muted until you click.",
    actionLabel: "Turn on sound",
  },

  // The member's own preferences, which have no banner.
  notifyOff: { blockedOutputs: ALL_OUTPUTS, message: "Notifications are off in Roomcue’s settings." },
  soundOff: { blockedOutputs: ["sound"], message: "Sound is off." },
  vibrationOff: { blockedOutputs: ["vibration"], message: "Vibration is off." },

  // The watch reports these in its response to a post. They have no banner.
  watchNotificationsOff: { blockedOutputs: ["display"], message: "Notifications are off on your watch." },
  watchSilenced: { blockedOutputs: SOUND_AND_VIBRATION, message: "Your watch is silencing signals." },
  watchCharging: { blockedOutputs: SOUND_AND_VIBRATION, message: "Your watch is on its charger." },
  watchLocked: { blockedOutputs: SOUND_AND_VIBRATION, message: "Your watch is locked." },
};
