import { HOUR_MS } from "../constants/durations";

/**
 * What the watch's Kotlin posts, field for field.
 * @typedef {object} WatchNotification
 * @property {string} tag A new tag alerts; a posted one updates its notification silently.
 * @property {string} title
 * @property {string} body
 * @property {{ id: string, name: string, importance: number, tone: string | null,
 *   vibrationPattern: number[] }} channel
 * @property {WatchNotificationButton[]} buttons
 * @property {number} [lifetimeMs] Android removes the notification after this time.
 */

/**
 * @typedef {object} WatchNotificationButton
 * @property {string} label
 * @property {object} message A tap sends it, with `tappedAt` added.
 * @property {number} timeoutMs
 * @property {WatchNotification} failure Posted if no response arrives, and removed when a later tap succeeds.
 */

/** Android's `NotificationManager.IMPORTANCE_*` values. */
export const CHANNEL_IMPORTANCE = { low: 2, default: 3, high: 4 };

export const SILENT_CHANNEL = {
  id: "silent",
  name: "Silent updates",
  importance: CHANNEL_IMPORTANCE.low,
  tone: null,
  vibrationPattern: [],
};

// No signal uses two pulses.
const FAILURE_VIBRATION_PATTERN = [0, 250, 120, 250];

// Without it, unread failures would reach Android's limit on notifications and block new signals.
const FAILURE_LIFETIME_MS = HOUR_MS;

/** A failure obeys the sound and vibration switches of `prefs`, with a tone and a pattern unlike a signal's. */
export const getFailureChannel = (prefs) => {
  const otherTone = prefs.tone === "ping" ? "marimba" : "ping";
  const tone = prefs.sound ? otherTone : null;
  const hasVibration = prefs.vibration !== "off";
  return {
    id: `failures-${tone ?? "muted"}-${hasVibration ? "double" : "off"}`,
    name: "Taps that didn’t go through",
    importance: CHANNEL_IMPORTANCE.high,
    tone,
    vibrationPattern: hasVibration ? FAILURE_VIBRATION_PATTERN : [],
  };
};

export const getFailureTagPrefix = (memberId) => `failure.${memberId}`;

/** Each subject has one failure notification, which both apps address by this tag. */
export const getFailureTag = (memberId, subjectKey) => `${getFailureTagPrefix(memberId)}.${subjectKey}`;

/** For a tap on the button `label` that got no response. `requestTitle` is absent for a status change. */
export const getUnconfirmedLabels = (label, requestTitle) => ({
  text: "No answer from your phone",
  detail: requestTitle ? `“${label}” not confirmed: ${requestTitle}` : `“${label}” not confirmed`,
});

/** @returns {WatchNotification} */
export const createFailureNotification = ({ text, detail }, { memberId, subjectKey, channel }) => ({
  tag: getFailureTag(memberId, subjectKey),
  title: text,
  body: detail,
  channel,
  buttons: [],
  lifetimeMs: FAILURE_LIFETIME_MS,
});
