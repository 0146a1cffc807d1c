import { isBatteryOptimizationEnabledAsync } from "expo-battery";
import { ActivityAction, startActivityAsync } from "expo-intent-launcher";
import { openSettings } from "expo-linking";
import * as Notifications from "expo-notifications";
import { AppState } from "react-native";
import application from "../../constants/application.json";
import { getAlertChannel } from "../../domain/alertPrefs";
import { loadChannel, registerChannel } from "./androidChannels";

// Android's `NotificationManager.INTERRUPTION_FILTER_PRIORITY`. Higher values allow no exceptions.
const INTERRUPTION_FILTER_PRIORITY = 2;

const RESOLVERS = {
  permissionNeeded: async (prefs) => {
    await registerChannel(prefs);
    await Notifications.requestPermissionsAsync();
  },
  permissionDenied: () => openSettings(),
  channelSilenced: (prefs) =>
    startActivityAsync(ActivityAction.CHANNEL_NOTIFICATION_SETTINGS, {
      extra: {
        "android.provider.extra.APP_PACKAGE": application.androidPackage,
        "android.provider.extra.CHANNEL_ID": getAlertChannel(prefs).id,
      },
    }),
  doNotDisturb: () => startActivityAsync(ActivityAction.ZEN_MODE_PRIORITY_SETTINGS),
  batteryOptimization: () =>
    startActivityAsync(ActivityAction.REQUEST_IGNORE_BATTERY_OPTIMIZATIONS, {
      data: `package:${application.androidPackage}`,
    }),
};

/** @returns {import("../../alerts/restrictionMonitor").AlertRestrictions} */
export const createAndroidRestrictions = ({ hasBackgroundService }) => ({
  list: async (prefs) => {
    const [permission, channel, isBatteryOptimized] = await Promise.all([
      Notifications.getPermissionsAsync(),
      loadChannel(prefs),
      hasBackgroundService && isBatteryOptimizationEnabledAsync(),
    ]);
    const { interruptionFilter } = permission.android;
    const canAsk = permission.canAskAgain && !permission.granted;
    const isExempt = interruptionFilter === INTERRUPTION_FILTER_PRIORITY && channel?.bypassDnd;
    return [
      permission.status !== "granted" && (canAsk ? "permissionNeeded" : "permissionDenied"),
      channel?.importance < Notifications.AndroidImportance.DEFAULT && "channelSilenced",
      interruptionFilter >= INTERRUPTION_FILTER_PRIORITY && !isExempt && "doNotDisturb",
      isBatteryOptimized && "batteryOptimization",
    ].filter(Boolean);
  },
  resolve: (restriction, prefs) => RESOLVERS[restriction](prefs),
  // The window regains focus when the notification shade closes, where Do Not Disturb is switched.
  subscribe: (listener) => {
    const subscription = AppState.addEventListener("focus", listener);
    return () => subscription.remove();
  },
});
