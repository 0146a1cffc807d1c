import { TONE_LABELS, VIBRATION_LABELS, VIBRATION_PATTERNS } from "../constants/prefs";

export const isSilent = ({ sound, vibration }) => !sound && vibration === "off";

export const formatSound = ({ sound, tone }) => (sound ? TONE_LABELS[tone] : "No sound");

export const formatVibration = (vibration) =>
  vibration === "off" ? "No vibration" : `${VIBRATION_LABELS[vibration]} vibration`;

/** Returns, for example, "Chime · Short vibration". */
export const formatAlertStyle = (prefs) => `${formatSound(prefs)} · ${formatVibration(prefs.vibration)}`;

/**
 * Returns the Android notification channel for `prefs`. A channel's sound and vibration cannot be edited,
 * so each combination has its own id. `tone` and `vibrationPattern` are null when they are off.
 */
export const getAlertChannel = (prefs) => ({
  id: `signals-${prefs.sound ? prefs.tone : "muted"}-${prefs.vibration}`,
  name: `Signals (${formatAlertStyle(prefs)})`,
  tone: prefs.sound ? prefs.tone : null,
  vibrationPattern: VIBRATION_PATTERNS[prefs.vibration],
});
