import { VIBRATION_PATTERNS } from "../constants/prefs";

/**
 * What the watch's Kotlin posts, field for field.
 * @typedef {object} WatchNotification
 * @property {string} tag A new tag alerts; a known one updates its notification silently.
 * @property {string} title
 * @property {string} body
 * @property {{ id: string, name: string, importance: number, tone: string | null,
 *   vibrationPattern: number[] }} channel
 * @property {{ label: string, message: object, timeoutMs: number, failure: WatchNotification }[]} buttons
 *   A tap sends `message` with `tappedAt`, and posts `failure` if no reply comes. After a refusal it
 *   posts `failure` with the reply's texts.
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
