/** Android's `NotificationManager.INTERRUPTION_FILTER_*` values. */
export const INTERRUPTION_FILTERS = { all: 1, priority: 2, none: 3, alarms: 4 };

/** Android's `AudioManager.RINGER_MODE_*` values. */
export const RINGER_MODES = { silent: 0, vibrate: 1, normal: 2 };
