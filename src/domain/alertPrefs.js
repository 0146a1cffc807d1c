import { TONE_LABELS, VIBRATION_LABELS, VIBRATION_PATTERNS } from "../constants/prefs";
import { isComputer } from "./deliveryKind";

export const isSilent = ({ sound, vibration }) => !sound && vibration === "off";

export const formatSound = ({ sound, tone }) => (sound ? TONE_LABELS[tone] : "No sound");

export const formatVibration = (vibration) =>
  vibration === "off" ? "No vibration" : `${VIBRATION_LABELS[vibration]} vibration`;

/** Returns, for example, "Chime · Short vibration". */
export const formatAlertStyle = (prefs) => `${formatSound(prefs)} · ${formatVibration(prefs.vibration)}`;

/** Returns the preferences that a device's alerts follow. A room's computer never alerts: patients are there. */
export const getAlertPrefs = ({ devicePrefs, watchPrefs, member }, deviceKind) => {
  const prefs = deviceKind === "watch" ? watchPrefs : devicePrefs;
  return member?.roomId ? { ...prefs, notify: false } : prefs;
};

/** Returns `prefs` with the tone and the vibration of urgency 4. Whatever is switched off stays off. */
export const getUrgentPrefs = (prefs) => ({
  ...prefs,
  tone: "urgent",
  vibration: prefs.vibration === "off" ? "off" : "urgent",
});

/** Returns the keys of `ALERT_RESTRICTIONS` for the preferences that are switched off. */
export const listPrefsRestrictions = ({ notify, sound, vibration }, deviceKind) =>
  [
    !notify && "notifyOff",
    !sound && "soundOff",
    vibration === "off" && !isComputer(deviceKind) && "vibrationOff",
  ].filter(Boolean);

const formatChannelName = (prefs) => {
  // With sound and vibration both off, every urgency has the same channel.
  if (prefs.tone !== "urgent" || isSilent(prefs)) return `Signals (${formatAlertStyle(prefs)})`;
  if (!prefs.sound) return "Urgent signals (No sound)";
  return prefs.vibration === "off" ? "Urgent signals (No vibration)" : "Urgent signals";
};

/**
 * Returns the Android notification channel for `prefs`. A channel's sound and vibration cannot be edited,
 * so each combination has its own id. `tone` and `vibrationPattern` are null when they are off.
 */
export const getAlertChannel = (prefs) => ({
  id: `signals-${prefs.sound ? prefs.tone : "muted"}-${prefs.vibration}`,
  name: formatChannelName(prefs),
  tone: prefs.sound ? prefs.tone : null,
  vibrationPattern: VIBRATION_PATTERNS[prefs.vibration],
});
