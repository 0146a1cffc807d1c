// A press that follows a control's move too closely was aimed at whatever had that position before.

/** How long a control ignores presses after it has appeared, moved or been uncovered. */
export const PRESS_GUARD_MS = 500;

/** Longer, because the system redraws a notification some time after the app has posted it. */
const NOTIFICATION_PRESS_GUARD_MS = 1000;

/**
 * The duration for a dialog or a step that the member's own tap displayed, where only a double tap has to be ignored.
 * It equals Android's `ViewConfiguration.getDoubleTapTimeout()`.
 */
export const DOUBLE_TAP_GUARD_MS = 300;

/** The guard for a control that the app does not render. Both times are in epoch milliseconds. */
export const isNotificationPressIgnored = (moveTime, pressTime) =>
  // The absolute value keeps a clock that was set back from blocking the control indefinitely.
  Math.abs(pressTime - moveTime) < NOTIFICATION_PRESS_GUARD_MS;
