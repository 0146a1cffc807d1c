import { isRunningInExpoGo } from "expo";
import * as Notifications from "expo-notifications";
import { getAlertChannel } from "../../domain/alertPrefs";

// Expo Go lacks the module behind the channel calls, which reject there. A notification whose channel does
// not exist is posted on a default one.
const HAS_CHANNELS = !isRunningInExpoGo();

/** Creates the channel for `prefs` if it is new, and resolves to its id. */
export const registerChannel = async (prefs) => {
  const { id, name, tone, vibrationPattern } = getAlertChannel(prefs);
  if (!HAS_CHANNELS) return id;
  await Notifications.setNotificationChannelAsync(id, {
    name,
    importance: Notifications.AndroidImportance.HIGH,
    sound: tone && `${tone}.wav`,
    enableVibrate: vibrationPattern !== null,
    vibrationPattern,
  });
  return id;
};

/** Resolves to the channel for `prefs` with the member's system settings, or to null if it does not exist. */
export const loadChannel = async (prefs) =>
  HAS_CHANNELS ? Notifications.getNotificationChannelAsync(getAlertChannel(prefs).id) : null;
