import { VIBRATION_PATTERNS } from "../constants/prefs";

/**
 * What the watch's Kotlin posts, field for field.
 * @typedef {object} WatchNotification
 * @property {string} tag A new tag alerts; a known one updates its notification silently.
 * @property {string} title
 * @property {string} body
 * @property {{ id: string, name: string, importance: number, tone: string | null,
 *   vibrationPattern: number[] }} channel
 * @property {WatchNotificationButton[]} buttons
 */

/**
 * @typedef {object} WatchNotificationButton
 * @property {string} label
 * @property {object} message A tap sends it, with `tappedAt` added.
 * @property {number} doubleTapMs A tap this soon after another on the same request is ignored, because Done
 *   takes the position of "On my way".
 * @property {number} timeoutMs
 * @property {WatchNotification} failure Posted if no reply comes, and with the reply's texts after a refusal.
 */

/** Android's `NotificationManager.IMPORTANCE_*` values. */
export const CHANNEL_IMPORTANCE = { low: 2, high: 4 };

const FAILURE_CHANNEL = {
  id: "failures",
  name: "Taps that didn’t go through",
  importance: CHANNEL_IMPORTANCE.high,
  tone: null,
  vibrationPattern: VIBRATION_PATTERNS.long,
};

export const getFailureTag = (memberId) => `failure.${memberId}`;

/** For a tap that got no reply. `requestTitle` names its signal and room. */
export const getUnconfirmedLabels = (requestTitle) => ({
  text: "No answer from your phone",
  detail: `Not confirmed: ${requestTitle}`,
});

/** @returns {WatchNotification} */
export const createFailureNotification = ({ text, detail }, memberId) => ({
  tag: getFailureTag(memberId),
  title: text,
  body: detail,
  channel: FAILURE_CHANNEL,
  buttons: [],
});
