import { isBatteryOptimizationEnabledAsync } from "expo-battery";
import { ActivityAction, startActivityAsync } from "expo-intent-launcher";
import { openSettings } from "expo-linking";
import * as Notifications from "expo-notifications";
import { AppState } from "react-native";
import { INTERRUPTION_FILTERS, RINGER_MODES } from "../../constants/android";
import application from "../../constants/application.json";
import { getAlertChannel, isSilent } from "../../domain/alertPrefs";
import { loadChannel, registerChannel } from "./androidChannels";

const RESOLVERS = {
  permissionNeeded: () => Notifications.requestPermissionsAsync(),
  permissionDenied: () => openSettings(),
  channelSilenced: (prefs) =>
    startActivityAsync(ActivityAction.CHANNEL_NOTIFICATION_SETTINGS, {
      extra: {
        "android.provider.extra.APP_PACKAGE": application.androidPackage,
        "android.provider.extra.CHANNEL_ID": getAlertChannel(prefs).id,
      },
    }),
  doNotDisturb: () => startActivityAsync(ActivityAction.ZEN_MODE_PRIORITY_SETTINGS),
  ringerSilent: () => startActivityAsync(ActivityAction.SOUND_SETTINGS),
  batteryOptimization: () =>
    startActivityAsync(ActivityAction.REQUEST_IGNORE_BATTERY_OPTIMIZATIONS, {
      data: `package:${application.androidPackage}`,
    }),
};

const getPermissionRestriction = ({ status, granted, canAskAgain }) => {
  if (status === "granted") return null;
  return canAskAgain && !granted ? "permissionNeeded" : "permissionDenied";
};

const getChannelRestriction = (channel, prefs) => {
  if (!channel) return null;
  const hasLowImportance = channel.importance < Notifications.AndroidImportance.DEFAULT;
  // The channel for silent `prefs` is created without sound and vibration, which is not a system setting.
  const wasMuted = channel.sound === null && !channel.enableVibrate && !isSilent(prefs);
  return hasLowImportance || wasMuted ? "channelSilenced" : null;
};

/** While Do Not Disturb is on, Android reports a silent `ringerMode` whatever the member has chosen. */
const getSoundRestriction = ({ interruptionFilter, ringerMode, channel }) => {
  if (interruptionFilter < INTERRUPTION_FILTERS.priority) {
    return ringerMode === RINGER_MODES.silent ? "ringerSilent" : null;
  }
  const isChannelExempt = interruptionFilter === INTERRUPTION_FILTERS.priority && channel?.bypassDnd;
  return isChannelExempt ? null : "doNotDisturb";
};

/**
 * @param nativeModule The background service's module, or null in Expo Go.
 * @returns {import("../../alerts/restrictionMonitor").AlertRestrictions}
 */
export const createAndroidRestrictions = (nativeModule) => ({
  list: async (prefs) => {
    const [permission, channel, isBatteryOptimized] = await Promise.all([
      Notifications.getPermissionsAsync(),
      loadChannel(prefs),
      nativeModule !== null && isBatteryOptimizationEnabledAsync(),
    ]);
    const { interruptionFilter } = permission.android;
    return [
      getPermissionRestriction(permission),
      getChannelRestriction(channel, prefs),
      getSoundRestriction({ interruptionFilter, ringerMode: nativeModule?.getRingerMode(), channel }),
      isBatteryOptimized && "batteryOptimization",
    ].filter(Boolean);
  },
  resolve: async (restriction, prefs) => {
    // Android's permission dialog and its settings screens need the channel to exist.
    await registerChannel(prefs);
    await RESOLVERS[restriction](prefs);
  },
  // The window regains focus when the notification shade closes, where Do Not Disturb is switched.
  subscribe: (listener) => {
    const subscription = AppState.addEventListener("focus", listener);
    return () => subscription.remove();
  },
});
